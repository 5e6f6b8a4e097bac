import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import {
  RADIUS,
  SPACING,
  TRANSITION_DURATION_MS,
} from '../../constants/layout';
import type { DialogContent } from '../../hooks/useDialog';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';

interface Props {
  content: DialogContent;
  onClose: (isConfirmed: boolean) => void;
}

export function Dialog({ content, onClose }: Props): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common:exit.cancel'),
    isDestructive,
  } = content;
  useOverlay(async () => {
    onClose(false);
    return true;
  });

  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={[styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <Card
        role="alertdialog"
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={() => onClose(false)}
        style={styles.card}
      >
        <ScrollView
          persistentScrollbar
          alwaysBounceVertical={false}
          contentContainerStyle={styles.text}
        >
          <AppText role="heading" variant="header">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
        </ScrollView>
        {confirmLabel === undefined ? (
          <Button label={t('common:ok')} onPress={() => onClose(true)} />
        ) : (
          <ButtonRow>
            <Button
              variant="outlined"
              label={cancelLabel}
              onPress={() => onClose(false)}
            />
            <Button
              variant={isDestructive ? 'destructive' : 'filled'}
              label={confirmLabel}
              onPress={() => onClose(true)}
            />
          </ButtonRow>
        )}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.gutter,
  },
  card: {
    width: '100%',
    maxWidth: 344,
    maxHeight: '95%',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  text: { gap: SPACING.sm },
});
