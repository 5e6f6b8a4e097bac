import {
  createContext,
  useEffect,
  useEffectEvent,
  useId,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { Keyboard } from 'react-native';
import { useDependencies } from './useDependencies';
import { useRequiredContext } from './useRequiredContext';

/** The ids of the open sheets and dialogs, topmost last, as the result of `useState`. */
export const OverlayStackContext = createContext<
  [string[], Dispatch<SetStateAction<string[]>>] | undefined
>(undefined);

/**
 * Registers the calling component as an open sheet or dialog, which Android's Back
 * button closes. Returns its id in the stack.
 */
export function useOverlay(onClose: () => void): string {
  const { device } = useDependencies();
  const [, setOverlayIds] = useRequiredContext(OverlayStackContext);
  const overlayId = useId();
  const handleBackButton = useEffectEvent(onClose);

  useEffect(
    () => device.subscribeToBackButton(() => handleBackButton()),
    [device],
  );

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds(ids => [...ids, overlayId]);
    return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return overlayId;
}

export function useTopOverlayId(): string | undefined {
  const [overlayIds] = useRequiredContext(OverlayStackContext);
  return overlayIds.at(-1);
}
