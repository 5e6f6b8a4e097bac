import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  badge?: ReactNode;
  onPress: () => void;
}

export function ActionTile({
  icon,
  label,
  badge,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.target}>
      <Card style={styles.card}>
        <AppText variant="caption" isCentered>
          {label}
        </AppText>
        <View style={styles.icons}>
          <Icon name={icon} color="primary" />
          {badge}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  // Reversed, so that a screen reader announces the label before the badge.
  card: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
  },
  icons: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
