import { z } from 'zod';
import type { Instant } from './calendarDate';
import { LANGUAGES } from './language';

export const TEMPLATE_TONES = ['friendly', 'neutral'] as const;
export type TemplateTone = (typeof TEMPLATE_TONES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The settings that the user chooses. */
export const preferencesSchema = z.object({
  reminderHour: z.int().min(0).max(23),
  templateTone: z.enum(TEMPLATE_TONES),
  /** Null follows the interface language. */
  messageLanguage: z.enum(LANGUAGES).nullable(),
  appearance: z.enum(APPEARANCES),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export interface Settings extends Preferences {
  isPro: boolean;
  lastBackupAt: Instant | null;
}
