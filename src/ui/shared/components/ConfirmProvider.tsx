import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation>(() => {
  throw new Error('useConfirm requires a FeedbackProvider');
});

/** Returns a function that opens a confirmation sheet and resolves to whether the user confirmed. */
export function useConfirm(): RequestConfirmation {
  return useContext(ConfirmContext);
}

type PendingRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

/** `renderHost` receives the sheet, so that the caller can render it inside a portal provider. */
export function ConfirmProvider({ renderHost }: { renderHost: (sheet: ReactNode) => ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState<PendingRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    options => new Promise(resolve => setRequest({ ...options, resolve })),
    [],
  );
  const resolveRequest = (isConfirmed: boolean): void => {
    request?.resolve(isConfirmed);
    setRequest(null);
  };
  const sheet = (
    <Sheet
      visible={request !== null}
      title={request?.title ?? ''}
      onClose={() => resolveRequest(false)}
      footer={
        <>
          <Button
            label={request?.confirmLabel ?? ''}
            variant={request?.destructive ? 'danger' : 'primary'}
            onPress={() => resolveRequest(true)}
          />
          <Button
            label={request?.cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={() => resolveRequest(false)}
          />
        </>
      }
    >
      {request?.message ? <Text color="textSecondary">{request.message}</Text> : null}
    </Sheet>
  );
  return <ConfirmContext value={requestConfirmation}>{renderHost(sheet)}</ConfirmContext>;
}
