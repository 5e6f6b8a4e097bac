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

const INITIAL_STATE = { lent: EMPTY_FILTER, borrowed: EMPTY_FILTER };

/** The filters are in the store because other screens and notifications also clear them. */
export const listFiltersSlice = createSlice({
  name: 'listFilters',
  initialState: INITIAL_STATE,
  reducers: {
    changeListFilter(state, { payload }: PayloadAction<FilterChange>) {
      Object.assign(state[payload.direction], payload.changes);
    },
    clearListFilter(state, { payload: direction }: PayloadAction<Direction>) {
      state[direction] = EMPTY_FILTER;
    },
    clearAllListFilters: () => INITIAL_STATE,
  },
});

export const { changeListFilter, clearListFilter, clearAllListFilters } =
  listFiltersSlice.actions;
