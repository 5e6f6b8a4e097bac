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

// A phone cancels a press that turns into a drag, but a browser still reports a click.
const MAX_PRESS_DISTANCE = 12;
let pressStartX = 0;

function recordPressStart({ clientX }: PointerEvent): void {
  pressStartX = clientX;
}

function suppressClickAfterDrag(event: MouseEvent): void {
  const isFromPointer = event.detail > 0;
  if (
    isFromPointer &&
    Math.abs(event.clientX - pressStartX) > MAX_PRESS_DISTANCE
  ) {
    event.stopPropagation();
  }
}

getPageElement('phone').addEventListener('pointerdown', recordPressStart, {
  capture: true,
});
getPageElement('phone').addEventListener('click', suppressClickAfterDrag, {
  capture: true,
});
