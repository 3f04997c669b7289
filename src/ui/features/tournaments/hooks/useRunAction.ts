import { useToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';

type RunAction = (request: Promise<{ error?: unknown }>, successMessage?: string) => Promise<boolean>;

/** Returns a function that awaits a mutation, reports its outcome in a toast, and resolves to whether it succeeded. */
export function useRunAction(): RunAction {
  const showToast = useToast();
  return async (request, successMessage) => {
    const { error } = await request;
    if (error !== undefined) {
      showToast(getErrorMessage(error), 'error');
    } else if (successMessage) {
      showToast(successMessage, 'success');
    }
    return error === undefined;
  };
}
