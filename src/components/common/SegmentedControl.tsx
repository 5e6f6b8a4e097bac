import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  // Equal widths would break the longer label of a large text size.
  const flexBasis = useHasLargeText() ? 'auto' : 0;
  return (
    <View
      role="radiogroup"
      collapsable={false}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, { flexBasis }]}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.selectedSegment },
              ]}
            >
              <AppText
                variant="strong"
                color={isSelected ? 'primary' : 'secondaryText'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.round },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_HEIGHT.touchTarget,
    padding: SPACING.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 7,
    borderRadius: RADIUS.round,
  },
});
