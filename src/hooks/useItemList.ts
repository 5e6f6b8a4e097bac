import { useMemo } from 'react';
import type { LabeledItem } from '../domain/item';
import type { ItemListQuery } from '../domain/itemList';
import { useListItemsInfiniteQuery } from '../store/api/itemsApi';

export interface ItemListResult {
  /** The loaded pages. It holds the previous query's items until the new ones arrive. */
  data: LabeledItem[] | undefined;
  error: unknown;
  hasNextPage: boolean;
  loadNextPage(): void;
}

export function useItemList(query: ItemListQuery): ItemListResult {
  const { data, error, hasNextPage, fetchNextPage } =
    useListItemsInfiniteQuery(query);
  const items = useMemo(() => data?.pages.flat(), [data]);

  function loadNextPage(): void {
    if (hasNextPage) {
      fetchNextPage();
    }
  }

  return { data: items, error, hasNextPage, loadNextPage };
}
