import type { Direction } from '../item';
import { normalizeSearchText } from '../text';
import type { CsvField } from './csvFormat';

/** The words that an import recognizes, each in the form that `toKeyword` returns. */
export interface Vocabulary {
  /** In order of preference. */
  headersByField: Map<CsvField, string[]>;
  /** Headers of a person column that imply borrowed items. */
  lenderHeaders: string[];
  directionByWord: Map<string, Direction>;
  returnedWords: string[];
  activeWords: string[];
  /** January is 1. */
  monthByName: Map<string, number>;
}

/** Makes "Lent on:", "lent_on" and "LentOn" equal. */
export function toKeyword(text: string): string {
  return normalizeSearchText(text).replace(/[\s\p{P}\p{Cf}]/gu, '');
}
