import { ar } from './locales/ar';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

type Namespace = keyof typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    /** Lets every `t` accept a key of any namespace, written as 'namespace:key'. */
    defaultNS: ['common', ...Namespace[]];
    resources: typeof en;
  }
}

export const RESOURCES = { en, ar, fr, de, es };
