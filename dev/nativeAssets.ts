import { loadAsync } from 'expo-font';
import { getPageElement } from './page';

const FONTS_BY_FAMILY = {
  'Figtree-Medium': require('../assets/fonts/Figtree-Medium.ttf'),
  'Figtree-Regular': require('../assets/fonts/Figtree-Regular.ttf'),
  'Figtree-SemiBold': require('../assets/fonts/Figtree-SemiBold.ttf'),
  'IBMPlexSansArabic-Bold': require('../assets/fonts/IBMPlexSansArabic-Bold.ttf'),
  'IBMPlexSansArabic-Medium': require('../assets/fonts/IBMPlexSansArabic-Medium.ttf'),
  'IBMPlexSansArabic-Regular': require('../assets/fonts/IBMPlexSansArabic-Regular.ttf'),
  'IBMPlexSansArabic-SemiBold': require('../assets/fonts/IBMPlexSansArabic-SemiBold.ttf'),
  'Sora-Bold': require('../assets/fonts/Sora-Bold.ttf'),
  'Sora-SemiBold': require('../assets/fonts/Sora-SemiBold.ttf'),
  'SplineSansMono-Medium': require('../assets/fonts/SplineSansMono-Medium.ttf'),
};

const SYSTEM_FONT_SOURCES = 'local(Arial), local(Roboto), local("DejaVu Sans")';

/** Loads the fonts that the native projects link. */
export function loadFonts(): Promise<void> {
  // For a missing glyph, a phone falls back to a sans-serif font and a browser to a serif one.
  const fallbackStyle = document.createElement('style');
  fallbackStyle.textContent = Object.keys(FONTS_BY_FAMILY)
    .map(
      family =>
        `@font-face { font-family: ${family}; src: ${SYSTEM_FONT_SOURCES}; }`,
    )
    .join('');
  document.head.prepend(fallbackStyle);
  return loadAsync(FONTS_BY_FAMILY);
}

export function showAppIcon(): void {
  const { uri }: { uri: string } = require('../assets/icon/icon.svg');
  getPageElement('favicon').setAttribute('href', uri);
  getPageElement('launch-icon').style.backgroundImage = `url("${uri}")`;
}
