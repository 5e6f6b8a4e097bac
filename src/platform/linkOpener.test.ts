import { Linking } from 'react-native';
import { linkOpener } from './linkOpener';

test('opens the URL without encoding it again', async () => {
  await linkOpener.openUrl('sms:+4915123456789?body=50%25');

  expect(Linking.openURL).toHaveBeenCalledWith('sms:+4915123456789?body=50%25');
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(linkOpener.openUrl('sms:')).rejects.toThrow(
    'Unable to open URL',
  );
});

test('reports a messenger that is not installed', async () => {
  Linking.canOpenURL.mockResolvedValueOnce(false);

  expect(await linkOpener.canOpenUrl('whatsapp://send')).toBe(false);
});

test('opens the app settings', async () => {
  await linkOpener.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
