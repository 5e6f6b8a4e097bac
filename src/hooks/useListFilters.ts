import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Direction } from '../domain/item';
import type { ActiveItemFilter, ItemSort } from '../domain/itemList';
import { useGetPersonOverviewQuery } from '../store/api/peopleApi';
import {
  changeListFilter,
  clearListFilter,
  type StateWithListFilters,
} from '../store/listFiltersSlice';
import { useCategories } from './useCategories';

export interface ListFilters {
  /** Omits a person or category that has been deleted since it was selected. */
  filter: ActiveItemFilter;
  personName: string | undefined;
  categoryName: string | undefined;
  sort: ItemSort;
  changeFilter: (changes: Partial<ActiveItemFilter>) => void;
  setSort: (sort: ItemSort) => void;
  /** Keeps the sort order. */
  clearFilters: () => void;
}

export function useListFilters(direction: Direction): ListFilters {
  const dispatch = useDispatch();
  const [sort, setSort] = useState<ItemSort>('dueFirst');
  const { searchText, personId, categoryId } = useSelector(
    (state: StateWithListFilters) => state.listFilters[direction],
  );
  const category = useCategories().find(({ id }) => id === categoryId);
  const personQuery = useGetPersonOverviewQuery(personId ?? skipToken);
  const hasPerson = personId !== null && personQuery.error === undefined;

  return {
    filter: {
      searchText,
      personId: hasPerson ? personId : null,
      categoryId: category?.id ?? null,
    },
    personName: hasPerson ? personQuery.data?.name : undefined,
    categoryName: category?.name,
    sort,
    changeFilter: changes => dispatch(changeListFilter({ direction, changes })),
    setSort,
    clearFilters: () => dispatch(clearListFilter(direction)),
  };
}
