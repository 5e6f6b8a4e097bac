import { AppError } from '../domain/errors';
import type { Person } from '../domain/person';
import { normalizeSearchText } from '../domain/text';
import type { SqlExecutor } from '../types/database';
import { queryValue, upsertRows } from './statements';

const MODEL_COLUMNS = [
  'id',
  'name',
  'phone',
  'contactId',
  'createdAt',
] as const;

export const PERSON_COLUMNS = MODEL_COLUMNS.map(
  column => `people.${column}`,
).join(', ');

function listPeopleBy(
  executor: SqlExecutor,
  column: 'id' | 'contactId' | 'searchName',
  value: string,
): Promise<Person[]> {
  return executor.queryRows<Person>(
    `SELECT ${PERSON_COLUMNS} FROM people WHERE ${column} = ? ORDER BY createdAt, rowid`,
    [value],
  );
}

export async function findPerson(
  executor: SqlExecutor,
  personId: string,
): Promise<Person | null> {
  const [person] = await listPeopleBy(executor, 'id', personId);
  return person ?? null;
}

export async function getPerson(
  executor: SqlExecutor,
  personId: string,
): Promise<Person> {
  const person = await findPerson(executor, personId);
  if (person === null) {
    throw new AppError('personNotFound', `no person has id ${personId}`);
  }
  return person;
}

export async function findPersonByContactId(
  executor: SqlExecutor,
  contactId: string,
): Promise<Person | null> {
  const [person] = await listPeopleBy(executor, 'contactId', contactId);
  return person ?? null;
}

/** Lists the people whose normalized name equals that of `name`, oldest first. */
export function listPeopleByName(
  executor: SqlExecutor,
  name: string,
): Promise<Person[]> {
  return listPeopleBy(executor, 'searchName', normalizeSearchText(name));
}

export function listAllPeople(executor: SqlExecutor): Promise<Person[]> {
  return executor.queryRows<Person>(
    `SELECT ${PERSON_COLUMNS} FROM people ORDER BY rowid`,
  );
}

export async function getSearchNamesById(
  executor: SqlExecutor,
  personIds: string[],
): Promise<Map<string, string>> {
  const rows = await executor.queryRows<{ id: string; searchName: string }>(
    'SELECT id, searchName FROM people WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(personIds)],
  );
  return new Map(rows.map(({ id, searchName }) => [id, searchName]));
}

export async function hasAnyPerson(executor: SqlExecutor): Promise<boolean> {
  return (
    (await queryValue(executor, 'SELECT EXISTS (SELECT 1 FROM people)')) === 1
  );
}

export function upsertPeople(
  executor: SqlExecutor,
  people: Person[],
): Promise<void> {
  return upsertRows(
    executor,
    'people',
    [...MODEL_COLUMNS, 'searchName'],
    people.map(person => ({
      ...person,
      searchName: normalizeSearchText(person.name),
    })),
  );
}

export function deletePersonRow(
  executor: SqlExecutor,
  personId: string,
): Promise<void> {
  return executor.runStatement('DELETE FROM people WHERE id = ?', [personId]);
}
