import type { youtube_v3 } from '@googleapis/youtube';
import type { StreamStatus } from '@rondo/football-rules/stream';
import type { Broadcast, BroadcastRequest } from '../streamGateway';
import { ignoreReason, requireField } from './errors';

type YouTubeApi = youtube_v3.Youtube;

export async function createBroadcast(api: YouTubeApi, request: BroadcastRequest): Promise<Broadcast> {
  const { title, privacy, scheduledStartTime } = request;
  const broadcast = await api.liveBroadcasts.insert({
    part: ['snippet', 'status', 'contentDetails'],
    requestBody: {
      snippet: { title, scheduledStartTime: scheduledStartTime.toISOString() },
      status: { privacyStatus: privacy, selfDeclaredMadeForKids: false },
      // Auto-stop would end the broadcast after about a minute without signal.
      contentDetails: { enableAutoStart: true, enableAutoStop: false, monitorStream: { enableMonitorStream: false } },
    },
  });
  const broadcastId = requireField(broadcast.data.id, 'broadcast id');

  try {
    const stream = await api.liveStreams.insert({
      part: ['snippet', 'cdn', 'contentDetails'],
      requestBody: {
        snippet: { title },
        cdn: { ingestionType: 'rtmp', resolution: '720p', frameRate: '30fps' },
        contentDetails: { isReusable: false },
      },
    });
    await api.liveBroadcasts.bind({
      part: ['id'],
      id: broadcastId,
      streamId: requireField(stream.data.id, 'stream id'),
    });
    const watchUrl = `https://www.youtube.com/watch?v=${encodeURIComponent(broadcastId)}`;
    return { broadcastId, watchUrl, ingestUrl: buildIngestUrl(stream.data) };
  } catch (error) {
    // The broadcast would stay on the channel as upcoming. The caller needs the first error, not this call's.
    await Promise.allSettled([api.liveBroadcasts.delete({ id: broadcastId })]);
    throw error;
  }
}

export async function getIngestUrl(api: YouTubeApi, broadcastId: string): Promise<string> {
  const broadcast = await findBroadcast(api, broadcastId);
  const streamId = requireField(broadcast?.contentDetails?.boundStreamId, 'boundStreamId');
  const streams = await api.liveStreams.list({ part: ['cdn'], id: [streamId] });
  return buildIngestUrl(streams.data.items?.[0]);
}

export async function getBroadcastStatus(api: YouTubeApi, broadcastId: string): Promise<StreamStatus> {
  const lifeCycleStatus = (await findBroadcast(api, broadcastId))?.status?.lifeCycleStatus;
  // A missing broadcast was deleted by its owner.
  if (!lifeCycleStatus || lifeCycleStatus === 'complete') return 'ended';
  if (lifeCycleStatus === 'revoked') return 'failed';
  return lifeCycleStatus === 'live' ? 'live' : 'ready';
}

/** A broadcast that never went live cannot be completed and has no recording, so it is deleted. */
export async function endBroadcast(api: YouTubeApi, broadcastId: string): Promise<void> {
  const status = await getBroadcastStatus(api, broadcastId);
  if (status === 'ready') {
    await api.liveBroadcasts.delete({ id: broadcastId }).catch(ignoreReason('liveBroadcastNotFound'));
  } else if (status === 'live') {
    await api.liveBroadcasts
      .transition({ part: ['status'], id: broadcastId, broadcastStatus: 'complete' })
      .catch(ignoreReason('redundantTransition'));
  }
}

async function findBroadcast(api: YouTubeApi, id: string): Promise<youtube_v3.Schema$LiveBroadcast | undefined> {
  const broadcasts = await api.liveBroadcasts.list({ part: ['status', 'contentDetails'], id: [id] });
  return broadcasts.data.items?.[0];
}

function buildIngestUrl(stream: youtube_v3.Schema$LiveStream | undefined): string {
  const { rtmpsIngestionAddress, streamName } = requireField(stream?.cdn?.ingestionInfo, 'ingestionInfo');
  return `${requireField(rtmpsIngestionAddress, 'rtmpsIngestionAddress')}/${requireField(streamName, 'streamName')}`;
}
