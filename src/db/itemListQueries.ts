import type { LabeledItem } from '../domain/item';
import {
  ITEM_PAGE_SIZE,
  type ItemListQuery,
  type ItemSort,
} from '../domain/itemList';
import { normalizeSearchText, splitSearchWords } from '../domain/text';
import type { SqlExecutor } from '../types/database';
import { decodeItemRow, SELECT_LABELED_ITEMS, type ItemRow } from './itemRow';
import { joinConditions, type SqlFragment } from './statements';

const TITLE_SUGGESTION_COUNT = 3;

// Each order ends with `rowid`, as every index does, so that pages never overlap.
const ACTIVE_ORDERS: Record<ItemSort, string> = {
  dueFirst: 'dueDate NULLS LAST, loanDate, createdAt, rowid',
  longestOut: 'loanDate, createdAt, rowid',
  newest: 'loanDate DESC, createdAt DESC, rowid DESC',
  title: 'searchTitle, rowid',
};
const HISTORY_ORDER = 'returnedAt DESC, rowid DESC';
// `direction DESC` puts 'lent' before 'borrowed'.
const PERSON_ORDER = `returnedAt DESC NULLS FIRST, direction DESC, ${ACTIVE_ORDERS.dueFirst}`;

function buildSearchConditions(searchText: string): SqlFragment[] {
  return splitSearchWords(searchText).map(word => ({
    sql: 'instr(searchTitle, ?) OR instr(searchPersonName, ?) OR instr(searchNote, ?)',
    parameters: [word, word, word],
  }));
}

function buildFilterConditions(
  column: 'personId' | 'categoryId',
  id: string | null,
): SqlFragment[] {
  return id === null ? [] : [{ sql: `${column} = ?`, parameters: [id] }];
}

function buildListClauses(query: ItemListQuery): {
  conditions: SqlFragment[];
  order: string;
} {
  switch (query.list) {
    case 'active':
      return {
        conditions: [
          {
            // Without likely(), a person filter would scan the index of the sort order.
            sql: 'likely(direction = ?) AND returnedAt IS NULL',
            parameters: [query.direction],
          },
          ...buildFilterConditions('personId', query.personId),
          ...buildFilterConditions('categoryId', query.categoryId),
          ...buildSearchConditions(query.searchText),
        ],
        order: ACTIVE_ORDERS[query.sort],
      };
    case 'history':
      return {
        conditions: [
          {
            sql: 'direction = ? AND returnedAt IS NOT NULL',
            parameters: [query.direction],
          },
          ...buildSearchConditions(query.searchText),
        ],
        order: HISTORY_ORDER,
      };
    case 'person':
      return {
        conditions: buildFilterConditions('personId', query.personId),
        order: PERSON_ORDER,
      };
  }
}

export async function listItemPage(
  executor: SqlExecutor,
  query: ItemListQuery,
  pageIndex: number,
): Promise<LabeledItem[]> {
  const { conditions, order } = buildListClauses(query);
  const where = joinConditions(conditions);
  // Where no index gives `order`, the subquery sorts row ids and not whole rows.
  const rows = await executor.queryRows<ItemRow<LabeledItem>>(
    `${SELECT_LABELED_ITEMS} WHERE rowid IN (
       SELECT rowid FROM items WHERE ${where.sql} ORDER BY ${order} LIMIT ? OFFSET ?
     ) ORDER BY ${order}`,
    [...where.parameters, ITEM_PAGE_SIZE, pageIndex * ITEM_PAGE_SIZE],
  );
  return rows.map(decodeItemRow);
}

/** Lists the newest item of each recently used title with a word that starts with `typedTitle`. */
export async function listTitleSuggestions(
  executor: SqlExecutor,
  typedTitle: string,
): Promise<LabeledItem[]> {
  // With max(), SQLite takes the ungrouped `rowid` from the row that has the maximum.
  const rows = await executor.queryRows<ItemRow<LabeledItem>>(
    `WITH newestPerTitle AS (
       SELECT rowid AS itemRowId, max(createdAt) AS lastUsedAt FROM items
       WHERE instr(' ' || searchTitle, ?)
       GROUP BY searchTitle ORDER BY lastUsedAt DESC LIMIT ?
     )
     ${SELECT_LABELED_ITEMS}
     WHERE rowid IN (SELECT itemRowId FROM newestPerTitle) ORDER BY createdAt DESC`,
    [` ${normalizeSearchText(typedTitle)}`, TITLE_SUGGESTION_COUNT],
  );
  return rows.map(decodeItemRow);
}
