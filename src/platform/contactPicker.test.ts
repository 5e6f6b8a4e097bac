import {
  presentContactPickerAsync,
  requestPermissionsAsync,
} from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import { contactPicker } from './contactPicker';

jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('returns only the id, the name and the first phone number', async () => {
  presentContactPickerAsync.mockResolvedValue({
    id: '7',
    name: 'Sam Okafor',
    emails: [{ email: 'sam@example.com' }],
    phoneNumbers: [{ number: '0151 23456789' }, { number: '030 123456' }],
  });

  expect(await contactPicker.pickContact()).toEqual({
    status: 'picked',
    contact: { contactId: '7', name: 'Sam Okafor', phone: '0151 23456789' },
  });
});

test.each([
  ['iOS', { id: '7' }],
  ['Android', { id: '7', name: 'null null' }],
])(
  'accepts a contact without a name or number as %s reports it',
  async (_, contact) => {
    presentContactPickerAsync.mockResolvedValue(contact);

    expect(await contactPicker.pickContact()).toEqual({
      status: 'picked',
      contact: { contactId: '7', name: '', phone: null },
    });
  },
);

test('names a company contact after the company', async () => {
  presentContactPickerAsync.mockResolvedValue({ id: '7', company: 'Library' });

  expect(await contactPicker.pickContact()).toMatchObject({
    contact: { name: 'Library' },
  });
});

test('reports a dismissed picker as cancelled', async () => {
  presentContactPickerAsync.mockResolvedValue(null);

  expect(await contactPicker.pickContact()).toEqual({ status: 'cancelled' });
});

test('reports a denied permission on Android without opening the picker', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await contactPicker.pickContact()).toEqual({ status: 'denied' });
  expect(presentContactPickerAsync).not.toHaveBeenCalled();
});

test('requests no permission on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await contactPicker.pickContact();

  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('rejects when the picker fails', async () => {
  presentContactPickerAsync.mockRejectedValue(new Error('picking in progress'));

  await expect(contactPicker.pickContact()).rejects.toThrow(
    'picking in progress',
  );
});
