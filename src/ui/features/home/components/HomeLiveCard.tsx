import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MatchSummary } from '../../../../data/api/endpoints.generated';
import { useIsRecordingDevice, useLiveMatchSummary } from '../../../../data/matches';
import { Button } from '../../../shared/components';
import { LiveMatchCard } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { WatchLiveButton } from '../../../shared/stream';

interface HomeLiveCardProps {
  summary: MatchSummary;
  /** Called when the feed must be fetched again. */
  onOutdated: () => unknown;
}

export function HomeLiveCard({ summary, onOutdated }: HomeLiveCardProps): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const match = useLiveMatchSummary(summary, onOutdated);
  const isRecordingDevice = useIsRecordingDevice(match.id);
  return (
    <LiveMatchCard match={match}>
      {isRecordingDevice && match.status !== 'scheduled' && (
        <Button
          icon="whistle"
          label={t('resumeRecording')}
          onPress={() => navigation.navigate('LiveConsole', { matchId: match.id })}
        />
      )}
      <WatchLiveButton stream={match.stream} variant={isRecordingDevice ? 'secondary' : 'primary'} />
    </LiveMatchCard>
  );
}
