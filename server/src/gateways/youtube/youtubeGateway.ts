import { auth, youtube, type youtube_v3 } from '@googleapis/youtube';
import type { Config } from '../../config';
import { hashToken } from '../../tokens';
import { OAUTH_CALLBACK_PATH, StreamGatewayError, type ChannelGrant, type StreamGateway } from '../streamGateway';
import { createBroadcast, endBroadcast, getBroadcastStatus, getIngestUrl } from './broadcasts';
import { ignoreReason, requireField, translateErrors } from './errors';

const SCOPE = 'https://www.googleapis.com/auth/youtube.force-ssl';
const REQUEST_TIMEOUT_MS = 10_000;

export interface GoogleEndpoints {
  apiRootUrl: string;
  tokenUrl: string;
  revokeUrl: string;
}

const GOOGLE_ENDPOINTS: GoogleEndpoints = {
  apiRootUrl: 'https://youtube.googleapis.com/',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  revokeUrl: 'https://oauth2.googleapis.com/revoke',
};

type OAuthClient = InstanceType<typeof auth.OAuth2>;
// @googleapis/youtube does not export this enum.
type CodeChallengeMethod = NonNullable<Parameters<OAuthClient['generateAuthUrl']>[0]>['code_challenge_method'];
type GoogleConfig = Pick<Config, 'GOOGLE_CLIENT_ID' | 'GOOGLE_CLIENT_SECRET' | 'PUBLIC_URL'>;

/** Returns null without Google credentials. */
export function createYouTubeGateway(config: GoogleConfig, endpoints = GOOGLE_ENDPOINTS): StreamGateway | null {
  if (!config.GOOGLE_CLIENT_ID || !config.GOOGLE_CLIENT_SECRET) return null;

  function createOAuthClient(): OAuthClient {
    return new auth.OAuth2({
      clientId: config.GOOGLE_CLIENT_ID,
      clientSecret: config.GOOGLE_CLIENT_SECRET,
      redirectUri: new URL(OAUTH_CALLBACK_PATH, config.PUBLIC_URL).href,
      endpoints: { oauth2TokenUrl: endpoints.tokenUrl, oauth2RevokeUrl: endpoints.revokeUrl },
      transporterOptions: { timeout: REQUEST_TIMEOUT_MS },
    });
  }

  function createApi(refreshToken: string): youtube_v3.Youtube {
    const client = createOAuthClient();
    client.setCredentials({ refresh_token: refreshToken });
    return youtube({ version: 'v3', auth: client, rootUrl: endpoints.apiRootUrl });
  }

  async function exchangeCode(request: { code: string; codeVerifier: string }): Promise<ChannelGrant> {
    const { tokens } = await createOAuthClient().getToken(request);
    // Google's consent page lets the user untick the scope.
    if (!tokens.scope?.split(' ').includes(SCOPE)) {
      throw new StreamGatewayError('YOUTUBE_PERMISSION_MISSING', `The grant lacks the scope ${SCOPE}`);
    }
    const refreshToken = requireField(tokens.refresh_token, 'refresh_token');
    const channels = await createApi(refreshToken).channels.list({ part: ['snippet'], mine: true });
    const channelTitle = channels.data.items?.[0]?.snippet?.title;
    if (!channelTitle) throw new StreamGatewayError('YOUTUBE_NO_CHANNEL', 'The Google account has no channel');
    return { refreshToken, channelTitle };
  }

  return {
    createAuthorizationUrl: ({ state, codeVerifier }) =>
      createOAuthClient().generateAuthUrl({
        scope: SCOPE,
        // Google returns a refresh token only with both of these.
        access_type: 'offline',
        prompt: 'consent',
        state,
        code_challenge: hashToken(codeVerifier).toString('base64url'),
        code_challenge_method: 'S256' as CodeChallengeMethod,
      }),
    exchangeCode: request => translateErrors('exchangeCode', () => exchangeCode(request)),
    revokeGrant: refreshToken =>
      translateErrors('revokeGrant', async () => {
        await createOAuthClient().revokeToken(refreshToken).catch(ignoreReason('invalid_token'));
      }),
    // Listing broadcasts costs one quota unit, and is refused for the same reasons as creating one.
    checkEligibility: refreshToken =>
      translateErrors('checkEligibility', async () => {
        await createApi(refreshToken).liveBroadcasts.list({ part: ['id'], mine: true, maxResults: 1 });
      }),
    createBroadcast: (refreshToken, request) =>
      translateErrors('createBroadcast', () => createBroadcast(createApi(refreshToken), request)),
    getIngestUrl: (refreshToken, broadcastId) =>
      translateErrors('getIngestUrl', () => getIngestUrl(createApi(refreshToken), broadcastId)),
    getBroadcastStatus: (refreshToken, broadcastId) =>
      translateErrors('getBroadcastStatus', () => getBroadcastStatus(createApi(refreshToken), broadcastId)),
    endBroadcast: (refreshToken, broadcastId) =>
      translateErrors('endBroadcast', () => endBroadcast(createApi(refreshToken), broadcastId)),
  };
}
