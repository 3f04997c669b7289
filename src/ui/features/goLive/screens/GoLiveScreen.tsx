import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Match, StreamSession } from '../../../../data/api/endpoints.generated';
import { MatchLoader } from '../../../shared/match';
import { useRouteParams } from '../../../shared/navigation';
import { CameraView } from '../components/CameraView';
import { EndedView } from '../components/EndedView';
import { PermissionPrompt } from '../components/PermissionPrompt';
import { SetupSkeleton, SetupView } from '../components/SetupView';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useStreamForm } from '../hooks/useStreamForm';

function GoLiveFlow({ match }: { match: Match }): ReactElement {
  const form = useStreamForm(match);
  const camera = useCameraAccess();
  const [endedStream, setEndedStream] = useState<StreamSession | null>(null);

  function handleEnded(stream: StreamSession): void {
    form.reset(form.getValues());
    camera.close();
    setEndedStream(stream);
  }

  if (endedStream) {
    return <EndedView match={match} stream={endedStream} onRestart={() => setEndedStream(null)} />;
  }
  if (camera.status === 'open') {
    return <CameraView match={match} details={form.getValues()} onClose={camera.close} onEnded={handleEnded} />;
  }
  if (camera.status === 'blocked') {
    return <PermissionPrompt onDismiss={camera.close} />;
  }
  return (
    <FormProvider {...form}>
      <SetupView match={match} onOpenCamera={camera.open} />
    </FormProvider>
  );
}

export function GoLiveScreen(): ReactElement {
  const { t } = useTranslation('goLive');
  const { matchId } = useRouteParams<'GoLive'>();
  return (
    <MatchLoader matchId={matchId} title={t('title')} skeleton={<SetupSkeleton />}>
      {match => <GoLiveFlow match={match} />}
    </MatchLoader>
  );
}
