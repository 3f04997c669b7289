import { createStreamEncoder } from '@rondo/video-encoder';
import { act, render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { AppState } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import { MessageType } from '../../../../packages/rtmp-publisher/src/chunk/message';
import { buildKeyframe, buildParameterSets } from '../../../../packages/rtmp-publisher/src/testing/packets';
import { ScriptedPeer } from '../../../../packages/rtmp-publisher/src/testing/ScriptedPeer';
import { DeviceServicesContext } from '../../useDeviceServices';
import { CameraBoundary } from './CameraBoundary';
import { EncodingCamera } from './EncodingCamera';

jest.mock('@rondo/video-encoder', () => ({ createStreamEncoder: jest.fn() }));
jest.mock('react-native-tcp-socket', () => ({ connectTLS: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({ Camera: 'Camera' }));

const INGEST_URL = 'rtmps://ingest.example/live2/key';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
});
afterEach(() => jest.clearAllTimers());

/** Puts a ScriptedPeer behind the socket library's interface. */
function mockSocket() {
  const peer = new ScriptedPeer();
  TcpSocket.connectTLS.mockImplementation((endpoint, onOpen) => {
    const socket = Object.assign(new EventEmitter(), {
      write: (text, encoding, onWritten) => peer.write(Buffer.from(text, encoding), onWritten),
      destroy: () => peer.close(),
    });
    peer.connectTransport(endpoint, {
      onOpen,
      onData: bytes => socket.emit('data', bytes),
      onClose: () => socket.emit('end'),
    });
    return socket;
  });
  return peer;
}

async function renderCamera(props = {}, startEncoding = jest.fn().mockResolvedValue(undefined)) {
  const methodNames = ['stopEncoding', 'setMuted', 'setOverlayImage', 'setVideoBitrate', 'requestKeyframe'];
  const encoder = {
    ...Object.fromEntries(methodNames.map(name => [name, jest.fn()])),
    startEncoding,
    createCameraOutput: () => 'output',
  };
  createStreamEncoder.mockReturnValue(encoder);
  const peer = mockSocket();
  const onStateChange = jest.fn();
  const cameraProps = { ingestUrl: null, isMuted: false, overlayImage: null, onStateChange, ...props };
  render(
    <DeviceServicesContext value={{ errorReporter: { captureError: jest.fn() } }}>
      <CameraBoundary {...cameraProps}>
        <EncodingCamera {...cameraProps} />
      </CameraBoundary>
    </DeviceServicesContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(500));
  const emitVideo = ({ data, timestampUs }) =>
    startEncoding.mock.lastCall[1]({ format: 'annexB', data: data.buffer, timestampUs });
  return { encoder, peer, emitVideo, getState: () => onStateChange.mock.lastCall?.[0] };
}

function changeAppState(state) {
  AppState.currentState = state;
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

describe('the phone camera', () => {
  it("previews with the encoder's output without connecting", async () => {
    await renderCamera();

    expect(screen.root.props.outputs).toEqual(['output']);
    expect(TcpSocket.connectTLS).not.toHaveBeenCalled();
  });

  it('passes mute and the overlay to the encoder', async () => {
    const { encoder } = await renderCamera({ isMuted: true, overlayImage: 'png' });

    expect(encoder.setMuted).toHaveBeenCalledWith(true);
    expect(encoder.setOverlayImage).toHaveBeenCalledWith('png');
  });

  it('delivers a large keyframe intact over TLS', async () => {
    const { peer, emitVideo } = await renderCamera({ ingestUrl: INGEST_URL });
    peer.acceptPublish();

    emitVideo(buildParameterSets());
    emitVideo(buildKeyframe(0, 100_000));

    expect(TcpSocket.connectTLS.mock.lastCall[0]).toEqual({ host: 'ingest.example', port: 443 });
    expect(Buffer.from(peer.getMessages(MessageType.video).at(-1).payload.subarray(9)).toString()).toBe(
      'e'.repeat(100_000),
    );
  });

  it('reports a connection that the server ends', async () => {
    const { peer, getState } = await renderCamera({ ingestUrl: INGEST_URL });
    peer.acceptPublish();

    peer.listener.onClose();

    expect(getState()).toBe('reconnecting');
  });

  it('reports an encoder that cannot start', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    const { getState } = await renderCamera({}, jest.fn().mockRejectedValue(new Error('No H.264 encoder')));

    expect(getState()).toBe('cameraFailed');
  });

  it('releases the encoder and the socket in the background', async () => {
    const { encoder, peer, getState } = await renderCamera({ ingestUrl: INGEST_URL });

    await changeAppState('background');

    expect(encoder.stopEncoding).toHaveBeenCalledTimes(1);
    expect([peer.isClosed, getState()]).toEqual([true, 'reconnecting']);
  });

  it('stops publishing while the system interrupts the camera', async () => {
    const { peer, getState } = await renderCamera({ ingestUrl: INGEST_URL });
    peer.acceptPublish();

    act(() => screen.root.props.onInterruptionStarted());

    expect(getState()).toBe('reconnecting');
    expect(peer.getCommands().at(-1)[0]).toBe('deleteStream');
  });

  it('publishes again when the interruption ends', async () => {
    await renderCamera({ ingestUrl: INGEST_URL });
    act(() => screen.root.props.onInterruptionStarted());

    act(() => screen.root.props.onInterruptionEnded());

    expect(TcpSocket.connectTLS).toHaveBeenCalledTimes(2);
  });

  it('keeps encoding while the app is only inactive', async () => {
    const { encoder } = await renderCamera({ ingestUrl: INGEST_URL });

    await changeAppState('inactive');

    expect(encoder.stopEncoding).not.toHaveBeenCalled();
  });
});
