import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StreamSession } from '../../../data/api/endpoints.generated';
import { Button, type ButtonProps } from '../components';
import { useOpenYouTube } from './useOpenYouTube';

interface WatchLiveButtonProps extends Pick<ButtonProps, 'variant'> {
  stream: StreamSession | null;
  viewerCount?: number;
}

/** Renders nothing unless the stream is live. */
export function WatchLiveButton({ stream, viewerCount = 0, variant }: WatchLiveButtonProps): ReactElement | null {
  const { t } = useTranslation('goLive');
  const openYouTube = useOpenYouTube();
  const watchUrl = stream?.status === 'live' ? stream.watchUrl : null;
  if (watchUrl === null) {
    return null;
  }
  const label = viewerCount > 0 ? t('watchLiveCount', { count: viewerCount }) : t('watchLive');
  return <Button icon="play" variant={variant} label={label} onPress={() => openYouTube(watchUrl)} />;
}
