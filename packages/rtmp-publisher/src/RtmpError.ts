export type RtmpErrorCode =
  'INVALID_URL' | 'PROTOCOL_VIOLATION' | 'CONNECTION_LOST' | 'TIMEOUT' | 'NAME_IN_USE' | 'REJECTED';

/** The message never contains the stream key, so it is safe to log. */
export class RtmpError extends Error {
  constructor(
    readonly code: RtmpErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RtmpError';
  }
}
