import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VideoState } from '../../../../device/streamGateway';
import { Banner } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';

interface CameraNoticeProps {
  startError: unknown;
  videoState: VideoState;
  isRecording: boolean;
  onRestartCamera: () => void;
}

/** Explains why no video is going out. */
export function CameraNotice({
  startError,
  videoState,
  isRecording,
  onRestartCamera,
}: CameraNoticeProps): ReactElement | null {
  const { t } = useTranslation(['goLive', 'common']);
  if (videoState === 'cameraFailed' || videoState === 'connectionFailed') {
    const reason = t(`camera.${videoState}`);
    return (
      <Banner
        tone="error"
        message={isRecording ? `${reason} ${t('camera.recordingContinues')}` : reason}
        actions={[{ label: t('common:retry'), onPress: onRestartCamera }]}
      />
    );
  }
  if (startError !== undefined) {
    return <Banner tone="error" title={t('camera.refusedTitle')} message={getErrorMessage(startError)} />;
  }
  return videoState === 'reconnecting' ? (
    <Banner tone="warning" icon="signal-off" message={t('camera.reconnecting')} />
  ) : null;
}
