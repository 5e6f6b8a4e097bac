import type { ParseKeys } from 'i18next';
import { CSV_FIELDS, type CsvField } from '../../domain/csv/csvFormat';
import { toKeyword, type Vocabulary } from '../../domain/csv/vocabulary';
import { DIRECTIONS, type Direction } from '../../domain/item';
import { LANGUAGES } from '../../domain/language';
import { getTranslator } from '../../i18n';
import { formatDatePattern } from '../../i18n/dates';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const MONTH_PATTERNS = ['MMM', 'MMMM', 'LLL'];
/** A Latin or an Arabic comma. */
const WORD_SEPARATOR = /[,،]/;

/**
 * Lists the comma-separated words of the translations in every language. Each translation
 * has its most specific word first, and the merged list keeps that order across languages.
 */
function listKeywords(...keys: ParseKeys[]): string[] {
  return LANGUAGES.map(getTranslator)
    .map(t => keys.flatMap(key => t(key).split(WORD_SEPARATOR)))
    .flatMap(words =>
      words.map((word, index) => ({ word, rank: index / words.length })),
    )
    .sort((first, second) => first.rank - second.rank)
    .map(({ word }) => toKeyword(word))
    .filter(keyword => keyword !== '');
}

function listHeaders(field: CsvField): string[] {
  return [
    toKeyword(field),
    ...listKeywords(`csv:keywords.headers.${field}`, `csv:fields.${field}`),
  ];
}

function listDirectionWords(direction: Direction): [string, Direction][] {
  return listKeywords(
    `csv:keywords.${direction}`,
    `common:tabs.${direction}`,
    `editor:direction.${direction}`,
  ).map(word => [word, direction]);
}

function listMonthNames(month: number): [string, number][] {
  const date = `2001-${String(month).padStart(2, '0')}-01`;
  return LANGUAGES.flatMap(language =>
    MONTH_PATTERNS.map(pattern => formatDatePattern(date, pattern, language)),
  ).map(name => [toKeyword(name), month]);
}

/** A file can be in any of the app's languages, whichever one the device uses. */
export function buildVocabulary(): Vocabulary {
  const lenderHeaders = listKeywords('csv:keywords.lenderHeaders');
  const headersByField = new Map(
    CSV_FIELDS.map(field => [field, listHeaders(field)]),
  );
  // These vague headers go last, so that they apply only when no other one matches.
  const nameHeaders = listKeywords('csv:keywords.nameHeaders');
  const descriptionHeaders = listKeywords('csv:keywords.descriptionHeaders');
  headersByField.get('person')?.push(...lenderHeaders, ...nameHeaders);
  headersByField.get('title')?.push(...nameHeaders, ...descriptionHeaders);
  return {
    headersByField,
    lenderHeaders,
    directionByWord: new Map(DIRECTIONS.flatMap(listDirectionWords)),
    returnedWords: listKeywords(
      'csv:keywords.returned',
      'items:detail.returned',
    ),
    activeWords: listKeywords('csv:keywords.active', 'items:overdue'),
    monthByName: new Map(MONTHS.flatMap(listMonthNames)),
  };
}
