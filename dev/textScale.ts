import { Dimensions } from 'react-native';
import { getPageElement } from './page';

/** Emulates the text size setting of a phone. */
export function applyTextScale(fontScale: number): void {
  // react-native-web reports a fontScale of 1, in a new object after each resize.
  function reportFontScale(): void {
    Object.assign(Dimensions.get('window'), { fontScale });
  }

  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  getPageElement('root').style.setProperty(
    '--text-scale',
    `${fontScale * 100}%`,
  );
}
