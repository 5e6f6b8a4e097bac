import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Item, LabeledItem } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ItemRowText } from '../items/ItemRowText';
import { ItemThumbnail } from '../items/ItemThumbnail';

interface Props {
  title: string;
  items: LabeledItem[];
  onPhotoLoadEnd: (item: Item) => void;
}

export function SharedItemGroup({
  title,
  items,
  onPhotoLoadEnd,
}: Props): ReactElement | null {
  const { formatCategoryName } = useFormatter();
  if (items.length === 0) {
    return null;
  }
  return (
    <View style={styles.group}>
      <AppText variant="label" color="onSummaryCard">
        {title}
      </AppText>
      <ListGroup>
        {items.map(item => (
          <View key={item.id} style={styles.row}>
            <ItemThumbnail
              item={item}
              onPhotoLoadEnd={() => onPhotoLoadEnd(item)}
            />
            <ItemRowText
              item={item}
              subtitle={formatCategoryName(item.categoryId, item.categoryName)}
            />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
