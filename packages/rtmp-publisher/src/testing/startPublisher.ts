import { RtmpPublisher } from '../RtmpPublisher';
import { SETTINGS } from './packets';
import { ScriptedPeer } from './ScriptedPeer';

export const STREAM_KEY = 'secret-stream-key';

/** Starts a publisher whose every connection attempt appends a ScriptedPeer to `peers`. */
export function startPublisher() {
  const peers = [];
  const listener = {
    onStateChange: jest.fn(),
    onStatistics: jest.fn(),
    onVideoBitrateChange: jest.fn(),
    onKeyframeRequired: jest.fn(),
  };
  const publisher = new RtmpPublisher({
    url: `rtmps://ingest.example/live2/${STREAM_KEY}`,
    settings: SETTINGS,
    listener,
    connectTransport: (endpoint, transportListener) => {
      peers.push(new ScriptedPeer());
      return peers.at(-1).connectTransport(endpoint, transportListener);
    },
  });
  publisher.start();
  return { publisher, listener, peers, peer: peers[0], getState: () => listener.onStateChange.mock.lastCall[0] };
}
