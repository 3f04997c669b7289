import type { AppContext } from '../src/context';
import type { StreamErrorCode } from '../src/gateways/streamGateway';
import { connectYouTube, startAuthorization } from '../src/routes/streams/accountService';
import { requireAccount } from '../src/routes/streams/gatewayAccess';
import { decryptToken } from '../src/routes/streams/tokenEncryption';
import { FakeStreamGateway } from './gateways/fakeStreamGateway';

export async function connectFakeChannel(context: AppContext, userId: string): Promise<void> {
  const { authorizationUrl } = await startAuthorization(context, userId);
  const { state = '', code = '' } = Object.fromEntries(new URL(authorizationUrl).searchParams);
  await connectYouTube(context, userId, { state, code });
}

/** Makes the fake YouTube refuse this user's calls with `code`, or accept them again. */
export async function setYouTubeRefusal(
  context: AppContext,
  userId: string,
  code: StreamErrorCode | null,
): Promise<void> {
  const gateway = context.gateways.stream;
  if (!(gateway instanceof FakeStreamGateway)) throw new Error('gateways.stream is not a FakeStreamGateway');
  const { encryptedRefreshToken } = await requireAccount(context, userId);
  gateway.refusalsByToken.set(decryptToken(context.config, encryptedRefreshToken), code);
}
