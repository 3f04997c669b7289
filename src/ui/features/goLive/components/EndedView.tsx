import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match, StreamSession } from '../../../../data/api/endpoints.generated';
import { Button } from '../../../shared/components';
import { formatMatchTitle } from '../../../shared/match';
import { useOpenShareSheet } from '../../../shared/sharing';
import { useReturnToMatch } from '../hooks/useReturnToMatch';
import { GoLivePage } from './GoLivePage';
import { StreamSummary } from './StreamSummary';

interface EndedViewProps {
  match: Match;
  stream: StreamSession;
  onRestart: () => void;
}

export function EndedView({ match, stream, onRestart }: EndedViewProps): ReactElement {
  const { t } = useTranslation('goLive');
  const openShareSheet = useOpenShareSheet();
  const returnToMatch = useReturnToMatch();
  const hasFailed = stream.status === 'failed';
  const replayUrl = hasFailed ? null : stream.watchUrl;
  const endedMessage = t(replayUrl ? 'ended.replayMessage' : 'ended.unairedMessage');

  const footer = (
    <>
      <Button label={t('unavailable.back')} onPress={returnToMatch} />
      {replayUrl ? (
        <Button
          variant="secondary"
          icon="share-variant-outline"
          label={t('ended.share')}
          onPress={() => openShareSheet({ message: formatMatchTitle(match), url: replayUrl })}
        />
      ) : null}
      {match.permissions.canStream && <Button variant="text" label={t('ended.again')} onPress={onRestart} />}
    </>
  );
  return (
    <GoLivePage footer={footer}>
      <StreamSummary
        match={match}
        title={t(hasFailed ? 'ended.failedTitle' : 'ended.title')}
        message={hasFailed ? t('ended.failedMessage') : endedMessage}
      />
    </GoLivePage>
  );
}
