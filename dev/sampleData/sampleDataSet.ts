import {
  addCalendarDays,
  type CalendarDate,
} from '../../src/domain/calendarDate';
import {
  BUILT_IN_CATEGORY_IDS,
  type Category,
} from '../../src/domain/category';
import { getSamplePhotoPath } from './samplePhotos';
import {
  buildSampleId,
  buildSampleItems,
  buildSamplePerson,
  type DataSet,
  type ItemTemplate,
} from './sampleRecords';

const PRIYA = buildSamplePerson(0, 'Priya', '+12025550123');
const SAM = buildSamplePerson(1, 'Sam', '+12025550168');
const JONAS = buildSamplePerson(2, 'Jonas', '+14155550109');
const MAYA = buildSamplePerson(3, 'Maya', '+13125550177');
const AMIR = buildSamplePerson(4, 'Amir', null);
const PEOPLE = [PRIYA, SAM, JONAS, MAYA, AMIR];

const CAMPING: Category = {
  id: buildSampleId('category', 0),
  name: 'Camping',
  icon: 'tent',
  builtIn: false,
  sortOrder: BUILT_IN_CATEGORY_IDS.length,
};

const FREE_TIER_ITEMS: ItemTemplate[] = [
  {
    title: 'World atlas',
    personId: PRIYA.id,
    categoryId: 'books',
    loanOffset: -31,
    dueOffset: -4,
    remind3: true,
    remind7: true,
    note: 'Grandpa’s copy, with his notes in the margins.',
    photoPath: getSamplePhotoPath('atlas'),
  },
  {
    title: 'Cordless drill',
    personId: SAM.id,
    categoryId: 'tools',
    loanOffset: -9,
    dueOffset: 3,
    remind3: true,
    note: 'With the charger and both batteries.',
    photoPath: getSamplePhotoPath('drill'),
  },
  {
    title: 'Chess set',
    personId: JONAS.id,
    categoryId: 'games',
    loanOffset: -5,
    dueOffset: 9,
    photoPath: getSamplePhotoPath('chess'),
  },
  {
    title: 'Film camera',
    direction: 'borrowed',
    personId: MAYA.id,
    categoryId: 'electronics',
    loanOffset: -6,
    dueOffset: 8,
    note: 'Give it back with a fresh roll of film.',
    photoPath: getSamplePhotoPath('camera'),
  },
  {
    title: 'Bike pump',
    personId: PRIYA.id,
    categoryId: 'sport',
    loanOffset: -12,
    returnOffset: -6,
  },
  {
    title: 'Projector',
    direction: 'borrowed',
    personId: PRIYA.id,
    categoryId: 'electronics',
    loanOffset: -9,
    dueOffset: -6,
    returnOffset: -7,
    photoPath: getSamplePhotoPath('projector'),
  },
  {
    title: 'Waffle iron',
    personId: MAYA.id,
    categoryId: 'kitchen',
    loanOffset: -40,
    dueOffset: -26,
    returnOffset: -22,
  },
  {
    title: 'Hedge trimmer',
    personId: AMIR.id,
    categoryId: 'garden',
    loanOffset: -75,
    returnOffset: -61,
  },
];

function buildProItems(today: CalendarDate, currency: string): ItemTemplate[] {
  return [
    {
      title: 'Pasta maker',
      personId: PRIYA.id,
      categoryId: 'kitchen',
      loanOffset: -12,
    },
    {
      title: 'Concert tickets',
      personId: PRIYA.id,
      categoryId: 'money',
      loanOffset: -18,
      dueOffset: 12,
      amountMinor: 6000,
      currency,
      partialReturns: [
        {
          id: buildSampleId('partialReturn', 0),
          date: addCalendarDays(today, -7),
          value: 2000,
        },
      ],
    },
    {
      title: 'Folding chairs',
      personId: AMIR.id,
      categoryId: 'garden',
      loanOffset: -8,
      dueOffset: 5,
      quantity: 6,
      partialReturns: [
        {
          id: buildSampleId('partialReturn', 1),
          date: addCalendarDays(today, -2),
          value: 4,
        },
      ],
    },
    {
      title: 'Two-person tent',
      personId: MAYA.id,
      categoryId: CAMPING.id,
      loanOffset: -2,
      dueOffset: 19,
      note: 'The spare pegs are in the side pocket.',
      photoPath: getSamplePhotoPath('tent'),
    },
    {
      title: 'Ski jacket',
      personId: SAM.id,
      categoryId: 'clothing',
      loanOffset: -1,
    },
    {
      title: 'Acoustic guitar',
      direction: 'borrowed',
      personId: JONAS.id,
      categoryId: 'music',
      loanOffset: -24,
      dueOffset: 21,
      photoPath: getSamplePhotoPath('guitar'),
    },
    {
      title: 'Stepladder',
      direction: 'borrowed',
      personId: AMIR.id,
      categoryId: 'tools',
      loanOffset: -3,
      dueOffset: 1,
    },
    {
      title: 'Taxi fare',
      direction: 'borrowed',
      personId: SAM.id,
      categoryId: 'money',
      loanOffset: -4,
      amountMinor: 1850,
      currency,
    },
  ];
}

/** Has 4 active items, so the free tier allows one more. */
export function buildFreeSampleDataSet(today: CalendarDate): DataSet {
  return { people: PEOPLE, items: buildSampleItems(FREE_TIER_ITEMS, today) };
}

export function buildProSampleDataSet(
  today: CalendarDate,
  currency: string,
): DataSet {
  const templates = [...FREE_TIER_ITEMS, ...buildProItems(today, currency)];
  return {
    people: PEOPLE,
    categories: [CAMPING],
    items: buildSampleItems(templates, today),
  };
}
