import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { isItemActive, type Item, type PartialReturn } from '../../domain/item';
import {
  findClosingEntry,
  getOriginalValue,
  sumPartialReturns,
} from '../../domain/outstanding';
import { useDialog } from '../../hooks/useDialog';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { NumericText } from '../common/NumericText';
import { ProgressBar } from '../common/ProgressBar';
import { SpreadRow } from '../common/SpreadRow';

interface Props {
  item: Item;
  onRemoveEntry: (entry: PartialReturn) => void;
}

/** The amount or quantity of an item that has one, with its partial returns. */
export function OutstandingCard({
  item,
  onRemoveEntry,
}: Props): ReactElement | null {
  const { t, formatDate, formatValue } = useFormatter();
  const showDialog = useDialog();
  const originalValue = getOriginalValue(item);
  if (originalValue === null) {
    return null;
  }
  const isActive = isItemActive(item);
  const returnedValue = sumPartialReturns(item.partialReturns);
  const isPartlyReturned = isActive && returnedValue > 0;
  // Once the remainder is back as a whole, removing an entry would change no figure.
  const canRemoveEntries = isActive || findClosingEntry(item) !== undefined;

  // Without the dialog, a double tap would also remove the entry that moves up.
  async function confirmAndRemove(entry: PartialReturn): Promise<void> {
    const isConfirmed = await showDialog({
      title: t('items:part.removeTitle'),
      message: t('items:part.removeMessage', {
        value: formatValue(item, entry.value),
      }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onRemoveEntry(entry);
    }
  }

  function renderEntry(entry: PartialReturn): ReactElement {
    const value = formatValue(item, entry.value);
    const date = formatDate(entry.date);
    return (
      <ListRow
        key={entry.id}
        icon="check"
        label={t('items:part.entry', { value })}
        value={date}
        trailing={
          canRemoveEntries && (
            <IconButton
              icon="x"
              color="secondaryText"
              label={t('items:part.removeEntry', { value, date })}
              onPress={() => confirmAndRemove(entry)}
            />
          )
        }
      />
    );
  }

  return (
    <ListGroup>
      <View style={styles.figure}>
        <AppText variant="label" color="secondaryText">
          {isActive ? t('items:part.outstanding') : t('items:part.total')}
        </AppText>
        <SpreadRow>
          <NumericText variant="figure">
            {formatValue(
              item,
              isActive ? originalValue - returnedValue : originalValue,
            )}
          </NumericText>
          {isPartlyReturned && (
            <NumericText variant="secondary" color="secondaryText">
              {t('items:part.ofTotal', {
                total: formatValue(item, originalValue),
              })}
            </NumericText>
          )}
        </SpreadRow>
        {isPartlyReturned && (
          <ProgressBar
            label={t('items:part.progress')}
            fraction={returnedValue / originalValue}
          />
        )}
      </View>
      {item.partialReturns.map(renderEntry)}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  figure: {
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.gutter,
  },
});
