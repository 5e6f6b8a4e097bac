import { skipToken } from '@reduxjs/toolkit/query';
import type { LabeledItem } from '../domain/item';
import { useListTitleSuggestionsQuery } from '../store/api/itemsApi';

export function useTitleSuggestions(typedTitle: string): LabeledItem[] {
  const isBlank = typedTitle.trim() === '';
  const { data: items = [] } = useListTitleSuggestionsQuery(
    isBlank ? skipToken : typedTitle,
  );
  return isBlank ? [] : items;
}
