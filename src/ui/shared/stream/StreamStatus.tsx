import { hasEnded } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../data/api/endpoints.generated';
import { Button, Column, Tag } from '../components';
import { useOpenYouTube } from './useOpenYouTube';
import { WatchLiveButton } from './WatchLiveButton';

/** What a viewer needs to know about a match's latest stream. */
export function StreamStatus({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation('goLive');
  const openYouTube = useOpenYouTube();
  if (!match.stream) {
    return null;
  }
  const { status, watchUrl } = match.stream;
  if (status === 'live') {
    const variant = match.permissions.isRecorder ? 'secondary' : 'primary';
    return <WatchLiveButton variant={variant} stream={match.stream} viewerCount={match.viewerCount} />;
  }
  if (status === 'ended') {
    return watchUrl === null ? null : (
      <Button
        compact
        variant="secondary"
        icon="youtube"
        label={t('watchReplay')}
        onPress={() => openYouTube(watchUrl)}
      />
    );
  }
  return hasEnded(match.status) ? null : (
    <Column align="center">
      <Tag icon={status === 'ready' ? 'access-point' : 'access-point-off'} label={t(`status.${status}`)} />
    </Column>
  );
}
