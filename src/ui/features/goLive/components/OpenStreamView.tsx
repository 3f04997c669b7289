import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStopStreamMutation, type Match, type StreamSession } from '../../../../data/api/endpoints.generated';
import { Button, useToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';
import { WatchLiveButton } from '../../../shared/stream';
import { useConfirmStop } from '../hooks/useConfirmStop';
import { GoLivePage } from './GoLivePage';
import { StreamSummary } from './StreamSummary';

interface OpenStreamViewProps {
  match: Match;
  stream: StreamSession;
  /** Set when the stream is this user's. */
  onResume?: () => Promise<void>;
}

/** The match already has a stream: another player's, or this user's from before the app was closed. */
export function OpenStreamView({ match, stream, onResume }: OpenStreamViewProps): ReactElement {
  const { t } = useTranslation('goLive');
  const confirmStop = useConfirmStop();
  const showToast = useToast();
  const [stopStream, { isLoading: isStopping }] = useStopStreamMutation();
  const name = match.players.find(player => player.userId === stream.broadcasterId)?.displayName;

  async function stop(): Promise<void> {
    const result = (await confirmStop()) ? await stopStream({ id: stream.id }) : null;
    if (result?.error) {
      showToast(getErrorMessage(result.error), 'error');
    }
  }

  const footer = (
    <>
      {onResume ? (
        <Button icon="video" label={t('setup.openCamera')} onPress={() => void onResume()} />
      ) : (
        <WatchLiveButton stream={stream} />
      )}
      {(onResume !== undefined || match.permissions.isRecorder) && (
        <Button variant="dangerText" label={t('camera.stop')} loading={isStopping} onPress={() => void stop()} />
      )}
    </>
  );
  const busyTitle = name ? t('unavailable.busyTitle', { name }) : t('unavailable.busyTitleUnknown');
  return (
    <GoLivePage footer={footer}>
      <StreamSummary
        match={match}
        title={onResume ? t('setup.resumeTitle') : busyTitle}
        message={t(onResume ? 'setup.resumeMessage' : 'unavailable.busyMessage')}
      />
    </GoLivePage>
  );
}
