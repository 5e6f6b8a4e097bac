import type { Direction } from '../domain/item';
import type { PersonSummary } from '../domain/person';
import { useListPeopleQuery } from '../store/api/peopleApi';
import { useFormatter } from './useFormatter';

/** Returns the matching people who have an active item in `direction`. */
export function usePeopleWithItems(
  direction: Direction,
  searchText: string,
): PersonSummary[] {
  const { today } = useFormatter();
  const { data: people = [] } = useListPeopleQuery({ searchText, today });
  return people.filter(person => person[`${direction}Count`] > 0);
}
