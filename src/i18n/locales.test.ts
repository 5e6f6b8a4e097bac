import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES, type Language } from '../domain/language';
import { RESOURCES } from './resources';

const SOURCE_DIRECTORY = join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** A quoted 'namespace:key', which may contain `${expression}` segments. */
const KEY_REFERENCE = /(?<=['"`])\w+:(?:[\w.-]|\$\{[\w.]+\})+(?=['"`])/g;

function flattenEntries(tree: object, prefix: string): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

function getTextByKey(language: Language) {
  return new Map(
    Object.entries(RESOURCES[language]).flatMap(([namespace, tree]) =>
      flattenEntries(tree, `${namespace}:`),
    ),
  );
}

function listKeys(language: Language) {
  return [...getTextByKey(language).keys()].sort();
}

function listPluralKeys(language: Language) {
  return listKeys(language).filter(key => PLURAL_SUFFIX.test(key));
}

function removePluralSuffixes(keys: string[]) {
  return [...new Set(keys.map(key => key.replace(PLURAL_SUFFIX, '')))];
}

function listPlaceholders(text = '') {
  return [...(text.match(/{{.*?}}/g) ?? [])].sort();
}

function readSourceCode() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
}

/** Each `${expression}` of `reference` captures one key segment. */
function createKeyPattern(reference: string) {
  const pattern = reference
    .replace(/\$\{.+?\}/g, '([\\w-]+)')
    .replaceAll('.', '\\.');
  return new RegExp(`^${pattern}$`);
}

describe.each(LANGUAGES)('the %s locale', language => {
  test('has the keys of English', () => {
    expect(removePluralSuffixes(listKeys(language))).toEqual(
      removePluralSuffixes(listKeys('en')),
    );
  });

  test('has exactly the plural categories of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = removePluralSuffixes(listPluralKeys('en')).flatMap(
      key => pluralCategories.map(category => `${key}_${category}`),
    );

    expect(listPluralKeys(language)).toEqual(expectedKeys.sort());
  });

  test('has the placeholders of English', () => {
    const englishTextByKey = getTextByKey('en');

    for (const [key, text] of getTextByKey(language)) {
      const englishText = englishTextByKey.get(
        key.replace(PLURAL_SUFFIX, '_other'),
      );
      // The Arabic singular and dual express the count without a digit.
      const omitsCount =
        language === 'ar' &&
        /_(one|two)$/.test(key) &&
        !text.includes('{{count}}');
      const expected = listPlaceholders(
        omitsCount ? englishText?.replace('{{count}}', '') : englishText,
      );

      expect({ [key]: listPlaceholders(text) }).toEqual({ [key]: expected });
    }
  });
});

test('the source code uses every English key', () => {
  const sourceCode = readSourceCode();
  const sourceWords = new Set(sourceCode.match(/[\w-]+/g));
  const keyPatterns = (sourceCode.match(KEY_REFERENCE) ?? []).map(
    createKeyPattern,
  );

  // A computed segment counts as used when its value occurs in the source code.
  const unusedKeys = removePluralSuffixes(listKeys('en')).filter(
    key =>
      !keyPatterns.some(pattern =>
        pattern
          .exec(key)
          ?.slice(1)
          .every(segment => sourceWords.has(segment)),
      ),
  );

  expect(unusedKeys).toEqual([]);
});

describe('on an engine without Intl.PluralRules', () => {
  const { Locale, PluralRules } = Intl;

  beforeEach(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    Reflect.deleteProperty(Intl, 'Locale');
    jest.resetModules();
  });

  afterEach(() => {
    Object.assign(Intl, { Locale, PluralRules });
  });

  test.each([
    [0, '0 يوم'],
    [1, 'يوم واحد'],
    [2, 'يومان'],
    [3, '3 أيام'],
    [11, '11 يومًا'],
    [100, '100 يوم'],
    [1003, '1003 أيام'],
  ])('formats %i days in Arabic as "%s"', (count, expected) => {
    const { getTranslator } = jest.requireActual<typeof import('.')>('.');

    expect(getTranslator('ar')('items:days', { count })).toBe(expected);
  });
});
