import { useResultToast } from '../../../shared/components';

type RunAction = (request: Promise<{ error?: unknown }>, successMessage?: string) => Promise<boolean>;

/** Returns a function that awaits a mutation, reports its outcome in a toast, and resolves to whether it succeeded. */
export function useRunAction(): RunAction {
  const showResult = useResultToast();
  return async (request, successMessage) => {
    const { error } = await request;
    showResult(error, successMessage);
    return error === undefined;
  };
}
