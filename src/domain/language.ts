export const LANGUAGES = ['en', 'ar', 'fr', 'de', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

function isLanguage(code: string | undefined): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Returns the first supported language of the BCP 47 `languageTags`. */
export function selectLanguage(languageTags: readonly string[]): Language {
  return (
    languageTags.map(tag => tag.split('-')[0]).find(isLanguage) ??
    FALLBACK_LANGUAGE
  );
}

export function getLayoutDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}
