import { z } from 'zod';
import { LANGUAGES, selectLanguage } from '../src/domain/language';

const CHANGE_EVENT = 'previewoptionschange';
const MAX_ITEM_COUNT = 200_000;
const DEFAULT_ITEM_COUNT = 10_000;

const delayMsSchema = z.coerce.number().min(0).default(0);
const accessSchema = z.enum(['working', 'failing']).default('working');

const previewOptionsSchema = z.object({
  seed: z.enum(['sample', 'large', 'longest']).optional(),
  count: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_ITEM_COUNT)
    .default(DEFAULT_ITEM_COUNT),
  pro: z.stringbool().optional(),
  reset: z.stringbool().default(false),
  language: z
    .enum(LANGUAGES)
    .default(() => selectLanguage(navigator.languages)),
  /** Chromium applies it only on a phone or with mobile emulation. */
  textScale: z.coerce.number().positive().default(1),
  os: z.enum(['ios', 'android']).default('ios'),
  notifications: z.enum(['allowed', 'denied', 'failing']).default('allowed'),
  photos: z.enum(['allowed', 'denied', 'unavailable']).default('allowed'),
  contacts: z.enum(['allowed', 'denied']).default('allowed'),
  messengers: z.enum(['all', 'sms', 'none']).default('all'),
  share: z.enum(['shared', 'cancelled', 'failing']).default('shared'),
  store: z
    .enum([
      'purchased',
      'pending',
      'cancelled',
      'refused',
      'unreachable',
      'owned',
    ])
    .default('purchased'),
  storeDelay: delayMsSchema,
  database: z.enum(['working', 'slow', 'unavailable']).default('working'),
  reads: accessSchema,
  writes: accessSchema,
  disk: z.enum(['available', 'full']).default('available'),
  fileDelay: delayMsSchema,
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** A null value removes the parameter from the URL. */
export type OptionChanges = Partial<
  Record<keyof PreviewOptions, string | null>
>;

/** Parses the URL, which is the only store of the options. */
export function getOptions(): PreviewOptions {
  const parameters = new URLSearchParams(location.search);
  const result = previewOptionsSchema.safeParse(Object.fromEntries(parameters));
  if (!result.success) {
    const name = String(result.error.issues[0]?.path[0]);
    throw new Error(
      `The URL parameter ${name} has the invalid value "${parameters.get(name)}".`,
    );
  }
  return result.data;
}

export function updateOptions(changes: OptionChanges): void {
  const url = new URL(location.href);
  for (const [name, value] of Object.entries(changes)) {
    if (value === null) {
      url.searchParams.delete(name);
    } else {
      url.searchParams.set(name, value);
    }
  }
  history.replaceState(null, '', url);
  window.dispatchEvent(new Event(CHANGE_EVENT));
}

export function restartWithOptions(changes: OptionChanges): void {
  updateOptions(changes);
  location.reload();
}

export function subscribeToOptions(listener: () => void): () => void {
  window.addEventListener(CHANGE_EVENT, listener);
  return () => window.removeEventListener(CHANGE_EVENT, listener);
}
