import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../icons/Icon';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { StateView } from './StateView';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export function ProgressState({
  fraction,
  onCancel,
  ...stateProps
}: Props): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  return (
    <StateView {...stateProps}>
      <View style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <View style={styles.bar}>
          <ProgressBar label={stateProps.title} fraction={fraction} />
        </View>
      </View>
      <Button
        variant="outlined"
        label={t('common:exit.cancel')}
        onPress={onCancel}
      />
    </StateView>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.gutter,
  },
  bar: { flex: 1 },
});
