import { createContext, useEffect } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const SheetChangesContext = createContext<
  ((hasChanges: boolean) => void) | undefined
>(undefined);

/** Makes the enclosing sheet ask before it closes with unsaved changes. */
export function useSheetDiscardGuard(hasChanges: boolean): void {
  const reportChanges = useRequiredContext(SheetChangesContext);
  useEffect(() => reportChanges(hasChanges), [hasChanges, reportChanges]);
}
