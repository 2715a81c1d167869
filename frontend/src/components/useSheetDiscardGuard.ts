import { createContext, use, useEffect } from 'react';

/** Tells the enclosing Sheet whether its content has unsaved input. */
export const SheetGuardContext = createContext<((hasUnsavedChanges: boolean) => void) | null>(null);

/** Makes the enclosing Sheet ask before the user closes it with unsaved input. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = use(SheetGuardContext);
  useEffect(
    () => setHasUnsavedChanges?.(hasUnsavedChanges),
    [setHasUnsavedChanges, hasUnsavedChanges],
  );
}
