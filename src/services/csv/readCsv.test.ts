import { importCsvText, readCsvContent } from '../../../test/csvFiles';
import { createTestDependencies } from '../../../test/testDependencies';

async function readContent(content: string | Uint8Array) {
  return readCsvContent(await createTestDependencies(), content);
}

test.each([
  ['commas', 'item,who\n"Saw, big",Zoë\nTent,Sam\n'],
  ['semicolons', 'item;who\nSaw, big;Zoë\nTent;Sam\n'],
  ['tabs', 'item\twho\nSaw, big\tZoë\nTent\tSam'],
  ['a BOM', '\ufeff"item";who\nSaw, big;Zoë\nTent;Sam'],
  ['CRLF', 'item;who\r\nSaw, big;Zoë\r\nTent;Sam\r\n'],
  ['CR', 'item;who\rSaw, big;Zoë\rTent;Sam\r'],
  ['mixed line ends', 'item;who\r\nSaw, big;Zoë\nTent;Sam\r'],
  ['header case and spaces', ' ITEM ; Who? \n Saw, big ; Zoë\nTent;Sam'],
  ['empty rows', '\nitem;who\n\nSaw, big;Zoë\n;\n \nTent;Sam\n\n'],
  [
    'a title above the header',
    'Loans, 2027\n\nitem;who\nSaw, big;Zoë\nTent;Sam',
  ],
  ['a repeated header', 'item;who\nSaw, big;Zoë\nitem;who\nTent;Sam'],
  ['empty columns', ';item;who;;\n;Saw, big;Zoë;;\n;Tent;Sam;;'],
])('reads the same items from a file with %s', async (_, text) => {
  expect(
    await importCsvText(await createTestDependencies(), text),
  ).toMatchObject([
    { title: 'Saw, big', personName: 'Zoë' },
    { title: 'Tent', personName: 'Sam' },
  ]);
});

test.each([
  [
    'What,Borrower,Lent on,Due',
    { title: 0, person: 1, loanDate: 2, dueDate: 3 },
  ],
  ['Name,Item,Shelf,due_date', { person: 0, title: 1, dueDate: 3 }],
  ['Name,Lent to,Notes,Qty', { title: 0, person: 1, note: 2, quantity: 3 }],
  ['Name,Borrower,Description', { title: 0, person: 1, note: 2 }],
  ['Name,Description', { person: 0, title: 1 }],
  ['Gizmo,Pal', {}],
])('maps the headers %s', async (header, expectedMapping) => {
  const { options } = await readContent(`${header}\na,b`);

  expect(options.mapping).toEqual(expectedMapping);
});

test('finds a direction column by its values', async () => {
  const { options } = await readContent(
    'Item,Who,Type\nTent,Sam,Borrowed\nSaw,Al,I lent',
  );

  expect(options.mapping).toEqual({ title: 0, person: 1, direction: 2 });
});

test('keeps a title column whose values are all direction words', async () => {
  const { options } = await readContent('Objet,Qui,Somme\nPrêt,Sam,20');

  expect(options.mapping).toEqual({ title: 0, person: 1, amount: 2 });
});

test('prefers the row that names the required columns to one with more header words', async () => {
  const { table } = await readContent(
    'Item,Who,In/out,Sort,State\nCash,Sam,Lent,Money,Returned\nSaw,Al,Lent,Tools,Out',
  );

  expect(table.headerRow.lineNumber).toBe(1);
});

test('defaults to borrowed under a "Lender" header', async () => {
  const { options } = await readContent('Item,Lender\nTent,Sam');

  expect(options.defaultDirection).toBe('borrowed');
});

test('counts titles, empty rows and line breaks in cells in line numbers', async () => {
  const { table } = await readContent(
    'Loans\n\nitem,who,note\nSaw,Sam,"a\r\nb"\n\nTent,Al',
  );

  expect(table.rows.map(row => row.lineNumber)).toEqual([4, 7]);
});

test('keeps rows and line numbers across chunks', async () => {
  const { table } = await readContent(
    `item,who,note\n${'Saw,Sam,"a ""b""\nc"\n'.repeat(30_000)}`,
  );

  expect(table.rows).toHaveLength(30_000);
  expect(table.rows.at(-1)).toEqual({
    lineNumber: 60_000,
    cells: ['Saw', 'Sam', 'a "b"\nc'],
  });
});

test.each([
  [
    'Windows-1252 text',
    'csvNotUtf8',
    Buffer.from('item,who\nÉchelle,Zoë', 'latin1'),
  ],
  ['UTF-16 text', 'csvNotUtf8', Buffer.from('item,who\nSaw,Sam', 'utf16le')],
  ['a workbook', 'csvNotUtf8', Buffer.from('504b030414000600', 'hex')],
  ['an empty file', 'csvNoRows', ''],
  ['a header-only file', 'csvNoRows', 'item,who\n,\n'],
  [
    'a row of 300,000 characters',
    'csvRowTooLong',
    `item,who\n${'a'.repeat(300_000)}`,
  ],
  ['only a BOM', 'csvNoRows', '\ufeff'],
  ['a single column', 'csvTooFewColumns', 'item\nSaw'],
  ['101 columns', 'csvTooManyColumns', `${'a,'.repeat(100)}a\nSaw,Sam`],
  ['200,001 rows', 'csvTooManyRows', `item,who\n${'a,b\n'.repeat(200_001)}`],
  ['more than 20 MB', 'csvFileTooLarge', Buffer.alloc(20 * 1024 * 1024 + 1)],
])('refuses %s with %s', async (_, code, content) => {
  await expect(readContent(content)).rejects.toMatchObject({ code });
});

test('names the line of an unclosed quote', async () => {
  await expect(
    readContent('item,who\nSaw,Sam\n"Tent,Al\nMap,Jo'),
  ).rejects.toMatchObject({
    code: 'csvInvalidQuote',
    details: { lineNumber: 3 },
  });
});

test('refuses a second table and names its line', async () => {
  await expect(
    readContent('Item,Lent to\nSaw,Sam\n\nItem,Borrowed from\nTent,Ann'),
  ).rejects.toMatchObject({
    code: 'csvSeveralTables',
    details: { lineNumber: 4 },
  });
});
