import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { TONES, type Tone } from '../../constants/tones';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from './AppText';

export interface SwipeAction {
  label: string;
  icon: IconName;
  onTrigger: () => void;
}

interface Props {
  startAction: SwipeAction;
  endAction?: SwipeAction;
  labelWidth: number;
}

export function SwipeUnderlay({
  startAction,
  endAction,
  labelWidth,
}: Props): ReactElement {
  const { colors } = useTheme();

  function renderHalf(
    { icon, label }: SwipeAction,
    tone: Tone,
    style: ViewStyle,
  ): ReactElement {
    const { fill, content } = TONES[tone];
    return (
      <View style={[style, { backgroundColor: colors[fill] }]}>
        <View style={[styles.label, { width: labelWidth }]}>
          <Icon name={icon} color={content} />
          <AppText variant="label" color={content} isCentered>
            {label}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.underlay}>
      {renderHalf(startAction, 'solidPrimary', styles.startHalf)}
      {endAction && renderHalf(endAction, 'primary', styles.endHalf)}
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  startHalf: { flex: 1, alignItems: 'flex-start' },
  endHalf: { flex: 1, alignItems: 'flex-end' },
  label: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
