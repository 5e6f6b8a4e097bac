import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SPACING, TRANSITION_DURATION_MS } from '../../constants/layout';
import { isItemOverdue, type LabeledItem } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { describeItemRow } from '../../i18n/itemRowText';
import { Card } from '../common/Card';
import type { SwipeAction } from '../common/SwipeUnderlay';
import { Touchable } from '../common/Touchable';
import { ItemRowText } from './ItemRowText';
import { ItemThumbnail } from './ItemThumbnail';

interface Props {
  item: LabeledItem;
  subtitle: string;
  /** Offered to screen readers in place of the swipes. */
  actions?: SwipeAction[];
  /** A control beside the row's own press target. */
  children?: ReactNode;
}

export function ItemRow({
  item,
  subtitle,
  actions = [],
  children,
}: Props): ReactElement {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const isOverdue = isItemOverdue(item, formatter.today);

  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)}>
      <Card variant={isOverdue ? 'overdue' : 'surface'} style={styles.card}>
        <Touchable
          aria-label={describeItemRow(formatter, item)}
          accessibilityActions={actions.map(({ label }) => ({
            name: label,
            label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions
              .find(({ label }) => label === nativeEvent.actionName)
              ?.onTrigger()
          }
          onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
          style={styles.target}
        >
          <ItemThumbnail
            item={item}
            tone={isOverdue ? 'errorOnSurface' : 'primary'}
          />
          <ItemRowText item={item} subtitle={subtitle} maxTitleLines={2} />
        </Touchable>
        {children}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
});
