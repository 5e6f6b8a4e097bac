import { useState } from 'react';
import type { ItemSort } from '../domain/itemList';
import type { Person } from '../domain/person';

export interface ListFilters {
  searchText: string;
  person: Person | null;
  categoryId: string | null;
  sort: ItemSort;
  setSearchText: (searchText: string) => void;
  setPerson: (person: Person | null) => void;
  setCategoryId: (categoryId: string | null) => void;
  setSort: (sort: ItemSort) => void;
  /** Keeps the sort order. */
  clearFilters: () => void;
}

export function useListFilters(): ListFilters {
  const [searchText, setSearchText] = useState('');
  const [person, setPerson] = useState<Person | null>(null);
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [sort, setSort] = useState<ItemSort>('dueFirst');

  function clearFilters(): void {
    setSearchText('');
    setPerson(null);
    setCategoryId(null);
  }

  return {
    searchText,
    person,
    categoryId,
    sort,
    setSearchText,
    setPerson,
    setCategoryId,
    setSort,
    clearFilters,
  };
}
