import { addItem } from '../../../test/builders';
import { exportCsvText, GERMAN_LOCALE } from '../../../test/csvFiles';
import { createTestDependencies } from '../../../test/testDependencies';
import { createTestTask } from '../../../test/testTask';
import { TEMPORARY_DIRECTORY } from '../files/temporaryFiles';
import { recordPartialReturn } from '../items/partialReturns';
import { exportCsv } from './exportCsv';

const HEADER =
  '\ufeffdirection,title,person,phone,category,loanDate,dueDate,returnedAt,note';

test('writes a BOM and nine columns when no item has an amount or quantity', async () => {
  const dependencies = await createTestDependencies({ isPro: true });
  await addItem(dependencies, { categoryId: 'tools', dueDate: '2027-03-15' });

  expect(await exportCsvText(dependencies)).toBe(
    `${HEADER}\r\nlent,Drill,Sam,,Tools,2027-03-01,2027-03-15,,\r\n`,
  );
});

test('appends only the extra columns that are in use', async () => {
  const dependencies = await createTestDependencies({ isPro: true });
  await addItem(dependencies, { title: 'Chairs', quantityText: '6' });

  expect(await exportCsvText(dependencies)).toBe(
    `${HEADER},quantity\r\nlent,Chairs,Sam,,Other,2027-03-01,,,,6\r\n`,
  );
});

test('writes amounts with a decimal point on a German device', async () => {
  const dependencies = await createTestDependencies({
    isPro: true,
    locale: GERMAN_LOCALE,
  });
  const item = await addItem(dependencies, {
    categoryId: 'money',
    amountText: '60',
  });
  await recordPartialReturn(dependencies, {
    itemId: item.id,
    entry: { id: 'entry', date: '2027-03-04', value: 2050 },
  });

  expect(await exportCsvText(dependencies)).toContain(
    ',60.00,GBP,2027-03-04: 20.50\r\n',
  );
});

test.each([
  ['a, b', '"a, b"'],
  ['12" saw', '"12"" saw"'],
  ['one\ntwo', '"one\ntwo"'],
  ['=SUM(A1)', `"'=SUM(A1)"`],
  ['+1', `"'+1"`],
  ['@home', `"'@home"`],
  ['- one\n- two', `"'- one\n- two"`],
  ["'=1", `"''=1"`],
  ["'Tis", "'Tis"],
])('writes the note %j as %j', async (note, expectedCell) => {
  const dependencies = await createTestDependencies({ isPro: true });
  await addItem(dependencies, { note });

  expect(await exportCsvText(dependencies)).toContain(`,${expectedCell}\r\n`);
});

test('refuses a free user', async () => {
  const dependencies = await createTestDependencies();

  await expect(exportCsv(dependencies, createTestTask())).rejects.toMatchObject(
    { code: 'proRequired', details: { feature: 'csvExport' } },
  );
});

test('leaves no file when cancelled', async () => {
  const dependencies = await createTestDependencies({ isPro: true });
  await addItem(dependencies);
  const task = createTestTask();
  task.cancelTask();

  await expect(exportCsv(dependencies, task)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(await dependencies.cacheFiles.listFiles(TEMPORARY_DIRECTORY)).toEqual(
    [],
  );
});
