import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastMessage {
  text: string;
  isError?: boolean;
  onUndo?: () => void;
}

type ShowToast = (message: ToastMessage) => void;

export const ToastContext = createContext<ShowToast | undefined>(undefined);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext);
}
