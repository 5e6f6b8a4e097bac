import { countRecords } from '../db/backupQueries';
import { listCategories } from '../db/categoryRepository';
import { listItemPage, listTitleSuggestions } from '../db/itemListQueries';
import { getItem, listActiveItemsOfPerson } from '../db/itemRepository';
import { getDirectionSummary } from '../db/itemSummaryQueries';
import { listPersonSummaries, listRecentPeople } from '../db/personListQueries';
import { listPeopleByName } from '../db/personRepository';
import { getSettings } from '../db/settingsRepository';
import type { CalendarDate } from '../domain/calendarDate';
import type { Direction } from '../domain/item';
import type { ItemListQuery } from '../domain/itemList';
import type { SqlExecutor } from '../types/database';
import type { Service } from '../types/dependencies';

/** Turns a repository query into a service. */
function createReadService<Result, Input = void>(
  runQuery: (executor: SqlExecutor, input: Input) => Promise<Result>,
): Service<Input, Result> {
  return ({ database }, input) =>
    database.runRead(executor => runQuery(executor, input));
}

export const readSettings = createReadService(getSettings);
export const readCategories = createReadService(listCategories);
export const readRecordCounts = createReadService(countRecords);
export const readItem = createReadService(getItem);
export const readActiveItemsOfPerson = createReadService(
  listActiveItemsOfPerson,
);
export const readTitleSuggestions = createReadService(listTitleSuggestions);

export const readItemPage = createReadService(
  (executor, input: { query: ItemListQuery; pageIndex: number }) =>
    listItemPage(executor, input.query, input.pageIndex),
);

export const readDirectionSummary = createReadService(
  (executor, input: { direction: Direction; today: CalendarDate }) =>
    getDirectionSummary(executor, input.direction, input.today),
);

export const readPersonSummaries = createReadService(
  (executor, input: { searchText: string; today: CalendarDate }) =>
    listPersonSummaries(executor, input.searchText, input.today),
);

/** `namesakes[0]` is the person whom `typedName` alone identifies. */
export const readPersonSuggestions = createReadService(
  async (executor, typedName: string) => ({
    namesakes: await listPeopleByName(executor, typedName),
    recentPeople: await listRecentPeople(executor, typedName),
  }),
);
