import { addMilliseconds, MINUTE_MS } from '@rondo/football-rules/time';
import type { AppContext } from '../../context';
import { StreamGatewayError } from '../../gateways/streamGateway';
import { ConflictError } from '../../http/errors';
import { generateToken, hashToken } from '../../tokens';
import {
  consumeAuthorization,
  findAccount,
  saveAccount,
  saveAuthorization,
  updateEligibility,
} from './accountRepository';
import { removeYouTubeAccount } from './cleanUp';
import { callAsAccount, catchRefusal, requireGateway, toApiError } from './gatewayAccess';
import type { AuthorizationResult, YouTubeAccount } from './schemas';
import { encryptToken } from './tokenEncryption';

const AUTHORIZATION_LIFETIME_MS = 15 * MINUTE_MS;

/** Asks YouTube about eligibility only until it is confirmed, because each call uses the quota that all users share. */
export async function getYouTubeAccount(context: AppContext, userId: string): Promise<YouTubeAccount> {
  const isAvailable = context.gateways.stream !== null;
  const account = isAvailable ? await findAccount(context.database, userId) : undefined;
  if (!account) return { isAvailable, channelTitle: null, problem: null };

  const { channelTitle } = account;
  if (!account.isEligible) {
    const result = await callAsAccount(context, account, (gateway, token) => gateway.checkEligibility(token));
    if (result instanceof StreamGatewayError) return { isAvailable, channelTitle, problem: result.code };
    await updateEligibility(context.database, userId, true);
  }
  return { isAvailable, channelTitle, problem: null };
}

export async function startAuthorization(context: AppContext, userId: string): Promise<{ authorizationUrl: string }> {
  const state = generateToken();
  const codeVerifier = generateToken();
  const authorizationUrl = requireGateway(context).createAuthorizationUrl({ state, codeVerifier });
  const expiresAt = addMilliseconds(context.clock.now(), AUTHORIZATION_LIFETIME_MS);
  await saveAuthorization(context.database, { userId, stateHash: hashToken(state), codeVerifier, expiresAt });
  return { authorizationUrl };
}

/** Only the user who started an authorization can complete it, so a forwarded URL attaches nobody's channel. */
export async function connectYouTube(
  context: AppContext,
  userId: string,
  { state, code }: AuthorizationResult,
): Promise<YouTubeAccount> {
  const { database, clock, config } = context;
  const gateway = requireGateway(context);
  const codeVerifier = await consumeAuthorization(database, { userId, stateHash: hashToken(state), now: clock.now() });
  if (!codeVerifier) {
    throw new ConflictError('YOUTUBE_AUTHORIZATION_EXPIRED', `state is not a pending authorization of user ${userId}`);
  }

  const grant = await catchRefusal(context, () => gateway.exchangeCode({ code, codeVerifier }));
  if (grant instanceof StreamGatewayError) throw toApiError(grant);
  // A replaced token is not revoked: Google would revoke the whole grant, the new token included.
  const encryptedRefreshToken = encryptToken(config, grant.refreshToken);
  await saveAccount(database, { userId, encryptedRefreshToken, channelTitle: grant.channelTitle, isEligible: false });
  return getYouTubeAccount(context, userId);
}

export function disconnectYouTube({ database }: AppContext, userId: string): Promise<void> {
  return database.transaction().execute(transaction => removeYouTubeAccount(transaction, userId));
}
