import type { ErrorReporter } from '../../device/errorReporting';

/** `error` is a rule error, an API error or a storage failure. `getErrorMessage` translates each. */
export type ActionResult<Success = object> = ({ ok: true } & Success) | { ok: false; error: unknown };

export const SUCCESS = { ok: true } as const;

/** Returns the handler for a rejected outbox write. */
export function createStorageFailureHandler(errorReporter: ErrorReporter): (error: unknown) => ActionResult<never> {
  return error => {
    errorReporter.captureError(error);
    return { ok: false, error: { code: 'STORAGE_FAILED' } };
  };
}
