import type { CalendarDate } from '../../src/domain/calendarDate';
import {
  BUILT_IN_CATEGORY_IDS,
  MAX_CATEGORY_NAME_LENGTH,
  type Category,
} from '../../src/domain/category';
import {
  DIRECTIONS,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../src/domain/item';
import { MAX_AMOUNT_MINOR } from '../../src/domain/money';
import { MAX_QUANTITY } from '../../src/domain/outstanding';
import { MAX_PERSON_NAME_LENGTH } from '../../src/domain/person';
import {
  buildSampleId,
  buildSampleItems,
  buildSamplePerson,
  type DataSet,
  type ItemTemplate,
} from './sampleRecords';

function repeatToLength(text: string, length: number): string {
  return text.padEnd(length, text);
}

const LONG_NAMED_PERSON = buildSamplePerson(
  0,
  'Maria-Magdalena Wolkenstein-Rodenegg de la Fuente y Gonzalez',
  '+442079460958',
);
const SINGLE_WORD_PERSON = buildSamplePerson(
  1,
  repeatToLength('Wolfeschlegelstein', MAX_PERSON_NAME_LENGTH),
  null,
);

const CATEGORY: Category = {
  id: buildSampleId('category', 1),
  name: repeatToLength('Mountaineering', MAX_CATEGORY_NAME_LENGTH),
  icon: 'mountain-snow',
  builtIn: false,
  sortOrder: BUILT_IN_CATEGORY_IDS.length,
};

const LONG_ITEM: ItemTemplate = {
  title:
    'The Complete Illustrated Encyclopaedia of Woodworking Tools, Joints and Finishes',
  note: repeatToLength(
    'Signed first edition with a torn dust jacket. Please keep it far away from the workshop. ',
    MAX_NOTE_LENGTH,
  ),
  personId: LONG_NAMED_PERSON.id,
  categoryId: CATEGORY.id,
  loanOffset: -1234,
};

/** Every text and number is at its limit, with and without line break opportunities. */
export function buildLongestDataSet(today: CalendarDate): DataSet {
  const partialReturns = [
    { id: buildSampleId('partialReturn', 0), date: today, value: 11_111 },
  ];
  const moneyItem = {
    ...LONG_ITEM,
    categoryId: 'money',
    amountMinor: MAX_AMOUNT_MINOR,
  };
  const templates: ItemTemplate[] = [
    { ...LONG_ITEM, dueOffset: -1100 },
    {
      ...moneyItem,
      currency: 'USD',
      partialReturns,
      dueOffset: 400,
      remind3: true,
      remind7: true,
    },
    {
      ...LONG_ITEM,
      title: repeatToLength('Donaudampfschifffahrt', MAX_TITLE_LENGTH),
      personId: SINGLE_WORD_PERSON.id,
      quantity: MAX_QUANTITY,
      partialReturns,
    },
    { ...moneyItem, currency: 'JPY' },
    { ...LONG_ITEM, returnOffset: -400 },
  ];
  return {
    people: [LONG_NAMED_PERSON, SINGLE_WORD_PERSON],
    categories: [CATEGORY],
    items: buildSampleItems(
      DIRECTIONS.flatMap(direction =>
        templates.map(template => ({ ...template, direction })),
      ),
      today,
    ),
  };
}
