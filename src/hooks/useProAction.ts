import type { ProFeature } from '../domain/pro';
import { useProGate } from './useProGate';

/** Returns a function that calls `action` at once with Pro, and otherwise after a purchase. */
export function useProAction(
  feature: ProFeature,
  action: () => void,
): () => Promise<void> {
  const requestPro = useProGate();
  return async () => {
    if (await requestPro(feature)) {
      action();
    }
  };
}
