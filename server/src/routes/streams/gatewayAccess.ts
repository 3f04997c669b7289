import type { AppContext } from '../../context';
import { StreamGatewayError, type StreamGateway } from '../../gateways/streamGateway';
import { ConflictError, ServiceUnavailableError, type ApiError } from '../../http/errors';
import { findAccount, updateEligibility, type AccountRow } from './accountRepository';
import { decryptToken } from './tokenEncryption';

export function requireGateway({ gateways }: AppContext): StreamGateway {
  if (!gateways.stream) {
    throw new ServiceUnavailableError(
      'STREAMING_NOT_CONFIGURED',
      'GOOGLE_CLIENT_ID or GOOGLE_CLIENT_SECRET is not set',
    );
  }
  return gateways.stream;
}

export async function requireAccount(context: AppContext, userId: string): Promise<AccountRow> {
  const account = await findAccount(context.database, userId);
  if (!account) throw new ConflictError('YOUTUBE_NOT_CONNECTED', `User ${userId} has no YouTube account`);
  return account;
}

/** Returns YouTube's refusal instead of throwing it. Any other error is a defect, and propagates. */
export async function catchRefusal<Result>(
  { logger }: AppContext,
  operation: () => Promise<Result>,
): Promise<Result | StreamGatewayError> {
  try {
    return await operation();
  } catch (error) {
    if (!(error instanceof StreamGatewayError)) throw error;
    logger[error.isTransient ? 'warn' : 'info']({ err: error }, 'YouTube refused a request');
    return error;
  }
}

/** Calls YouTube as the account's owner. A permanent refusal causes the account's eligibility to be checked again. */
export async function callAsAccount<Result>(
  context: AppContext,
  account: AccountRow,
  operation: (gateway: StreamGateway, refreshToken: string) => Promise<Result>,
): Promise<Result | StreamGatewayError> {
  const result = await catchRefusal(context, () =>
    operation(requireGateway(context), decryptToken(context.config, account.encryptedRefreshToken)),
  );
  if (result instanceof StreamGatewayError && !result.isTransient) {
    await updateEligibility(context.database, account.userId, false);
  }
  return result;
}

export function toApiError({ code, message, isTransient }: StreamGatewayError): ApiError {
  return isTransient ? new ServiceUnavailableError(code, message) : new ConflictError(code, message);
}
