import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { TONES } from '../../constants/tones';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  icon?: IconName;
  tone?: 'primary' | 'accent' | 'error';
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  icon = 'info',
  tone = 'primary',
  action,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View
      aria-live="polite"
      collapsable={false}
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={content} size={20} />
      <AppText variant="secondary" color={content} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText
            variant="label"
            color={content}
            isCentered
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADIUS.tile,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: MIN_HEIGHT.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
