import type { ColorName } from './colors';

/** The colour pairs of badges, icon tiles and banners. */
export const TONES = {
  primary: { fill: 'primaryContainer', content: 'primary' },
  accent: { fill: 'accentContainer', content: 'onAccentContainer' },
  error: { fill: 'errorContainer', content: 'error' },
  errorOnSurface: { fill: 'surface', content: 'error' },
  solidPrimary: { fill: 'summaryCard', content: 'onSummaryCard' },
  strongPrimary: { fill: 'primary', content: 'onPrimary' },
  solidAccent: { fill: 'accent', content: 'onAccent' },
  solidError: { fill: 'error', content: 'onError' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
