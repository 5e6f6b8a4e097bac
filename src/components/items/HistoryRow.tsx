import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { LabeledItem } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { IconButton } from '../common/IconButton';
import { ItemRow } from './ItemRow';

interface Props {
  item: LabeledItem;
  onReopen: (item: LabeledItem) => void;
}

function ReopenableItemRow({ item, onReopen }: Props): ReactElement {
  const { t } = useFormatter();
  return (
    <ItemRow item={item} subtitle={item.personName}>
      <View style={styles.undo}>
        <IconButton
          icon="undo-2"
          color="primary"
          label={t('items:history.undoLabel', { title: item.title })}
          onPress={() => onReopen(item)}
        />
      </View>
    </ItemRow>
  );
}

export const HistoryRow = memo(ReopenableItemRow, isEqual);

const styles = StyleSheet.create({
  undo: { marginStart: -SPACING.sm, marginEnd: SPACING.xs },
});
