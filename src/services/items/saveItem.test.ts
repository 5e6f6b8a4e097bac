import { addItem, type DraftValues } from '../../../test/builders';
import { editItem, readEditDraft } from '../../../test/itemEdits';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';
import { setTimeZone } from '../../../test/timeZone';
import { readItem } from '../reads';
import { recordPartialReturn } from './partialReturns';
import { markItemsReturned } from './returns';
import { saveItem } from './saveItem';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies({ now: '2027-03-10T02:00Z' });
});

describe('fields', () => {
  test('stores every field, with text trimmed and without NUL', async () => {
    const values = {
      direction: 'borrowed',
      categoryId: 'tools',
      loanDate: '2027-03-10',
      dueDate: '2027-03-20',
      remind3: true,
      remind7: false,
    } as const;

    const { id } = await addItem(dependencies, {
      ...values,
      title: " Sam's\0 drill ",
      note: 'Two bits\nOne case ',
    });

    expect(await readItem(dependencies, id)).toMatchObject({
      ...values,
      title: "Sam's drill",
      note: 'Two bits\nOne case',
      personName: 'Sam',
      returnedAt: null,
      createdAt: '2027-03-10T02:00:00.000Z',
    });
  });

  test.each([
    ['money', { amountMinor: 1250, currency: 'EUR', quantity: null }],
    ['tools', { amountMinor: null, currency: null, quantity: 6 }],
  ])('in the category %s stores %j', async (categoryId, expected) => {
    const { id } = await addItem(dependencies, {
      categoryId,
      amountText: '12,50',
      currency: 'EUR',
      decimalSeparator: ',',
      quantityText: '6',
    });

    expect(await readItem(dependencies, id)).toMatchObject(expected);
  });

  test('keeps a return that was recorded while the editor was open', async () => {
    const { id } = await addItem(dependencies);
    const draft = await readEditDraft(dependencies, id);
    await markItemsReturned(dependencies, [id]);

    await saveItem(dependencies, { ...draft, title: 'Saw' });

    expect(await readItem(dependencies, id)).toMatchObject({
      title: 'Saw',
      returnedAt: '2027-03-10T02:00:00.000Z',
    });
  });

  test('advances updatedAt after the clock was set back', async () => {
    const { id } = await addItem(dependencies);
    dependencies.clock.setNow('2027-03-09T02:00Z');

    expect((await editItem(dependencies, id)).updatedAt).toBe(
      '2027-03-10T02:00:00.001Z',
    );
  });
});

describe('dates', () => {
  test.each(['Pacific/Tongatapu', 'America/Los_Angeles'])(
    'five saves in %s leave the dates unchanged',
    async timeZone => {
      setTimeZone(timeZone);
      const dates = { loanDate: '2027-03-01', dueDate: '2027-03-14' };
      const { id } = await addItem(dependencies, dates);

      for (let saveCount = 0; saveCount < 5; saveCount += 1) {
        await editItem(dependencies, id);
      }

      expect(await readItem(dependencies, id)).toMatchObject(dates);
    },
  );

  test('refuses a loan date that is tomorrow in the device time zone', async () => {
    setTimeZone('America/Los_Angeles');

    await expect(
      addItem(dependencies, { loanDate: '2027-03-10' }),
    ).rejects.toMatchObject({ code: 'loanDateInFuture' });
  });

  test('accepts a stored loan date that a time zone change made tomorrow', async () => {
    const { id } = await addItem(dependencies, { loanDate: '2027-03-10' });
    setTimeZone('America/Los_Angeles');

    expect((await editItem(dependencies, id, { title: 'Saw' })).title).toBe(
      'Saw',
    );
  });

  test('refuses a loan date after the return', async () => {
    const { id } = await addItem(dependencies);
    await markItemsReturned(dependencies, [id]);
    dependencies.clock.setNow('2027-03-20T08:00');

    await expect(
      editItem(dependencies, id, { loanDate: '2027-03-11' }),
    ).rejects.toMatchObject({ code: 'loanDateAfterReturn' });
  });
});

describe('after 20 of 60 GBP were repaid on 5 March', () => {
  beforeEach(async () => {
    await addItem(dependencies, {
      id: 'loan',
      categoryId: 'money',
      amountText: '60',
    });
    await recordPartialReturn(dependencies, {
      itemId: 'loan',
      entry: { id: 'entry', date: '2027-03-05', value: 2000 },
    });
  });

  test('a corrected amount keeps the entry', async () => {
    expect(
      await editItem(dependencies, 'loan', { amountText: '50' }),
    ).toMatchObject({
      amountMinor: 5000,
      partialReturns: [{ value: 2000 }],
    });
  });

  test.each<[DraftValues, string]>([
    [{ amountText: '20' }, 'conflictsWithPartialReturns'],
    [{ amountText: '' }, 'conflictsWithPartialReturns'],
    [{ currency: 'EUR' }, 'conflictsWithPartialReturns'],
    [
      { categoryId: 'tools', quantityText: '6000' },
      'conflictsWithPartialReturns',
    ],
    [{ loanDate: '2027-03-06' }, 'loanDateAfterReturn'],
  ])('refuses the edit %j with %s', async (changes, code) => {
    await expect(editItem(dependencies, 'loan', changes)).rejects.toMatchObject(
      { code },
    );
  });
});
