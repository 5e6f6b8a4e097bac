import type { Person } from '../domain/person';
import { useListPersonSuggestionsQuery } from '../store/api/peopleApi';

export function usePersonSuggestions(typedName: string): {
  namesakes: Person[];
  recentPeople: Person[];
} {
  return (
    useListPersonSuggestionsQuery(typedName).data ?? {
      namesakes: [],
      recentPeople: [],
    }
  );
}
