import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../types/sharing';

export const clipboard: Clipboard = {
  async copyText(text: string): Promise<void> {
    NativeClipboard.setString(text);
  },
};
