import { screen } from '@testing-library/react-native';
import { StyleSheet, TextInput } from 'react-native';

export type AccessibleName = string | RegExp;

type Element = ReturnType<typeof screen.getByRole>;

export const ITEM_ROW_LABEL = /, (Lent to|Borrowed from) /;

/** The list recycles its cells, so their order in the tree is not the visible one. */
function getCellOffset(element: Element | null): number {
  if (element === null) {
    return 0;
  }
  return (
    StyleSheet.flatten(element.props.style)?.top ??
    getCellOffset(element.parent)
  );
}

/** Returns the accessibility label of each item row on the screen, from the top. */
export function listRowLabels(): string[] {
  return screen
    .queryAllByLabelText(ITEM_ROW_LABEL)
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map(row => row.props.accessibilityLabel);
}

export function listRowTitles(): string[] {
  return listRowLabels().map(label =>
    label.slice(0, label.search(ITEM_ROW_LABEL)),
  );
}

export function getHeading(name: AccessibleName): Element {
  return screen.getByRole('heading', { name });
}

export function getButton(name: AccessibleName): Element {
  return screen.getByRole('button', { name });
}

/** Returns the label of the input on which the app last called `focus`. */
export function getFocusedInputLabel(): string | undefined {
  const { contexts } = jest.mocked(TextInput.prototype.focus).mock;
  return (contexts.at(-1) as TextInput | undefined)?.props['aria-label'];
}
