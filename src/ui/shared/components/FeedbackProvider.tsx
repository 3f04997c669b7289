import type { ReactElement, ReactNode } from 'react';
import { ConfirmProvider } from './ConfirmProvider';
import { SheetHost } from './SheetHost';
import { ToastProvider } from './ToastProvider';

/** Hosts sheets, confirmations and toasts. Sheets can use only the providers that enclose this one. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <ToastProvider>
      <ConfirmProvider
        renderHost={confirmSheet => (
          <SheetHost>
            {children}
            {confirmSheet}
          </SheetHost>
        )}
      />
    </ToastProvider>
  );
}
