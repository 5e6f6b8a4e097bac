import {
  createContext,
  useEffect,
  useEffectEvent,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { Keyboard } from 'react-native';
import { useDependencies } from './useDependencies';
import { useRequiredContext } from './useRequiredContext';

/** The number of open sheets and dialogs, as the result of `useState`. */
export const OverlayCountContext = createContext<
  [number, Dispatch<SetStateAction<number>>] | undefined
>(undefined);

/** Registers the calling component as an open sheet or dialog, which Android's Back button closes. */
export function useOverlay(onClose: () => void): void {
  const { device } = useDependencies();
  const [, setOverlayCount] = useRequiredContext(OverlayCountContext);
  const handleBackButton = useEffectEvent(onClose);

  useEffect(
    () => device.subscribeToBackButton(() => handleBackButton()),
    [device],
  );

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);
}

export function useOverlayCount(): number {
  const [overlayCount] = useRequiredContext(OverlayCountContext);
  return overlayCount;
}
