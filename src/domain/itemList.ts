import type { CalendarDate } from './calendarDate';
import type { Direction } from './item';
import type { Money } from './money';

export const ITEM_PAGE_SIZE = 40;

export const ITEM_SORTS = [
  'dueFirst',
  'longestOut',
  'newest',
  'title',
] as const;
export type ItemSort = (typeof ITEM_SORTS)[number];

export interface ActiveItemFilter {
  searchText: string;
  personId: string | null;
  categoryId: string | null;
}

export type ItemListQuery =
  | ({
      list: 'active';
      direction: Direction;
      sort: ItemSort;
    } & ActiveItemFilter)
  | { list: 'history'; direction: Direction; searchText: string }
  /** Active lent items, then active borrowed items, then returned items. */
  | { list: 'person'; personId: string };

/** The figures of one direction's active items. */
export interface DirectionSummary {
  activeCount: number;
  overdueCount: number;
  nextDueDate: CalendarDate | null;
  /** Outstanding amounts, one for each currency. */
  totals: Money[];
  /** Whether the direction has a returned item. */
  hasHistory: boolean;
  /** The active items of both directions, which the free tier limits. */
  usedSlotCount: number;
}
