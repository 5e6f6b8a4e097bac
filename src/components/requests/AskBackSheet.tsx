import type { ReactElement } from 'react';
import type { LabeledItem } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { Sheet } from '../common/Sheet';
import { RequestComposer } from './RequestComposer';

interface Props {
  /** Lent items of one person. The sheet is closed while this is empty. */
  items: LabeledItem[];
  onClose: () => void;
}

export function AskBackSheet({ items, onClose }: Props): ReactElement | null {
  const { t } = useFormatter();
  const [firstItem] = items;
  if (firstItem === undefined) {
    return null;
  }
  const { personName: name, personPhone } = firstItem;
  const title =
    items.length === 1
      ? t('messages:singleTitle', { name })
      : t('messages:combinedTitle', { name, count: items.length });

  return (
    <Sheet title={title} subtitle={t('messages:subtitle')} onClose={onClose}>
      <RequestComposer
        name={name}
        phone={personPhone}
        items={items}
        onDone={onClose}
      />
    </Sheet>
  );
}
