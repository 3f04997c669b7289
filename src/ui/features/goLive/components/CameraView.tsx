import { hasEnded } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match, StreamSession } from '../../../../data/api/endpoints.generated';
import type { VideoState } from '../../../../device/streamGateway';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { Button } from '../../../shared/components';
import { useScoreAnnouncement } from '../../../shared/match';
import { RecorderSheets, SyncBanner, useRecorder } from '../../../shared/recording';
import { useOpenShareSheet } from '../../../shared/sharing';
import { RADIUS, SPACING } from '../../../shared/theme';
import { useBroadcast } from '../hooks/useBroadcast';
import { useCameraScreen } from '../hooks/useCameraScreen';
import { useConfirmStop } from '../hooks/useConfirmStop';
import { useLineupToggle } from '../hooks/useLineupToggle';
import type { StreamDetails } from '../hooks/useStreamForm';
import { hasLineup } from '../overlay/overlayContent';
import { StreamOverlay } from '../overlay/StreamOverlay';
import { BroadcastStatus } from './BroadcastStatus';
import { CameraButton, StopButton } from './CameraButton';
import { CameraLayout } from './CameraLayout';
import { CameraNotice } from './CameraNotice';
import { RecorderControls } from './RecorderControls';

interface CameraViewProps {
  match: Match;
  details: StreamDetails;
  /** Called when the user leaves without having started. */
  onClose: () => void;
  onEnded: (stream: StreamSession) => void;
}

export function CameraView({ match, details, onClose, onEnded }: CameraViewProps): ReactElement {
  const { t } = useTranslation(['goLive', 'recording']);
  const { streamGateway } = useDeviceServices();
  const openShareSheet = useOpenShareSheet();
  const confirmStop = useConfirmStop();
  const recorder = useRecorder(match);
  const [videoState, setVideoState] = useState<VideoState>('idle');
  const [cameraKey, setCameraKey] = useState(0);
  const [overlayImage, setOverlayImage] = useState<string | null>(null);
  const [isMuted, setIsMuted] = useState(false);
  const [isLineupShown, toggleLineup] = useLineupToggle(match);
  const broadcast = useBroadcast({
    match,
    details,
    onEnded,
    isSendingVideo: videoState === 'good' || videoState === 'weak',
  });
  const { ingest } = broadcast;
  const watchUrl = ingest?.stream.watchUrl;
  const isRecording = match.permissions.isRecordingDevice && !hasEnded(match.status);

  const requestStop = (): void => void confirmStop().then(isConfirmed => isConfirmed && broadcast.stop());
  // Closing during the start request would leave a broadcast open without a camera.
  const requestClose = (): void => void (broadcast.isStarting || onClose());
  useCameraScreen(ingest ? requestStop : requestClose);
  useScoreAnnouncement(match);

  function restartCamera(): void {
    setVideoState('idle');
    setCameraKey(key => key + 1);
  }

  const video = (
    <>
      <streamGateway.BroadcastCamera
        key={cameraKey}
        ingestUrl={ingest?.ingestUrl ?? null}
        isMuted={isMuted}
        overlayImage={overlayImage}
        onStateChange={setVideoState}
      />
      <StreamOverlay
        match={match}
        isLineupShown={isLineupShown}
        onDraw={svg => void streamGateway.exportOverlay(svg).then(setOverlayImage)}
      />
    </>
  );

  const cornerControl = watchUrl ? (
    <CameraButton
      icon="share-variant-outline"
      label={t('camera.share')}
      onPress={() => openShareSheet({ message: details.title, url: watchUrl })}
    />
  ) : (
    <CameraButton icon="close" label={t('camera.close')} disabled={broadcast.isStarting} onPress={onClose} />
  );

  const bottomControls = (
    <>
      {hasLineup(match) && (
        <CameraButton icon="account-group" label={t('camera.lineups')} isOn={isLineupShown} onPress={toggleLineup} />
      )}
      <CameraButton
        icon={isMuted ? 'microphone-off' : 'microphone'}
        label={t('camera.mute')}
        isOn={isMuted}
        onPress={() => setIsMuted(!isMuted)}
      />
      {isRecording && recorder.lastEvent && (
        <CameraButton icon="undo" label={t('recording:undo')} onPress={() => void recorder.undo()} />
      )}
      {ingest ? (
        <StopButton label={t('camera.stop')} onPress={requestStop} />
      ) : (
        <Button
          variant="danger"
          icon="access-point"
          label={t(broadcast.isResumable ? 'camera.resume' : 'camera.start')}
          loading={broadcast.isStarting}
          disabled={videoState === 'cameraFailed'}
          onPress={() => void broadcast.start()}
          style={{ borderRadius: RADIUS.pill, paddingHorizontal: SPACING.xl }}
        />
      )}
    </>
  );

  return (
    <>
      <CameraLayout
        video={video}
        status={<BroadcastStatus broadcast={broadcast} videoState={videoState} viewerCount={match.viewerCount} />}
        cornerControl={cornerControl}
        notice={
          <>
            <CameraNotice
              startError={broadcast.startError}
              videoState={videoState}
              isRecording={isRecording}
              onRestartCamera={restartCamera}
            />
            {isRecording && <SyncBanner match={match} />}
          </>
        }
        sideControls={isRecording && <RecorderControls recorder={recorder} />}
        bottomControls={bottomControls}
      />
      <RecorderSheets recorder={recorder} />
    </>
  );
}
