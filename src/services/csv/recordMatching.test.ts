import { createBackupText, stageFile } from '../../../test/backups';
import { addItem } from '../../../test/builders';
import {
  importCsvText,
  listStoredItems,
  previewCsvText,
} from '../../../test/csvFiles';
import { readStoredData } from '../../../test/storedData';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';
import { createTestTask } from '../../../test/testTask';
import { markItemsReturned } from '../items/returns';
import { importCsv } from './importCsv';

const TWO_ITEMS = 'item,who\nSaw,Sam\nTent,Maya';
const NAMESAKES = 'item,who,phone\nSaw,Sam,07400 123456\nSaw,Sam,07400 654321';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function listPeople() {
  return (await readStoredData(dependencies)).people;
}

describe('people', () => {
  test('matches a stored person by normalized name', async () => {
    await addItem(dependencies, { personName: 'Zoë Lee' });

    await importCsvText(dependencies, 'item,who\nSaw,ZOE  LEE');

    expect(await listPeople()).toMatchObject([{ name: 'Zoë Lee' }]);
  });

  test('keeps two people of one name with different phones apart', async () => {
    await importCsvText(dependencies, NAMESAKES);

    expect(await listPeople()).toMatchObject([
      { phone: '+447400123456' },
      { phone: '+447400654321' },
    ]);
  });

  test('adds one person when only one of their rows has the phone', async () => {
    await importCsvText(
      dependencies,
      'item,who,phone\nSaw,Sam,\nTent,Sam,07400 123456',
    );

    expect(await listPeople()).toMatchObject([{ phone: '+447400123456' }]);
  });

  test('rejects a row that could mean either of two people', async () => {
    await importCsvText(dependencies, NAMESAKES);

    const { preview } = await previewCsvText(dependencies, 'item,who\nMap,Sam');

    expect(preview.rejectedRows).toMatchObject([{ reason: 'ambiguousPerson' }]);
  });
});

describe('categories', () => {
  const CAMPING = 'item,who,category\nTent,Sam,Camping\nStove,Sam,camping';
  const COINS = 'item,who,category,qty\nCoins,Sam,Money,3';

  test('matches a category by normalized name', async () => {
    expect(
      await importCsvText(dependencies, 'item,who,category\nSaw,Sam,TOOLS'),
    ).toMatchObject([{ categoryId: 'tools' }]);
  });

  test('replaces an unknown category with Other for a free user', async () => {
    expect(await importCsvText(dependencies, CAMPING)).toMatchObject([
      { categoryId: 'other' },
      { categoryId: 'other' },
    ]);
  });

  test('adds an unknown category once for a Pro user', async () => {
    const items = await importCsvText(
      await createTestDependencies({ isPro: true }),
      CAMPING,
    );

    expect(items.map(item => item.categoryName)).toEqual([
      'Camping',
      'Camping',
    ]);
  });

  test('puts an item with an amount in Money', async () => {
    expect(
      await importCsvText(
        dependencies,
        'item,who,category,amount\nSaw,Sam,Tools,20',
      ),
    ).toMatchObject([{ categoryId: 'money', amountMinor: 2000 }]);
  });

  test('puts a Money row with a quantity in Other', async () => {
    expect(await importCsvText(dependencies, COINS)).toMatchObject([
      { categoryId: 'other', quantity: 3 },
    ]);
  });

  test('leaves a restorable backup after a Money row with a quantity', async () => {
    dependencies = await createTestDependencies({ isPro: true });
    await importCsvText(dependencies, COINS);

    const { counts } = await stageFile(
      dependencies,
      await createBackupText(dependencies),
    );

    expect(counts.itemCount).toBe(1);
  });

  test('treats a category cell with only a direction mark as blank', async () => {
    const items = await importCsvText(
      await createTestDependencies({ isPro: true }),
      'item,who,category\nSaw,Sam,\u200f\nTent,Sam,',
    );

    expect(items.map(item => item.categoryId)).toEqual(['other', 'other']);
  });
});

describe('repeated rows', () => {
  test('adds two items for two identical rows', async () => {
    expect(
      await importCsvText(dependencies, 'item,who\nSaw,Sam\nSaw,Sam'),
    ).toHaveLength(2);
  });

  test.each([TWO_ITEMS, NAMESAKES, 'item,who\nSaw,Sam\nSaw,Sam'])(
    'adds nothing when %j is imported again on a later day',
    async text => {
      const items = await importCsvText(dependencies, text);
      dependencies.clock.setNow('2027-04-01T08:00');

      expect(await importCsvText(dependencies, text)).toEqual(items);
    },
  );

  test('adds nothing after an imported item was returned', async () => {
    const [item] = await importCsvText(dependencies, TWO_ITEMS);
    await markItemsReturned(dependencies, [item.id]);

    expect(await importCsvText(dependencies, TWO_ITEMS)).toHaveLength(2);
  });

  test('adds a loan of the same thing on another day', async () => {
    await addItem(dependencies, { title: 'Saw', loanDate: '2027-03-01' });

    const { preview } = await previewCsvText(
      dependencies,
      'item,who,date\nSaw,Sam,2027-03-05\nSaw,Sam,2027-03-01',
    );

    expect(preview).toMatchObject({
      newRows: [{ lineNumber: 2 }],
      existingRows: [{ lineNumber: 3 }],
    });
  });

  test('pairs a stored item with the row that has the same details', async () => {
    await addItem(dependencies, { title: 'Saw', note: 'red' });

    const items = await importCsvText(
      dependencies,
      'item,who,note\nSaw,Sam,blue\nSaw,Sam,red',
    );

    expect(items.map(item => item.note)).toEqual(['red', 'blue']);
  });

  test('adds each row once when one preview is imported twice at once', async () => {
    const { file } = await previewCsvText(dependencies, TWO_ITEMS);
    const input = { file, task: createTestTask() };

    await Promise.all([
      importCsv(dependencies, input),
      importCsv(dependencies, input),
    ]);

    expect(await listStoredItems(dependencies)).toHaveLength(2);
  });
});
