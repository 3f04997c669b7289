import { useState, type ReactElement } from 'react';
import { Button, InlineError } from '../components';
import { getErrorMessage } from '../i18n';

interface SubmitButtonProps {
  label: string;
  sendRequest: () => Promise<{ error?: unknown }>;
  onSuccess?: () => void;
  disabled?: boolean;
}

/** Submits a sheet's form. A failure shows above the button, and the form keeps its values. */
export function SubmitButton({ sendRequest, onSuccess, ...buttonProps }: SubmitButtonProps): ReactElement {
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<unknown>();

  const submitForm = async (): Promise<void> => {
    setIsSending(true);
    setError(undefined);
    const result = await sendRequest();
    setError(result.error);
    setIsSending(false);
    if (result.error === undefined) {
      onSuccess?.();
    }
  };

  return (
    <>
      {error !== undefined && <InlineError message={getErrorMessage(error)} />}
      <Button {...buttonProps} loading={isSending} onPress={() => void submitForm()} />
    </>
  );
}
