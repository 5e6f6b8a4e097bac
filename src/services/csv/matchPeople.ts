import { v4 as generateUuid } from 'uuid';
import type { Instant } from '../../domain/calendarDate';
import { addToGroup } from '../../domain/collections';
import type { ParsedFile, ParsedRow } from '../../domain/csv/importModel';
import type { Person } from '../../domain/person';
import { normalizeSearchText } from '../../domain/text';
import type { Task } from '../../types/task';
import { forEachValue } from '../batches';
import { splitTask } from '../progress';

export interface PersonMatch {
  /** Has the row's phone when the stored person has none. */
  person: Person;
  /** The `getPersonKey` of the person as stored; null for a new person. */
  storedKey: string | null;
}

/** A file cannot tell apart two people with the same key. */
export function getPersonKey(name: string, phone: string | null): string {
  return `${normalizeSearchText(name)}\0${phone ?? ''}`;
}

/**
 * Finds each row's person by name and phone, else by name where one side has no
 * phone, else adds one. A row is absent from the result when it has no phone and
 * several people could be meant.
 */
export async function matchPeople(
  { validRows, isOwnExport }: ParsedFile,
  storedPeople: Person[],
  now: Instant,
  task: Task,
): Promise<Map<ParsedRow, PersonMatch>> {
  const [groupingTask, matchingTask] = splitTask(task);
  const rowsByKey = new Map<string, ParsedRow[]>();
  const firstRows: ParsedRow[] = [];
  await forEachValue(validRows, groupingTask, row => {
    const key = getPersonKey(row.personName, row.phone);
    if (!rowsByKey.has(key)) {
      firstRows.push(row);
    }
    addToGroup(rowsByKey, key, row);
  });

  const matchesByKey = new Map<string, PersonMatch[]>();
  // An export repeats the phone on every row, so there a person whom the file
  // lists is never a candidate for a row with another phone or none.
  const candidatesByName = new Map<string, PersonMatch[]>();
  for (const person of storedPeople) {
    const storedKey = getPersonKey(person.name, person.phone);
    const match = { person, storedKey };
    addToGroup(matchesByKey, storedKey, match);
    if (!isOwnExport || !rowsByKey.has(storedKey)) {
      addToGroup(candidatesByName, normalizeSearchText(person.name), match);
    }
  }

  function addPerson({ personName: name, phone }: ParsedRow): PersonMatch {
    const person = {
      id: generateUuid(),
      name,
      phone,
      contactId: null,
      createdAt: now,
    };
    const match = { person, storedKey: null };
    if (!isOwnExport) {
      addToGroup(candidatesByName, normalizeSearchText(name), match);
    }
    return match;
  }

  function matchByName(row: ParsedRow): PersonMatch | null {
    const [candidate, otherCandidate] =
      candidatesByName.get(normalizeSearchText(row.personName)) ?? [];
    const isUnique = otherCandidate === undefined;
    if (candidate !== undefined && row.phone === null) {
      return isUnique ? candidate : null;
    }
    if (isUnique && candidate?.person.phone === null) {
      candidate.person = { ...candidate.person, phone: row.phone };
      return candidate;
    }
    return addPerson(row);
  }

  // Rows with a phone go first, so that the others see every person of their name.
  firstRows.sort(
    (first, second) =>
      Number(first.phone === null) - Number(second.phone === null),
  );
  const matchByRow = new Map<ParsedRow, PersonMatch>();
  await forEachValue(firstRows, matchingTask, firstRow => {
    const key = getPersonKey(firstRow.personName, firstRow.phone);
    const match = matchesByKey.get(key)?.[0] ?? matchByName(firstRow);
    if (match !== null) {
      rowsByKey.get(key)?.forEach(row => matchByRow.set(row, match));
    }
  });
  return matchByRow;
}
