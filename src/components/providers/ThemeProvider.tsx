import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../../constants/colors';
import {
  ARABIC_TYPE_SCALE,
  LATIN_TYPE_SCALE,
} from '../../constants/typography';
import { getLayoutDirection } from '../../domain/language';
import type { Appearance } from '../../domain/settings';
import { useFormatter } from '../../hooks/useFormatter';
import { ThemeContext, type Theme } from '../../hooks/useTheme';

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props): ReactElement {
  const { language } = useFormatter();
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  const theme = useMemo<Theme>(
    () => ({
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
      typeScale: language === 'ar' ? ARABIC_TYPE_SCALE : LATIN_TYPE_SCALE,
      direction: getLayoutDirection(language),
      isDark,
    }),
    [isDark, language],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
