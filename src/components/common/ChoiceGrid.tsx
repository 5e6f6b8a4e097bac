import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MIN_COLUMN_COUNT = 2;

/** A 'labeled' tile shows its label; an 'icon' tile gives it only to screen readers. */
const LAYOUTS = {
  labeled: { minTileWidth: 84, maxColumnCount: 4 },
  icon: { minTileWidth: 48, maxColumnCount: 7 },
};

interface Props<Value> {
  layout: keyof typeof LAYOUTS;
  choices: { value: Value; label: string; icon: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceGrid<Value extends string | null>({
  layout,
  choices,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { minTileWidth, maxColumnCount } = LAYOUTS[layout];
  const fittingCount = Math.floor(
    (width - 2 * SPACING.gutter) / (minTileWidth * fontScale),
  );
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.min(maxColumnCount, fittingCount),
  );
  // Rounded down to one decimal, so that a full row never exceeds 100% and wraps.
  const cellWidthPercent = Math.floor(1000 / columnCount) / 10;

  return (
    <View role="radiogroup" collapsable={false} style={styles.grid}>
      {choices.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const contentColor = isSelected ? 'onPrimary' : 'text';
        const tileColors = isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border };
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.cell, { width: `${cellWidthPercent}%` }]}
          >
            <View style={[styles.tile, tileColors]}>
              <Icon name={icon} color={contentColor} />
              {layout === 'labeled' && (
                <AppText
                  variant="caption"
                  color={contentColor}
                  isCentered
                  numberOfLines={2}
                >
                  {label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
});
