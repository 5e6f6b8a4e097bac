import type { ReactElement } from 'react';
import type { LabeledItem } from '../../domain/item';
import { useItemActions } from '../../hooks/useItemActions';
import { ScrollContent } from '../common/ScrollContent';
import { ItemActionBar } from './ItemActionBar';
import { ItemActionTiles } from './ItemActionTiles';
import { ItemFacts } from './ItemFacts';
import { ItemHeading } from './ItemHeading';
import { OutstandingCard } from './OutstandingCard';
import { TimelineCard } from './TimelineCard';

interface Props {
  item: LabeledItem;
}

export function ItemDetails({ item }: Props): ReactElement {
  const actions = useItemActions(item);
  return (
    <>
      <ScrollContent>
        <ItemHeading item={item} />
        <ItemActionTiles item={item} actions={actions} />
        <OutstandingCard item={item} onRemoveEntry={actions.removeEntry} />
        <TimelineCard item={item} />
        <ItemFacts item={item} onChangeReturnDate={actions.moveReturnDate} />
      </ScrollContent>
      <ItemActionBar item={item} />
    </>
  );
}
