import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import type { IconName } from '../icons/Icon';
import { ProBadge } from '../pro/ProBadge';

interface Props {
  icon: IconName;
  label: string;
  needsPro?: boolean;
  onPress: () => void;
}

export function ActionTile({
  icon,
  label,
  needsPro = false,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable onPress={() => onPress()}>
      <Card style={styles.card}>
        <IconTile icon={icon} />
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {needsPro && <ProBadge />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 10,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
