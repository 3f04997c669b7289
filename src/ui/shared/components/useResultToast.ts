import { getErrorMessage } from '../i18n';
import { useToast } from './ToastProvider';

/** Returns a function that shows the message of `error`, or any `successMessage` when there is no error. */
export function useResultToast(): (error: unknown, successMessage?: string) => void {
  const showToast = useToast();
  return (error, successMessage) => {
    if (error) {
      showToast(getErrorMessage(error), 'error');
    } else if (successMessage) {
      showToast(successMessage, 'success');
    }
  };
}
