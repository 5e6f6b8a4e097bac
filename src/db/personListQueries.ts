import type { CalendarDate } from '../domain/calendarDate';
import type { Person, PersonSummary } from '../domain/person';
import { splitSearchWords } from '../domain/text';
import type { SqlExecutor } from '../types/database';
import { PERSON_COLUMNS } from './personRepository';
import { joinConditions, type SqlFragment } from './statements';

const RECENT_PERSON_COUNT = 8;

function buildNameCondition(searchText: string): SqlFragment {
  return joinConditions(
    splitSearchWords(searchText).map(word => ({
      sql: 'instr(searchName, ?)',
      parameters: [word],
    })),
  );
}

/** People with overdue items come first, then people with active items, each by name. */
export function listPersonSummaries(
  executor: SqlExecutor,
  searchText: string,
  today: CalendarDate,
): Promise<PersonSummary[]> {
  const where = buildNameCondition(searchText);
  return executor.queryRows<PersonSummary>(
    `SELECT ${PERSON_COLUMNS},
       count(*) FILTER (WHERE direction = 'lent') AS lentCount,
       count(*) FILTER (WHERE direction = 'borrowed') AS borrowedCount,
       count(*) FILTER (WHERE dueDate < ?) AS overdueCount
     FROM people LEFT JOIN items ON personId = people.id AND returnedAt IS NULL
     WHERE ${where.sql}
     GROUP BY people.rowid
     ORDER BY overdueCount = 0, lentCount + borrowedCount = 0, searchName, people.rowid`,
    [today, ...where.parameters],
  );
}

/** Lists the matching people who were last added or last given an item. */
export function listRecentPeople(
  executor: SqlExecutor,
  searchText: string,
): Promise<Person[]> {
  const where = buildNameCondition(searchText);
  return executor.queryRows<Person>(
    `SELECT ${PERSON_COLUMNS} FROM people WHERE ${where.sql}
     ORDER BY coalesce(
       (SELECT max(items.createdAt) FROM items WHERE personId = people.id),
       people.createdAt
     ) DESC, searchName
     LIMIT ?`,
    [...where.parameters, RECENT_PERSON_COUNT],
  );
}
