import {
  createContext,
  useEffect,
  useId,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useDependencies } from './useDependencies';
import { useRequiredContext } from './useRequiredContext';

/** Resolves to false when the user chooses to keep unsaved changes instead. */
type RequestClose = () => Promise<boolean>;

/** An open sheet or dialog. */
export interface Overlay {
  id: string;
  requestClose: RequestClose;
}

/** The open overlays, topmost last, as the result of `useState`. */
export const OverlayStackContext = createContext<
  [Overlay[], Dispatch<SetStateAction<Overlay[]>>] | undefined
>(undefined);

export const OverlayCloserContext = createContext<RequestClose | undefined>(
  undefined,
);

/**
 * Registers the calling component as an open sheet or dialog, which Android's Back
 * button closes. Returns its id in the stack.
 */
export function useOverlay(onRequestClose: RequestClose): string {
  const { device } = useDependencies();
  const [, setOverlays] = useRequiredContext(OverlayStackContext);
  const id = useId();
  const requestClose = useLatestCallback(onRequestClose);

  useEffect(
    () => device.subscribeToBackButton(requestClose),
    [device, requestClose],
  );

  useEffect(() => {
    Keyboard.dismiss();
    setOverlays(overlays => [...overlays, { id, requestClose }]);
    return () =>
      setOverlays(overlays => overlays.filter(overlay => overlay.id !== id));
  }, [id, requestClose, setOverlays]);

  return id;
}

export function useTopOverlayId(): string | undefined {
  const [overlays] = useRequiredContext(OverlayStackContext);
  return overlays.at(-1)?.id;
}

/** Returns a function that closes every overlay, since one would cover a new screen. */
export function useOverlayCloser(): RequestClose {
  return useRequiredContext(OverlayCloserContext);
}
