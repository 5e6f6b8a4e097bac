import { createContext, useEffect } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastMessage {
  text: string;
  isError?: boolean;
  onUndo?: () => void;
}

type ShowToast = (message: ToastMessage) => void;

export const ToastContext = createContext<
  ((message: ToastMessage | null) => void) | undefined
>(undefined);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext);
}

/** Removes an earlier toast on mount, for a component whose buttons it would cover. */
export function useToastDismissal(): void {
  const setToast = useRequiredContext(ToastContext);

  useEffect(() => setToast(null), [setToast]);
}
