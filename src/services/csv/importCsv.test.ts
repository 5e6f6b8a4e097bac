import { addItems } from '../../../test/builders';
import { importCsvText, previewCsvText } from '../../../test/csvFiles';
import { readStoredData } from '../../../test/storedData';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';
import { createTestTask } from '../../../test/testTask';
import { importCsv } from './importCsv';

const TWO_ITEMS = 'item,who\nSaw,Sam\nTent,Maya';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

describe('transaction', () => {
  test('saves nothing past the free limit', async () => {
    await addItems(dependencies, 4);
    const dataBefore = await readStoredData(dependencies);

    await expect(importCsvText(dependencies, TWO_ITEMS)).rejects.toMatchObject({
      code: 'proRequired',
    });
    expect(await readStoredData(dependencies)).toEqual(dataBefore);
  });

  test('does not count returned rows against the free limit', async () => {
    await addItems(dependencies, 5);

    expect(
      await importCsvText(dependencies, 'item,who,returned\nSaw,Sam,yes'),
    ).toHaveLength(6);
  });

  test.each([0, 1, 2])(
    'saves nothing when write %d fails',
    async writeIndex => {
      const { file } = await previewCsvText(dependencies, TWO_ITEMS);
      dependencies.writeFaults.failWriteAt(writeIndex);

      await expect(
        importCsv(dependencies, { file, task: createTestTask() }),
      ).rejects.toThrow('injected failure');
      expect(await readStoredData(dependencies)).toMatchObject({
        people: [],
        items: [],
      });
    },
  );

  test('saves nothing when cancelled after the last row was written', async () => {
    const { file } = await previewCsvText(dependencies, TWO_ITEMS);
    const task = createTestTask();
    task.onProgress = fraction => fraction === 1 && task.cancelTask();

    await expect(importCsv(dependencies, { file, task })).rejects.toMatchObject(
      { code: 'cancelled' },
    );
    expect(await readStoredData(dependencies)).toMatchObject({
      people: [],
      items: [],
    });
  });
});

describe('reminders', () => {
  test('schedules a reminder for an imported due date', async () => {
    await importCsvText(dependencies, 'item,who,due\nSaw,Sam,2027-03-20');

    expect(await dependencies.notifier.getPendingNotifications()).toHaveLength(
      1,
    );
  });

  test.each([
    ['2027-03-20', true],
    ['', false],
  ])(
    'with due date %j, requests permission: %s',
    async (dueDate, isRequested) => {
      await importCsvText(dependencies, `item,who,due\nSaw,Sam,${dueDate}`);

      expect(
        await dependencies.flags.hasFlag('notificationPermissionRequested'),
      ).toBe(isRequested);
    },
  );
});
