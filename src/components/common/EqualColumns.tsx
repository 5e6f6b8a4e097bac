import { Children, type ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { SPACING } from '../../constants/layout';
import { MAX_FONT_SCALE } from '../../constants/typography';

/** Three columns of this width fit a 320-point screen. */
const MIN_COLUMN_WIDTH = 86;

/** Gives its children equal widths, in fewer columns as the text size grows. */
export function EqualColumns({
  children,
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View style={[styles.row, style]} {...viewProps}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1 },
});
