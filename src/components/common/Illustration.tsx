import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Tone } from '../../constants/tones';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../icons/Icon';
import { IconTile } from './IconTile';

interface Props {
  icon: IconName;
  sideIcons?: readonly [IconName, IconName];
  tone?: Tone;
}

export function Illustration({
  icon,
  sideIcons,
  tone = 'solidPrimary',
}: Props): ReactElement {
  const { colors, direction } = useTheme();
  const mainTile = <IconTile icon={icon} tone={tone} size="huge" />;

  if (sideIcons === undefined) {
    return (
      <View style={[styles.frame, { backgroundColor: colors.surface }]}>
        {mainTile}
      </View>
    );
  }
  return (
    <View style={[styles.row, direction === 'rtl' && styles.unmirrored]}>
      <View style={styles.firstSide}>
        <IconTile icon={sideIcons[0]} tone="accent" size="large" />
      </View>
      <View style={styles.center}>{mainTile}</View>
      <View style={styles.secondSide}>
        <IconTile icon={sideIcons[1]} size="large" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', padding: SPACING.sm, borderRadius: 34 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  unmirrored: { flexDirection: 'row-reverse' },
  center: { zIndex: 1, marginHorizontal: -6 },
  firstSide: { transform: [{ rotate: '-12deg' }] },
  secondSide: { transform: [{ rotate: '12deg' }] },
});
