import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Direction } from '../domain/item';
import type { ActiveItemFilter } from '../domain/itemList';

export interface StateWithListFilters {
  listFilters: Record<Direction, ActiveItemFilter>;
}

interface FilterChange {
  direction: Direction;
  changes: Partial<ActiveItemFilter>;
}

const EMPTY_FILTER: ActiveItemFilter = {
  searchText: '',
  personId: null,
  categoryId: null,
};

/** The filters are in the store because the editor and notifications also clear them. */
export const listFiltersSlice = createSlice({
  name: 'listFilters',
  initialState: { lent: EMPTY_FILTER, borrowed: EMPTY_FILTER },
  reducers: {
    changeListFilter(state, { payload }: PayloadAction<FilterChange>) {
      Object.assign(state[payload.direction], payload.changes);
    },
    clearListFilter(state, { payload: direction }: PayloadAction<Direction>) {
      state[direction] = EMPTY_FILTER;
    },
  },
});

export const { changeListFilter, clearListFilter } = listFiltersSlice.actions;
