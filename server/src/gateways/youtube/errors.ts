import { z } from 'zod';
import { StreamGatewayError, type StreamErrorCode } from '../streamGateway';

const ERROR_CODE_BY_REASON = new Map<string, StreamErrorCode>([
  ['invalid_grant', 'YOUTUBE_GRANT_REVOKED'],
  ['authError', 'YOUTUBE_GRANT_REVOKED'],
  ['insufficientPermissions', 'YOUTUBE_PERMISSION_MISSING'],
  ['insufficientLivePermissions', 'YOUTUBE_PERMISSION_MISSING'],
  ['youtubeSignupRequired', 'YOUTUBE_NO_CHANNEL'],
  ['liveStreamingNotEnabled', 'YOUTUBE_LIVE_NOT_ENABLED'],
  ['livePermissionBlocked', 'YOUTUBE_LIVE_BLOCKED'],
  ['invalidTitle', 'YOUTUBE_TITLE_INVALID'],
  ['errorStreamInactive', 'YOUTUBE_STREAM_INACTIVE'],
  ['userRequestsExceedRateLimit', 'YOUTUBE_RATE_LIMITED'],
  ['userBroadcastsExceedLimit', 'YOUTUBE_RATE_LIMITED'],
  ['quotaExceeded', 'YOUTUBE_QUOTA_EXCEEDED'],
]);

// The OAuth endpoints reply { error: reason }; the Data API replies { error: { errors: [{ reason }] } }.
const reasonSchema = z.union([
  z.string(),
  z.object({ errors: z.array(z.object({ reason: z.string() })) }).transform(({ errors }) => errors[0]?.reason),
]);
const failedResponseSchema = z.object({ response: z.object({ data: z.object({ error: reasonSchema }) }) });

function getReason(error: unknown): string | undefined {
  return failedResponseSchema.safeParse(error).data?.response.data.error;
}

/** Returns a `catch` handler that treats `reason` as success. */
export function ignoreReason(reason: string): (error: unknown) => void {
  return error => {
    if (getReason(error) !== reason) throw error;
  };
}

/** Keeps only the reason of a library error: its message and properties can contain the refresh token. */
export async function translateErrors<Result>(
  operationName: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof StreamGatewayError) throw error;
    const reason = getReason(error) ?? 'no recognisable reply';
    const code = ERROR_CODE_BY_REASON.get(reason) ?? 'YOUTUBE_UNAVAILABLE';
    throw new StreamGatewayError(code, `YouTube ${operationName} failed: ${reason}`);
  }
}

export function requireField<Value>(value: Value | null | undefined, fieldName: string): Value {
  if (value === null || value === undefined) {
    throw new StreamGatewayError('YOUTUBE_UNAVAILABLE', `YouTube's reply has no ${fieldName}`);
  }
  return value;
}
