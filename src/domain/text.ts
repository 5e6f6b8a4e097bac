import { z } from 'zod';

/** Lowercase characters that Unicode decomposition does not reduce to a base letter. */
const SEARCH_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ٱ: 'ا',
  ى: 'ي',
  ة: 'ه',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(SEARCH_REPLACEMENTS).join('')}]`,
  'g',
);
/** Accents, Arabic vowel marks and tatweel, and invisible format characters. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640|\p{Cf}/gu;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Removes NUL, at which iOS truncates a bound SQL value, and lone surrogates. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed().trim();
}

export function convertToAsciiDigits(text: string): string {
  // Both Arabic digit blocks start at a multiple of 16.
  return text.replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16));
}

/** Returns the form in which text is searched, sorted and compared for equality. */
export function normalizeSearchText(text: string): string {
  return convertToAsciiDigits(sanitizeText(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(
      REPLACED_CHARACTERS,
      character => SEARCH_REPLACEMENTS[character] ?? character,
    )
    .replace(/\s+/g, ' ')
    .trim();
}

export function splitSearchWords(searchText: string): string[] {
  return normalizeSearchText(searchText)
    .split(' ')
    .filter(word => word !== '');
}

export const userTextSchema = z.string().overwrite(sanitizeText);
