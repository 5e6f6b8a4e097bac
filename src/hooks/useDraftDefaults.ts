import { v4 as generateUuid } from 'uuid';
import { FALLBACK_CURRENCY } from '../domain/currencies';
import type { DraftDefaults } from '../domain/draftFactories';
import { useDependencies } from './useDependencies';
import { useFormatter } from './useFormatter';

/** The id exists before the first save, so a double tap on Save writes one row. */
export function useDraftDefaults(): () => DraftDefaults {
  const { device } = useDependencies();
  const { today } = useFormatter();

  return function createDefaults() {
    const { currencyCode, decimalSeparator } = device.getLocale();
    return {
      newId: generateUuid(),
      today,
      currency: currencyCode ?? FALLBACK_CURRENCY,
      decimalSeparator,
    };
  };
}
