import type { StreamPrivacy, StreamStatus } from '@rondo/football-rules/stream';

export const STREAM_ERROR_CODES = [
  'YOUTUBE_GRANT_REVOKED',
  'YOUTUBE_PERMISSION_MISSING',
  'YOUTUBE_NO_CHANNEL',
  'YOUTUBE_LIVE_NOT_ENABLED',
  'YOUTUBE_LIVE_BLOCKED',
  'YOUTUBE_TITLE_INVALID',
  'YOUTUBE_STREAM_INACTIVE',
  'YOUTUBE_RATE_LIMITED',
  'YOUTUBE_QUOTA_EXCEEDED',
  'YOUTUBE_UNAVAILABLE',
] as const;

export type StreamErrorCode = (typeof STREAM_ERROR_CODES)[number];

const TRANSIENT_CODES: StreamErrorCode[] = [
  'YOUTUBE_STREAM_INACTIVE',
  'YOUTUBE_RATE_LIMITED',
  'YOUTUBE_QUOTA_EXCEEDED',
  'YOUTUBE_UNAVAILABLE',
];

/** The only error that a StreamGateway throws. It holds no token or stream key, so it is safe to log. */
export class StreamGatewayError extends Error {
  constructor(
    readonly code: StreamErrorCode,
    message: string,
  ) {
    super(message);
  }

  get isTransient(): boolean {
    return TRANSIENT_CODES.includes(this.code);
  }
}

export const OAUTH_CALLBACK_PATH = '/youtube/callback';

export interface ChannelGrant {
  refreshToken: string;
  channelTitle: string;
}

export interface BroadcastRequest {
  title: string;
  privacy: StreamPrivacy;
  scheduledStartTime: Date;
}

export interface Broadcast {
  broadcastId: string;
  watchUrl: string;
  /** Contains the stream key. Return it to the broadcaster only, and never store or log it. */
  ingestUrl: string;
}

export interface StreamGateway {
  /** The page at the URL redirects to OAUTH_CALLBACK_PATH with `state` and, after consent, `code`. */
  createAuthorizationUrl(request: { state: string; codeVerifier: string }): string;
  exchangeCode(request: { code: string; codeVerifier: string }): Promise<ChannelGrant>;
  /** Succeeds if the grant is already revoked. */
  revokeGrant(refreshToken: string): Promise<void>;
  /** Throws the reason why the channel cannot stream, if there is one. */
  checkEligibility(refreshToken: string): Promise<void>;
  /** The broadcast goes live by itself once video arrives at its `ingestUrl`. */
  createBroadcast(refreshToken: string, request: BroadcastRequest): Promise<Broadcast>;
  getIngestUrl(refreshToken: string, broadcastId: string): Promise<string>;
  getBroadcastStatus(refreshToken: string, broadcastId: string): Promise<StreamStatus>;
  /** Succeeds if the broadcast has already ended. */
  endBroadcast(refreshToken: string, broadcastId: string): Promise<void>;
}
