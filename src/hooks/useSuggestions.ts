import { skipToken } from '@reduxjs/toolkit/query';
import type { LabeledItem } from '../domain/item';
import type { Person } from '../domain/person';
import { useListTitleSuggestionsQuery } from '../store/api/itemsApi';
import { useListPersonSuggestionsQuery } from '../store/api/peopleApi';

export function useTitleSuggestions(typedTitle: string): LabeledItem[] {
  const isBlank = typedTitle.trim() === '';
  const { data: items = [] } = useListTitleSuggestionsQuery(
    isBlank ? skipToken : typedTitle,
  );
  return isBlank ? [] : items;
}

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
