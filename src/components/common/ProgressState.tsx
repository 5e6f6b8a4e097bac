import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../hooks/useFormatter';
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
  return (
    <StateView {...stateProps}>
      <View style={styles.bar}>
        <ProgressBar label={stateProps.title} fraction={fraction} />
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
  bar: { marginBottom: SPACING.gutter },
});
