import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { createFileStore } from './fileStore';

// jest-expo backs expo-file-system with the in-memory module that it ships.
let root;
let files;

beforeEach(() => {
  root = new Directory(Paths.document, randomUUID());
  files = createFileStore(root);
});

test('appends UTF-8 text to a file in a new directory', async () => {
  await files.appendText('exports/items.csv', 'Échelle,');
  await files.appendText('exports/items.csv', '🧂');

  expect(await new File(root, 'exports/items.csv').text()).toBe('Échelle,🧂');
});

test('writes the bytes that base64 encodes', async () => {
  await files.writeBase64('photos/a.jpg', '/9j/');

  expect([...(await files.readBytes('photos/a.jpg', 0, 3))]).toEqual([
    0xff, 0xd8, 0xff,
  ]);
});

test('reads a file as base64', async () => {
  await files.appendText('a.txt', 'abc');

  expect(await files.readBase64('a.txt')).toBe('YWJj');
});

test('reads from the offset to the end of the file', async () => {
  await files.appendText('a.txt', 'abc');

  expect([...(await files.readBytes('a.txt', 1, 10))]).toEqual([98, 99]);
});

test('rejects a read of a missing file', async () => {
  await expect(files.readBytes('missing.txt', 0, 1)).rejects.toThrow(
    'does not exist',
  );
});

test('distinguishes an empty file from a missing file', async () => {
  await files.appendText('empty.txt', '');

  expect(await files.getFileSize('empty.txt')).toBe(0);
  expect(await files.getFileSize('missing.txt')).toBeNull();
});

test.each([
  ['', ['a.txt']],
  ['photos', ['photos/b c.jpg']],
  ['missing', []],
])(
  'lists the paths of the files directly in "%s"',
  async (directory, expected) => {
    await files.appendText('a.txt', 'a');
    await files.appendText('photos/b c.jpg', 'b');
    await files.appendText('photos/nested/d.jpg', 'd');

    expect(await files.listFiles(directory)).toEqual(expected);
  },
);

test('copies a URI into a new directory', async () => {
  await files.appendText('a.txt', 'abc');

  await files.copyFromUri(files.getFileUri('a.txt'), 'copies/b.txt');

  expect(await new File(root, 'copies/b.txt').text()).toBe('abc');
});

test('refuses to copy over an existing file', async () => {
  await files.appendText('a.txt', 'a');
  await files.appendText('b.txt', 'b');

  await expect(
    files.copyFromUri(files.getFileUri('a.txt'), 'b.txt'),
  ).rejects.toThrow('already exists');
});

test('deletes a file', async () => {
  await files.appendText('a.txt', 'a');

  await files.deleteFile('a.txt');

  expect(await files.getFileSize('a.txt')).toBeNull();
});

test('ignores the deletion of a missing file', async () => {
  await expect(files.deleteFile('missing.txt')).resolves.toBeUndefined();
});
