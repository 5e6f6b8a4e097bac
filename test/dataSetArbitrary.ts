import fc from 'fast-check';
import { upsertCategories } from '../src/db/categoryRepository';
import { upsertItems } from '../src/db/itemRepository';
import { upsertPeople } from '../src/db/personRepository';
import { setPreferences } from '../src/db/settingsRepository';
import { addCalendarDays } from '../src/domain/calendarDate';
import {
  BUILT_IN_CATEGORY_IDS,
  CATEGORY_ICON_NAMES,
  MAX_CATEGORY_NAME_LENGTH,
  MONEY_CATEGORY_ID,
} from '../src/domain/category';
import {
  DIRECTIONS,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  type Item,
} from '../src/domain/item';
import { LANGUAGES } from '../src/domain/language';
import { MAX_AMOUNT_MINOR } from '../src/domain/money';
import {
  getOriginalValue,
  MAX_QUANTITY,
  sumPartialReturns,
} from '../src/domain/outstanding';
import { MAX_PERSON_NAME_LENGTH, MAX_PHONE_LENGTH } from '../src/domain/person';
import { APPEARANCES, TEMPLATE_TONES } from '../src/domain/settings';
import { normalizeSearchText, sanitizeText } from '../src/domain/text';
import { writePhotoFile } from '../src/services/files/photoFiles';
import { buildJpegBytes, buildPickedPhoto } from './builders';
import { createTestDependencies } from './testDependencies';

type ArbitraryValue<Source> =
  Source extends fc.Arbitrary<infer Value> ? Value : never;

const dateArbitrary = fc
  .nat(10_000)
  .map(dayCount => addCalendarDays('2000-01-01', dayCount));
const instantArbitrary = fc
  .date({
    min: new Date('2000-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

function buildTextArbitrary(maxLength: number) {
  return fc
    .constantFrom('binary', 'binary-ascii', 'grapheme')
    .chain(unit => fc.string({ unit, maxLength, size: 'max' }))
    .map(text => sanitizeText(text.slice(0, maxLength)))
    .filter(text => text !== '');
}

const personArbitrary = fc.record({
  id: fc.uuid(),
  name: buildTextArbitrary(MAX_PERSON_NAME_LENGTH),
  phone: fc.option(buildTextArbitrary(MAX_PHONE_LENGTH)),
  contactId: fc.constant(null),
  createdAt: instantArbitrary,
});

const categoriesArbitrary = fc
  .uniqueArray(
    fc.record({
      id: fc.uuid(),
      name: buildTextArbitrary(MAX_CATEGORY_NAME_LENGTH),
      icon: fc.constantFrom(...CATEGORY_ICON_NAMES),
    }),
    { maxLength: 3, selector: ({ name }) => normalizeSearchText(name) },
  )
  .map(categories =>
    categories.map((category, index) => ({
      ...category,
      builtIn: false,
      sortOrder: BUILT_IN_CATEGORY_IDS.length + index,
    })),
  );

function buildFigureArbitrary(customCategoryIds: string[]) {
  return fc.oneof(
    fc.record({
      categoryId: fc.constant(MONEY_CATEGORY_ID),
      amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
      currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
      quantity: fc.constant(null),
    }),
    fc.record({
      categoryId: fc.constantFrom('tools', ...customCategoryIds),
      amountMinor: fc.constant(null),
      currency: fc.constant(null),
      quantity: fc.constantFrom(null, 1, 2, 6, MAX_QUANTITY),
    }),
  );
}

function buildItemArbitrary(personIds: string[], customCategoryIds: string[]) {
  const partialReturnArbitrary = fc.record({
    id: fc.uuid(),
    date: dateArbitrary,
    value: fc.integer({ min: 1, max: 2 }),
  });
  return fc
    .record({
      id: fc.uuid(),
      direction: fc.constantFrom(...DIRECTIONS),
      title: buildTextArbitrary(MAX_TITLE_LENGTH),
      personId: fc.constantFrom(...personIds),
      note: fc.option(buildTextArbitrary(MAX_NOTE_LENGTH)),
      photoBytes: fc.option(
        fc.uint8Array({ size: 'large' }).map(buildJpegBytes),
      ),
      loanDate: dateArbitrary,
      loanDayCount: fc.option(fc.nat(400)),
      remind3: fc.boolean(),
      remind7: fc.boolean(),
      returnedAt: fc.option(instantArbitrary, { freq: 2 }),
      figure: buildFigureArbitrary(customCategoryIds),
      entries: fc.array(partialReturnArbitrary, { maxLength: 3 }),
      lastAskedAt: fc.option(instantArbitrary),
      createdAt: instantArbitrary,
      updatedAt: instantArbitrary,
    })
    .map(({ loanDayCount, figure, entries, ...item }) => {
      const outstandingValue =
        (getOriginalValue(figure) ?? 0) - sumPartialReturns(entries);
      const minimumValue = item.returnedAt === null ? 1 : 0;
      return {
        ...item,
        ...figure,
        dueDate:
          loanDayCount === null
            ? null
            : addCalendarDays(item.loanDate, loanDayCount),
        partialReturns: outstandingValue >= minimumValue ? entries : [],
      };
    });
}

const preferencesArbitrary = fc.record({
  reminderHour: fc.nat(23),
  templateTone: fc.constantFrom(...TEMPLATE_TONES),
  messageLanguage: fc.constantFrom(null, ...LANGUAGES),
  appearance: fc.constantFrom(...APPEARANCES),
});

/** Generates records and preferences that the app can store. */
export const dataSetArbitrary = fc
  .tuple(
    fc.array(personArbitrary, { minLength: 1, maxLength: 4 }),
    categoriesArbitrary,
  )
  .chain(([people, categories]) =>
    fc.record({
      people: fc.constant(people),
      categories: fc.constant(categories),
      items: fc.array(
        buildItemArbitrary(
          people.map(({ id }) => id),
          categories.map(({ id }) => id),
        ),
      ),
      preferences: preferencesArbitrary,
    }),
  );

export async function createPhoneWithDataSet(
  dataSet: ArbitraryValue<typeof dataSetArbitrary>,
) {
  const dependencies = await createTestDependencies({ isPro: true });
  const items: Item[] = [];
  for (const { photoBytes, ...item } of dataSet.items) {
    const photoPath =
      photoBytes &&
      (await writePhotoFile(
        dependencies,
        buildPickedPhoto(dependencies, photoBytes),
      ));
    items.push({ ...item, photoPath });
  }
  await dependencies.database.runTransaction(async executor => {
    await upsertPeople(executor, dataSet.people);
    await upsertCategories(executor, dataSet.categories);
    await upsertItems(executor, items);
    await setPreferences(executor, dataSet.preferences);
  });
  return dependencies;
}
