import { Linking } from 'react-native';
import type { LinkOpener } from '../types/sharing';

/**
 * canOpenUrl works only for the schemes listed in LSApplicationQueriesSchemes
 * (Info.plist) and in <queries> (AndroidManifest.xml).
 */
export const linkOpener: LinkOpener = {
  canOpenUrl(url: string): Promise<boolean> {
    return Linking.canOpenURL(url);
  },

  async openUrl(url: string): Promise<void> {
    await Linking.openURL(url);
  },

  openAppSettings(): Promise<void> {
    return Linking.openSettings();
  },
};
