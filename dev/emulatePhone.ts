// Imported before the app, because some libraries read Dimensions at import time.
import { TextInput } from 'react-native';
import { getPageElement, wideWindowQuery } from './page';

function updateLayoutClasses(): void {
  const { classList } = document.documentElement;
  const forcesSystemBars =
    new URLSearchParams(location.search).get('systemBars') === '1';
  classList.toggle('has-frame', wideWindowQuery.matches);
  classList.toggle(
    'has-system-bars',
    wideWindowQuery.matches || forcesSystemBars,
  );
}

updateLayoutClasses();
// The capture phase precedes the resize listener of Dimensions.
window.visualViewport?.addEventListener('resize', updateLayoutClasses, {
  capture: true,
});

// react-native-web takes Dimensions from the visual viewport.
Object.defineProperties(window.visualViewport, {
  width: { get: () => getPageElement('phone').clientWidth },
  height: { get: () => getPageElement('phone').clientHeight },
  scale: { value: 1 },
});

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});
