import { createContext } from 'react';

/** Resolves to whether the sheet may close. */
export type CloseGuard = () => Promise<boolean>;

/** Sets the guard of the enclosing sheet. With null, the sheet closes at once. */
export const CloseGuardContext = createContext<(guard: CloseGuard | null) => void>(() => {
  throw new Error('useSheetDiscardGuard requires an enclosing Sheet');
});
