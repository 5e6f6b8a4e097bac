import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import { isItemActive, type Item } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import type { ItemActions } from '../../hooks/useItemActions';
import { useProAction } from '../../hooks/useProAction';
import { ActionTile } from '../common/ActionTile';
import { EqualColumns } from '../common/EqualColumns';
import { Sheet } from '../common/Sheet';
import { ProBadge } from '../pro/ProBadge';
import { MoreTimeOptions } from './MoreTimeOptions';
import { PartialReturnForm } from './PartialReturnForm';

interface Props {
  item: Item;
  actions: ItemActions;
}

export function ItemActionTiles({ item, actions }: Props): ReactElement {
  const { t, formatFigure } = useFormatter();
  const navigation = useNavigation();
  const openImagePreview = useProAction('imageExport', () =>
    navigation.navigate('ShareItem', { itemId: item.id }),
  );
  const [openSheet, setOpenSheet] = useState<
    'moreTime' | 'partReturned' | null
  >(null);
  const isActive = isItemActive(item);
  const figure = formatFigure(item);
  const moreTimeLabel =
    item.dueDate === null
      ? t('items:actions.setDueDate')
      : t('items:actions.moreTime');

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function selectDueDate(dueDate: CalendarDate): void {
    closeSheet();
    actions.moveDueDate(dueDate);
  }

  return (
    <>
      <EqualColumns>
        {isActive && figure !== null && (
          <ActionTile
            icon={item.currency === null ? 'package' : 'coins'}
            label={t('items:actions.partReturned')}
            onPress={() => setOpenSheet('partReturned')}
          />
        )}
        {isActive && (
          <ActionTile
            icon="calendar-plus"
            label={moreTimeLabel}
            onPress={() => setOpenSheet('moreTime')}
          />
        )}
        <ActionTile
          badge={<ProBadge />}
          icon="share-2"
          label={t('items:actions.shareImage')}
          onPress={openImagePreview}
        />
      </EqualColumns>
      {openSheet === 'moreTime' && (
        <Sheet title={moreTimeLabel} onClose={closeSheet}>
          <MoreTimeOptions item={item} onSelect={selectDueDate} />
        </Sheet>
      )}
      {openSheet === 'partReturned' && (
        <Sheet
          title={t('items:actions.partReturned')}
          subtitle={t('items:part.subtitle', { figure })}
          onClose={closeSheet}
        >
          <PartialReturnForm
            item={item}
            onSubmit={entry => actions.addEntry(entry, closeSheet)}
          />
        </Sheet>
      )}
    </>
  );
}
