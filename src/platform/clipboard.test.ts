import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

test('copies the text unchanged', async () => {
  await clipboard.copyText('Salt & "pepper"\n🧂');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('Salt & "pepper"\n🧂');
});
