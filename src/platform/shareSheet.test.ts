import { Platform } from 'react-native';
import Share from 'react-native-share';
import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  uri: 'file:///cache/items.csv',
  fileName: 'items.csv',
  mimeType: 'text/csv',
};

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Share.open.mockResolvedValue({ success: true });
});

test('shares a file with its MIME type', async () => {
  expect(await shareSheet.shareFile(FILE)).toBe('shared');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/items.csv',
    type: 'text/csv',
    subject: 'items.csv',
    failOnCancel: false,
  });
});

test('shares text as a message', async () => {
  expect(await shareSheet.shareText('Hi Sam')).toBe('shared');
  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Hi Sam',
    failOnCancel: false,
  });
});

test('reports a dismissed sheet as cancelled on iOS', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  expect(await shareSheet.shareFile(FILE)).toBe('cancelled');
});

test('counts an Android target that sets no activity result as shared', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  expect(await shareSheet.shareFile(FILE)).toBe('shared');
});

test('rejects when the target fails', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('activityError');
});
