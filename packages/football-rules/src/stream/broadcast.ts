export const STREAM_STATUSES = ['ready', 'live', 'ended', 'failed'] as const;
export type StreamStatus = (typeof STREAM_STATUSES)[number];

export const STREAM_PRIVACIES = ['private', 'unlisted', 'public'] as const;
export type StreamPrivacy = (typeof STREAM_PRIVACIES)[number];

export const STREAM_TITLE_LENGTH = { min: 1, max: 100 };

/** YouTube refuses a title with angle brackets. */
export const STREAM_TITLE_PATTERN = /^[^<>]*$/;

export function isStreamActive(stream: { status: StreamStatus } | null | undefined): boolean {
  return stream?.status === 'ready' || stream?.status === 'live';
}
