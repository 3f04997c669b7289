import { isStreamActive } from '@rondo/football-rules/stream';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useResumeStreamMutation,
  useSendStreamHeartbeatMutation,
  useStartStreamMutation,
  useStopStreamMutation,
  type Match,
  type StreamIngest,
  type StreamSession,
} from '../../../../data/api/endpoints.generated';
import { useToast } from '../../../shared/components';
import { useOwnStream } from './useOwnStream';
import type { StreamDetails } from './useStreamForm';

// Until the stream is live, each heartbeat is also the check that puts Watch live in front of viewers.
const READY_HEARTBEAT_INTERVAL_MS = 5000;
const LIVE_HEARTBEAT_INTERVAL_MS = 30_000;

interface BroadcastOptions {
  match: Match;
  details: StreamDetails;
  /** Whether video is reaching the ingest server. The server closes a stream whose heartbeats stop. */
  isSendingVideo: boolean;
  onEnded: (stream: StreamSession) => void;
}

export interface Broadcast {
  /** Null until `start` has succeeded. */
  ingest: StreamIngest | null;
  /** True when `start` continues the user's open stream instead of creating one. */
  isResumable: boolean;
  isStarting: boolean;
  startError: unknown;
  start: () => Promise<void>;
  /** Ends the video at once, whether or not the server can be reached. */
  stop: () => void;
}

export function useBroadcast({ match, details, isSendingVideo, onEnded }: BroadcastOptions): Broadcast {
  const { t } = useTranslation('goLive');
  const showToast = useToast();
  const ownStream = useOwnStream(match);
  const [startStream, startRequest] = useStartStreamMutation();
  const [resumeStream, resumeRequest] = useResumeStreamMutation();
  const [sendHeartbeat] = useSendStreamHeartbeatMutation();
  const [stopStream] = useStopStreamMutation();
  const [ingest, setIngest] = useState<StreamIngest | null>(null);
  const [startError, setStartError] = useState<unknown>(undefined);
  const stream = ingest?.stream;

  const receiveStream = useEffectEvent((update: StreamSession) => {
    if (update.id !== stream?.id) {
      return;
    }
    if (!isStreamActive(update)) {
      onEnded(update);
    } else if (update.status === 'live') {
      setIngest(previous => previous && { ...previous, stream: update });
    }
  });

  // The match's stream changes when the recorder or YouTube ends it.
  useEffect(() => void (match.stream && receiveStream(match.stream)), [match.stream]);

  const streamId = isSendingVideo ? stream?.id : undefined;
  const intervalMs = stream?.status === 'live' ? LIVE_HEARTBEAT_INTERVAL_MS : READY_HEARTBEAT_INTERVAL_MS;
  useEffect(() => {
    if (streamId === undefined) {
      return undefined;
    }
    const reportHeartbeat = (): void =>
      void sendHeartbeat({ id: streamId }).then(({ data }) => data && receiveStream(data));
    reportHeartbeat();
    const intervalId = setInterval(reportHeartbeat, intervalMs);
    return () => clearInterval(intervalId);
  }, [streamId, intervalMs, sendHeartbeat]);

  async function start(): Promise<void> {
    setStartError(undefined);
    const { data, error } = await (ownStream
      ? resumeStream({ id: ownStream.id })
      : startStream({ id: match.id, body: details }));
    setIngest(data ?? null);
    setStartError(error);
  }

  function stop(): void {
    if (stream) {
      void stopStream({ id: stream.id }).then(({ error }) => error && showToast(t('camera.stopUnconfirmed'), 'info'));
      onEnded({ ...stream, status: 'ended', watchUrl: stream.status === 'live' ? stream.watchUrl : null });
    }
  }

  const isStarting = startRequest.isLoading || resumeRequest.isLoading;
  return { ingest, isResumable: ownStream !== null && !isStarting, isStarting, startError, start, stop };
}
