// Hermes has no Intl.PluralRules, without which i18next uses English plural forms.
import 'intl-pluralrules';
import {
  createInstance,
  type PostProcessorModule,
  type TFunction,
} from 'i18next';
import { FALLBACK_LANGUAGE, type Language } from '../domain/language';
import { RESOURCES } from './resources';

// i18next searches inserted values for "{{…}}" and "$t(…)". A NUL, which stored
// text never contains, breaks that syntax until the translation is complete.
function maskTemplateSyntax(value: string): string {
  return value.replace(/[{$]/g, character => `${character}\0`);
}

const unmaskProcessor: PostProcessorModule = {
  type: 'postProcessor',
  name: 'unmask',
  process: translation => translation.replaceAll('\0', ''),
};

export const i18n = createInstance();

i18n.use(unmaskProcessor).init({
  resources: RESOURCES,
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escape: maskTemplateSyntax },
  postProcess: unmaskProcessor.name,
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
