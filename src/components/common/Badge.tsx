import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { TONES, type Tone } from '../../constants/tones';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface Props {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'primary' }: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <AppText variant="caption" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
  },
});
