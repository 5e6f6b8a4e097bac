import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { TONES } from '../../constants/tones';
import { useTheme } from '../../hooks/useTheme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: 'primary' | 'error';
}

export function ProgressBar({
  label,
  fraction,
  tone = 'primary',
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[fill] }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[content] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.round },
});
