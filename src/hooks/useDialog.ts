import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface DialogContent {
  title: string;
  message: string;
  /** Without it, the dialog is a notice with a single OK button. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to whether the user confirmed. */
type ShowDialog = (content: DialogContent) => Promise<boolean>;

export const DialogContext = createContext<ShowDialog | undefined>(undefined);

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext);
}
