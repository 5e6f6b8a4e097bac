import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import type { SharedFile, ShareResult, ShareSheet } from '../types/sharing';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  // On Android, `success` is also false after a completed share to a target that
  // sets no activity result, such as Gmail, so a dismissal cannot be detected.
  return success || Platform.OS === 'android' ? 'shared' : 'cancelled';
}

export const shareSheet: ShareSheet = {
  shareFile({ uri, fileName, mimeType }: SharedFile): Promise<ShareResult> {
    // The target names the file after the last segment of `uri` or after `subject`.
    return openShareSheet({ url: uri, type: mimeType, subject: fileName });
  },

  shareText(text: string): Promise<ShareResult> {
    return openShareSheet({ message: text });
  },
};
