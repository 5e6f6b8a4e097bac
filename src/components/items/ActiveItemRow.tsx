import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import type { LabeledItem } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { SwipeRow } from '../common/SwipeRow';
import type { SwipeAction } from '../common/SwipeUnderlay';
import { ItemRow } from './ItemRow';

interface Props {
  item: LabeledItem;
  subtitle: string;
  onReturn: (itemIds: string[]) => void;
  onAskBack: (items: LabeledItem[]) => void;
}

function SwipeableItemRow({
  item,
  subtitle,
  onReturn,
  onAskBack,
}: Props): ReactElement {
  const { t } = useFormatter();
  const returnAction: SwipeAction = {
    label: t('items:actions.returned'),
    icon: 'check',
    onTrigger: () => onReturn([item.id]),
  };
  const askAction: SwipeAction = {
    label: t('items:actions.askBack'),
    icon: 'message-circle',
    onTrigger: () => onAskBack([item]),
  };
  const isLent = item.direction === 'lent';
  const actions = isLent ? [returnAction, askAction] : [returnAction];

  return (
    <SwipeRow
      testId={`swipe:${item.id}`}
      startAction={returnAction}
      endAction={isLent ? askAction : undefined}
    >
      <ItemRow item={item} subtitle={subtitle} actions={actions} />
    </SwipeRow>
  );
}

/** Every query returns new objects, so rows are compared by value. */
export const ActiveItemRow = memo(SwipeableItemRow, isEqual);
