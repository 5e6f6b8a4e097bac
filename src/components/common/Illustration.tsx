import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const { direction } = useTheme();
  return (
    <View style={[styles.row, direction === 'rtl' && styles.unmirrored]}>
      {sideIcons && (
        <View style={styles.firstSide}>
          <IconTile icon={sideIcons[0]} tone="accent" size="large" />
        </View>
      )}
      <View style={styles.center}>
        <IconTile icon={icon} tone={tone} size="huge" />
      </View>
      {sideIcons && (
        <View style={styles.secondSide}>
          <IconTile icon={sideIcons[1]} size="large" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  unmirrored: { flexDirection: 'row-reverse' },
  center: { zIndex: 1, marginHorizontal: -6 },
  firstSide: { transform: [{ rotate: '-12deg' }] },
  secondSide: { transform: [{ rotate: '12deg' }] },
});
