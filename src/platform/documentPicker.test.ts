import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Directory, File, Paths } from 'expo-file-system';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {};
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
  };
});

const DOCUMENT = { uri: 'content://downloads/1', name: 'a.json', byteCount: 2 };

beforeEach(() => {
  Paths.cache.list().forEach(entry => entry.delete());
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    const localCopy = new File(Paths.cache, 'unique', fileName);
    localCopy.create({ intermediates: true });
    localCopy.write('{}');
    return [{ status: 'success', localUri: localCopy.uri }];
  });
});

test('returns the picked document', async () => {
  pick.mockResolvedValue([
    { uri: 'content://downloads/1', name: 'a.json', size: 2 },
  ]);

  expect(await documentPicker.pickDocument()).toEqual(DOCUMENT);
});

test('returns null for a cancellation that is not an Error', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('rejects when the picker fails', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickDocument()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

test('makes the document readable at the cache path', async () => {
  await documentPicker.copyToCache(DOCUMENT, 'restore/backup.json');

  expect(await new File(Paths.cache, 'restore/backup.json').text()).toBe('{}');
});

test('replaces an earlier copy at the cache path', async () => {
  new File(Paths.cache, 'backup.json').write('earlier');

  await documentPicker.copyToCache(DOCUMENT, 'backup.json');

  expect(await new File(Paths.cache, 'backup.json').text()).toBe('{}');
});

test('deletes the directory that the library created', async () => {
  await documentPicker.copyToCache(DOCUMENT, 'backup.json');

  expect(new Directory(Paths.cache, 'unique').exists).toBe(false);
});

test('rejects when the library resolves with a failed copy', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(
    documentPicker.copyToCache(DOCUMENT, 'backup.json'),
  ).rejects.toThrow('ENOSPC');
});

test('copies an empty document, which the library refuses on Android', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data' }]);

  await documentPicker.copyToCache({ ...DOCUMENT, byteCount: 0 }, 'empty.csv');

  expect(await new File(Paths.cache, 'empty.csv').text()).toBe('');
});
