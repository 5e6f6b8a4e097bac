import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import {
  MIN_HEIGHT,
  RADIUS,
  SPACING,
  TRANSITION_DURATION_MS,
} from '../../constants/layout';
import { useBottomSpacing } from '../../hooks/useBottomSpacing';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { ToastMessage } from '../../hooks/useToast';
import { Icon } from '../icons/Icon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface Props {
  message: ToastMessage;
  onClose: () => void;
}

export function Toast({ message, onClose }: Props): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { tabBarClearance } = useBottomSpacing();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      onClose,
      message.isError || message.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [message, onClose]);

  function handleUndo(): void {
    onClose();
    message.onUndo?.();
  }

  return (
    <KeyboardStickyView
      style={[
        styles.position,
        !message.onUndo && styles.passThrough,
        { bottom: tabBarClearance },
      ]}
    >
      <Animated.View
        role="status"
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={[styles.toast, { backgroundColor: colors.toast }]}
      >
        <Icon
          name={message.isError ? 'circle-alert' : 'check'}
          color="onToast"
          size={20}
        />
        <AppText color="onToast" style={styles.text}>
          {message.text}
        </AppText>
        {message.onUndo && (
          <Touchable onPress={handleUndo} style={styles.undo}>
            <AppText variant="strong" color="onToast">
              {t('common:undo')}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    start: SPACING.gutter,
    end: SPACING.gutter,
  },
  passThrough: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADIUS.tile,
  },
  text: { flex: 1, paddingVertical: 13 },
  undo: {
    minWidth: MIN_HEIGHT.touchTarget,
    minHeight: MIN_HEIGHT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
