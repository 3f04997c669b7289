import { getErrorMessage } from '../i18n';
import { useToast } from './ToastProvider';

/** Returns a function that shows the message of `error`, or `successMessage` when there is no error. */
export function useResultToast(): (error: unknown, successMessage: string) => void {
  const showToast = useToast();
  return (error, successMessage) =>
    error ? showToast(getErrorMessage(error), 'error') : showToast(successMessage, 'success');
}
