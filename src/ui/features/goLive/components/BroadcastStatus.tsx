import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VideoState } from '../../../../device/streamGateway';
import { LivePill, Row, Tag } from '../../../shared/components';
import type { Broadcast } from '../hooks/useBroadcast';

interface BroadcastStatusProps {
  broadcast: Broadcast;
  videoState: VideoState;
  viewerCount: number;
}

function StatusPills({ broadcast, videoState, viewerCount }: BroadcastStatusProps): ReactElement {
  const { t } = useTranslation('goLive');
  if (!broadcast.ingest) {
    return <Tag label={t(broadcast.isStarting ? 'camera.starting' : 'camera.notLive')} />;
  }
  switch (videoState) {
    case 'idle':
    case 'connecting':
      return <Tag label={t('camera.starting')} />;
    case 'reconnecting':
      return <Tag tone="warning" icon="signal-off" label={t('camera.health.reconnecting')} />;
    case 'connectionFailed':
    case 'cameraFailed':
      return <Tag tone="error" icon="access-point-off" label={t('camera.offAir')} />;
    case 'good':
    case 'weak':
      return (
        <>
          <Tag
            tone={videoState === 'good' ? 'success' : 'warning'}
            icon={videoState === 'good' ? 'signal-cellular-3' : 'signal-cellular-1'}
            label={t(`camera.health.${videoState}`)}
          />
          {broadcast.ingest.stream.status === 'live' ? (
            <LivePill label={viewerCount > 0 ? t('camera.liveCount', { count: viewerCount }) : t('camera.live')} />
          ) : (
            <Tag label={t('camera.waiting')} />
          )}
        </>
      );
  }
}

/** Says "LIVE" only while YouTube has confirmed it and video is being sent. */
export function BroadcastStatus(props: BroadcastStatusProps): ReactElement {
  return (
    <Row role="status" gap="sm">
      <StatusPills {...props} />
    </Row>
  );
}
