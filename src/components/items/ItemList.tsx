import type { ReactElement, ReactNode } from 'react';
import type { LabeledItem } from '../../domain/item';
import type { ItemListResult } from '../../hooks/useItemList';
import { CardList } from '../common/CardList';
import { NoResults } from '../common/NoResults';
import { QueryContent } from '../common/QueryContent';

interface Props {
  list: ItemListResult;
  renderRow: (item: LabeledItem) => ReactElement;
  /** An unfiltered list is empty only until its query catches up with a write. */
  isFiltered: boolean;
  onClearFilters: () => void;
  /** The header, which scrolls with the rows. */
  children: ReactNode;
}

/** A paged, searchable list of items. */
export function ItemList({
  list,
  renderRow,
  isFiltered,
  onClearFilters,
  children,
}: Props): ReactElement {
  return (
    <QueryContent query={list}>
      {items => (
        <CardList
          data={items}
          renderItem={({ item }) => renderRow(item)}
          onEndReached={list.loadNextPage}
          ListHeaderComponent={<>{children}</>}
          ListEmptyComponent={
            isFiltered ? <NoResults onClear={onClearFilters} /> : null
          }
        />
      )}
    </QueryContent>
  );
}
