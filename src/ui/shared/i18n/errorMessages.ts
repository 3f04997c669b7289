import { isNetworkError } from '../../../data/api/isNetworkError';
import { errors } from './en/errors';
import { i18n } from './i18n';

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns the `{ code, details }` object of a failed request, a socket acknowledgement or a rule error. */
function getErrorBody(error: unknown): Record<string, unknown> {
  if (!isRecord(error)) {
    return {};
  }
  return isRecord(error.data) ? error.data : error;
}

export function getErrorCode(error: unknown): string | null {
  const { code } = getErrorBody(error);
  return typeof code === 'string' ? code : null;
}

/** Translates a failed request, a socket acknowledgement or a rule error. An unknown code gives a generic text. */
export function getErrorMessage(error: unknown): string {
  if (isNetworkError(error)) {
    return i18n.t('errors:NETWORK_UNAVAILABLE');
  }
  const code = getErrorCode(error);
  if (code === null || !Object.hasOwn(errors, code)) {
    return i18n.t('errors:UNKNOWN');
  }
  const body = getErrorBody(error);
  const replace = isRecord(body.details) ? body.details : body;
  return i18n.t(`errors:${code}`, { defaultValue: errors.UNKNOWN, replace });
}
