import { createContext } from 'react';
import type { Palette } from '../constants/colors';
import type { TypeScale } from '../constants/typography';
import { useRequiredContext } from './useRequiredContext';

export interface Theme {
  colors: Palette;
  typeScale: TypeScale;
  direction: 'ltr' | 'rtl';
  isDark: boolean;
}

export const ThemeContext = createContext<Theme | undefined>(undefined);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}
