import './polyfills';
import { createInstance, type TFunction } from 'i18next';
import { FALLBACK_LANGUAGE, type Language } from '../domain/language';
import { RESOURCES } from './resources';

const i18n = createInstance();

i18n.init({
  resources: RESOURCES,
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // The output is plain text, so values need no HTML escaping.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
