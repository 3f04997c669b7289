import { useState, type ReactElement } from 'react';
import { Button, InlineError } from '../components';
import { getErrorMessage } from '../i18n';

interface SubmitButtonProps<Data> {
  label: string;
  sendRequest: () => { unwrap: () => Promise<Data> };
  onSuccess: (data: Data) => void;
  disabled?: boolean;
}

/** Submits a sheet's form. A failure shows above the button, and the form keeps its values. */
export function SubmitButton<Data>({ sendRequest, onSuccess, ...buttonProps }: SubmitButtonProps<Data>): ReactElement {
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<unknown>();

  const submitForm = async (): Promise<void> => {
    setIsSending(true);
    setError(undefined);
    await sendRequest().unwrap().then(onSuccess, setError);
    setIsSending(false);
  };

  return (
    <>
      {error !== undefined && <InlineError message={getErrorMessage(error)} />}
      <Button {...buttonProps} loading={isSending} onPress={() => void submitForm()} />
    </>
  );
}
