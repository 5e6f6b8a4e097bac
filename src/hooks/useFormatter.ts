import { createContext } from 'react';
import type { Formatter } from '../i18n/formatter';
import { useRequiredContext } from './useRequiredContext';

export const FormatterContext = createContext<Formatter | undefined>(undefined);

/** Provides `t`, `today` and the display formats. It changes at midnight. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext);
}
