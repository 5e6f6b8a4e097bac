import type { CalendarDate } from '../../src/domain/calendarDate';
import {
  BUILT_IN_CATEGORY_IDS,
  MONEY_CATEGORY_ID,
} from '../../src/domain/category';
import type { Person } from '../../src/domain/person';
import words from './largeDataSetWords.json';
import {
  buildSampleId,
  buildSampleItems,
  buildSamplePerson,
  type DataSet,
  type ItemTemplate,
} from './sampleRecords';

interface LargeDataSetOptions {
  itemCount: number;
  personCount: number;
  today: CalendarDate;
  /** Equal options give an equal data set. */
  seed: number;
}

interface RandomSource {
  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawElement<Element>(elements: readonly Element[]): Element;
}

const PROBABILITIES = {
  lent: 0.65,
  returned: 0.3,
  dueDate: 0.7,
  overdue: 0.15,
  followUp: 0.4,
  note: 0.4,
  quantity: 0.08,
};
const MAX_DAYS_OUT = 720;
const MAX_DAYS_UNTIL_DUE = 120;
const MAX_GENERATED_AMOUNT_MINOR = 50_000;
const MAX_GENERATED_QUANTITY = 12;

/** The parameters of a linear congruential generator with a full 32-bit period. */
const GENERATOR = {
  multiplier: 1_664_525,
  increment: 1_013_904_223,
  modulus: 2 ** 32,
};

function getCyclicElement<Element>(
  elements: readonly Element[],
  index: number,
): Element {
  return elements[index % elements.length] as Element;
}

function createRandomSource(seed: number): RandomSource {
  let state = seed;

  function drawFraction(): number {
    state =
      (state * GENERATOR.multiplier + GENERATOR.increment) % GENERATOR.modulus;
    return state / GENERATOR.modulus;
  }

  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: probability => drawFraction() < probability,
    drawElement: elements =>
      getCyclicElement(elements, drawInteger(0, elements.length - 1)),
  };
}

function buildPerson(index: number): Person {
  // The two list lengths are coprime, so a name repeats only after every combination.
  const name = `${getCyclicElement(words.firstNames, index)} ${getCyclicElement(words.lastNames, index)}`;
  const fictionalPhone = `+120255501${String(index).padStart(2, '0').slice(-2)}`;
  return buildSamplePerson(
    index,
    name,
    index % 2 === 0 ? fictionalPhone : null,
  );
}

function drawDayOffsets(
  random: RandomSource,
): Pick<ItemTemplate, 'loanOffset' | 'dueOffset' | 'returnOffset'> {
  const loanOffset = random.drawInteger(-MAX_DAYS_OUT, -1);
  const dueOffset = random.drawBoolean(PROBABILITIES.overdue)
    ? random.drawInteger(loanOffset, -1)
    : random.drawInteger(0, MAX_DAYS_UNTIL_DUE);
  return {
    loanOffset,
    dueOffset: random.drawBoolean(PROBABILITIES.dueDate)
      ? dueOffset
      : undefined,
    returnOffset: random.drawBoolean(PROBABILITIES.returned)
      ? random.drawInteger(loanOffset, -1)
      : undefined,
  };
}

function drawItemTemplate(
  random: RandomSource,
  personCount: number,
): ItemTemplate {
  const categoryId = random.drawElement(BUILT_IN_CATEGORY_IDS);
  const dayOffsets = drawDayOffsets(random);
  const hasDueDate = dayOffsets.dueOffset !== undefined;
  const template: ItemTemplate = {
    ...dayOffsets,
    categoryId,
    title: random.drawElement(words.namesByCategory[categoryId]),
    direction: random.drawBoolean(PROBABILITIES.lent) ? 'lent' : 'borrowed',
    personId: buildSampleId('person', random.drawInteger(0, personCount - 1)),
    note: random.drawBoolean(PROBABILITIES.note)
      ? random.drawElement(words.notes)
      : null,
    remind3: hasDueDate && random.drawBoolean(PROBABILITIES.followUp),
    remind7: hasDueDate && random.drawBoolean(PROBABILITIES.followUp),
  };
  if (categoryId === MONEY_CATEGORY_ID) {
    return {
      ...template,
      amountMinor: random.drawInteger(1, MAX_GENERATED_AMOUNT_MINOR),
      currency: random.drawElement(words.currencies),
    };
  }
  return {
    ...template,
    title: template.title + random.drawElement(words.titleSuffixes),
    quantity: random.drawBoolean(PROBABILITIES.quantity)
      ? random.drawInteger(2, MAX_GENERATED_QUANTITY)
      : null,
  };
}

export function buildLargeDataSet({
  itemCount,
  personCount,
  today,
  seed,
}: LargeDataSetOptions): DataSet {
  const random = createRandomSource(seed);
  const templates = Array.from({ length: itemCount }, () =>
    drawItemTemplate(random, personCount),
  );
  return {
    people: Array.from({ length: personCount }, (_, index) =>
      buildPerson(index),
    ),
    items: buildSampleItems(templates, today),
  };
}
