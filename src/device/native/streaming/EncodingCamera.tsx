import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { Camera, type CameraOutput, type Constraint } from 'react-native-vision-camera';
import type { BroadcastCameraProps } from '../../streamGateway';
import { MEDIA_SETTINGS, VideoPipeline } from './VideoPipeline';

interface RunningPipeline {
  pipeline: VideoPipeline;
  outputs: CameraOutput[];
  constraints: Constraint[];
}

/** Returns null until the encoder is ready for frames. Its errors go to the enclosing error boundary. */
function useRunningPipeline(): RunningPipeline | null {
  const { showBoundary } = useErrorBoundary();
  const [running, setRunning] = useState<RunningPipeline | null>(null);
  useEffect(() => {
    const pipeline = new VideoPipeline();
    let isMounted = true;
    const handleError = (error: unknown): void => void (isMounted && showBoundary(error));
    pipeline.start(handleError).then(output => {
      const constraints = [{ fps: MEDIA_SETTINGS.frameRate }, { resolutionBias: output }];
      if (isMounted) setRunning({ pipeline, outputs: [output], constraints });
    }, handleError);
    return () => {
      isMounted = false;
      void pipeline.encoder.stopEncoding();
    };
  }, [showBoundary]);
  return running;
}

export function EncodingCamera(props: BroadcastCameraProps): ReactElement | null {
  const { ingestUrl, isMuted, overlayImage } = props;
  const { showBoundary } = useErrorBoundary();
  const running = useRunningPipeline();
  const pipeline = running?.pipeline;
  // The system takes the camera away for another app or an overheated phone, and no frames arrive meanwhile.
  const [isInterrupted, setIsInterrupted] = useState(false);
  const reportState = useEffectEvent(props.onStateChange);

  // These precede publishing, so that the first frames sent are already muted and overlaid.
  useEffect(() => pipeline?.encoder.setMuted(isMuted), [pipeline, isMuted]);
  useEffect(() => {
    if (overlayImage !== null) pipeline?.encoder.setOverlayImage(overlayImage);
  }, [pipeline, overlayImage]);
  useEffect(() => {
    if (ingestUrl === null) return undefined;
    if (isInterrupted) {
      reportState('reconnecting');
      return undefined;
    }
    return pipeline?.publish(ingestUrl, state => reportState(state));
  }, [pipeline, ingestUrl, isInterrupted]);

  return (
    running && (
      <Camera
        isActive
        device="back"
        outputs={running.outputs}
        constraints={running.constraints}
        orientationSource="interface"
        resizeMode="cover"
        enableNativeZoomGesture
        onError={showBoundary}
        onInterruptionStarted={() => setIsInterrupted(true)}
        onInterruptionEnded={() => setIsInterrupted(false)}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
