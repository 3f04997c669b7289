import type { StreamStatus } from '@rondo/football-rules/stream';
import {
  OAUTH_CALLBACK_PATH,
  StreamGatewayError,
  type Broadcast,
  type ChannelGrant,
  type StreamErrorCode,
  type StreamGateway,
} from '../../src/gateways/streamGateway';
import { generateToken } from '../../src/tokens';

/** Consents at once, and reports a broadcast as live from the first time that it is asked. */
export class FakeStreamGateway implements StreamGateway {
  readonly broadcastStatuses = new Map<string, StreamStatus>();
  readonly revokedTokens = new Set<string>();
  /** Every call with one of these refresh tokens is refused. */
  readonly refusalsByToken = new Map<string, StreamErrorCode | null>();

  constructor(private readonly publicUrl: string) {}

  createAuthorizationUrl({ state }: { state: string }): string {
    return new URL(`${OAUTH_CALLBACK_PATH}?state=${state}&code=fake-code`, this.publicUrl).href;
  }

  exchangeCode(): Promise<ChannelGrant> {
    return Promise.resolve({ refreshToken: `fake-refresh-token-${generateToken()}`, channelTitle: 'Sunday League TV' });
  }

  revokeGrant(refreshToken: string): Promise<void> {
    this.revokedTokens.add(refreshToken);
    return Promise.resolve();
  }

  checkEligibility(refreshToken: string): Promise<void> {
    const code = this.revokedTokens.has(refreshToken)
      ? 'YOUTUBE_GRANT_REVOKED'
      : this.refusalsByToken.get(refreshToken);
    return code ? Promise.reject(new StreamGatewayError(code, `The fake refuses with ${code}`)) : Promise.resolve();
  }

  async createBroadcast(refreshToken: string): Promise<Broadcast> {
    const broadcastId = generateToken().slice(0, 11);
    const ingestUrl = await this.getIngestUrl(refreshToken, broadcastId);
    return { broadcastId, watchUrl: `https://youtube.example/watch?v=${broadcastId}`, ingestUrl };
  }

  async getIngestUrl(refreshToken: string, broadcastId: string): Promise<string> {
    await this.checkEligibility(refreshToken);
    return `rtmp://localhost/live/fake-stream-key-${broadcastId}`;
  }

  async getBroadcastStatus(refreshToken: string, broadcastId: string): Promise<StreamStatus> {
    await this.checkEligibility(refreshToken);
    return this.broadcastStatuses.get(broadcastId) ?? 'live';
  }

  async endBroadcast(refreshToken: string, broadcastId: string): Promise<void> {
    await this.checkEligibility(refreshToken);
    this.broadcastStatuses.set(broadcastId, 'ended');
  }
}
