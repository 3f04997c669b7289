import { RtmpError } from '../RtmpError';
import type { TransportEndpoint } from './transport';

export interface RtmpTarget {
  endpoint: TransportEndpoint;
  app: string;
  /** The URL without the stream key. */
  tcUrl: string;
  streamKey: string;
}

// React Native's URL class parses only http and https.
const RTMP_URL_PATTERN = /^(rtmps?):\/\/([a-z0-9.-]+)(?::(\d{1,5}))?\/(\S+)\/([^/\s]+)$/;

export function parseRtmpUrl(url: string): RtmpTarget {
  const [, scheme, host, portText, app, streamKey] = RTMP_URL_PATTERN.exec(url) ?? [];
  const useTls = scheme === 'rtmps';
  const port = Number(portText ?? (useTls ? 443 : 1935));
  if (!host || !app || !streamKey || port < 1 || port > 65535) {
    // The value is omitted because it contains the stream key.
    throw new RtmpError('INVALID_URL', 'url must have the form rtmp[s]://host[:port]/app/streamKey');
  }
  return { endpoint: { host, port, useTls }, app, tcUrl: url.slice(0, -streamKey.length - 1), streamKey };
}
