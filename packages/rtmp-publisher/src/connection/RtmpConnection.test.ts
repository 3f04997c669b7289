import { ByteReader, encodeUint } from '../bytes';
import { MessageType } from '../chunk/message';
import { S1, SERVER_HANDSHAKE, STREAM_ID } from '../testing/ScriptedPeer';
import { startPublisher, STREAM_KEY } from '../testing/startPublisher';
import { PUBLISH_TIMEOUT_MS } from './RtmpConnection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('echoes S1 once when the handshake arrives byte by byte', () => {
  const { peer } = startPublisher();

  peer.listener.onOpen();
  SERVER_HANDSHAKE.forEach(byte => peer.listener.onData(Uint8Array.of(byte)));

  expect(peer.writes[1]).toEqual(S1);
  expect(peer.getCommands().map(([name]) => name)).toEqual(['connect']);
});

it('closes a connection to a server that does not speak RTMP', () => {
  const { peer, getState } = startPublisher();

  peer.listener.onOpen();
  peer.listener.onData(Buffer.from('HTTP/1.1 400 Bad Request'));

  expect(getState().error.code).toBe('PROTOCOL_VIOLATION');
  expect(peer.isClosed).toBe(true);
});

it('publishes on the stream id that createStream returned', () => {
  const { peer } = startPublisher();

  peer.acceptConnection();

  expect(peer.getCommands().at(-1)).toEqual(['publish', 0, null, STREAM_KEY, 'live']);
  expect(peer.getMessages().at(-1).streamId).toBe(STREAM_ID);
});

it('ignores onBWDone and an error for releaseStream', () => {
  const { peer, getState } = startPublisher();
  peer.acceptConnection();

  peer.sendCommand('onBWDone', 0, null);
  peer.replyTo('releaseStream', '_error', { level: 'error', code: 'NetConnection.Call.Failed' });
  peer.sendStatus('status', 'NetStream.Publish.Start');

  expect(getState()).toEqual({ status: 'publishing' });
});

it('times out without NetStream.Publish.Start', () => {
  const { peer, getState } = startPublisher();
  peer.acceptConnection();

  jest.advanceTimersByTime(PUBLISH_TIMEOUT_MS);

  expect(getState()).toMatchObject({ status: 'reconnecting', error: { code: 'TIMEOUT' } });
});

it('answers a ping with its timestamp', () => {
  const { peer } = startPublisher();
  peer.acceptPublish();

  peer.sendMessage(MessageType.userControl, Uint8Array.of(0, 6, 1, 2, 3, 4));

  expect(peer.getMessages(MessageType.userControl)[0].payload).toEqual(Uint8Array.of(0, 7, 1, 2, 3, 4));
});

it('acknowledges each window of received bytes', () => {
  const { peer } = startPublisher();
  peer.completeHandshake();
  peer.sendMessage(MessageType.windowAcknowledgementSize, encodeUint(4000, 4));

  // The handshake and the message above are 3,089 bytes; each of these is 100.
  for (let count = 0; count < 60; count++) peer.sendMessage(MessageType.data, new Uint8Array(88));

  const acknowledgements = peer.getMessages(MessageType.acknowledgement);
  expect(acknowledgements.map(({ payload }) => new ByteReader(payload).readUint(4))).toEqual([4089, 8089]);
});

it('answers Set Peer Bandwidth with the window size', () => {
  const { peer } = startPublisher();
  peer.completeHandshake();

  peer.sendMessage(MessageType.setPeerBandwidth, Uint8Array.of(0, 0x26, 0x25, 0xa0, 2));

  expect(peer.getMessages(MessageType.windowAcknowledgementSize)[0].payload).toEqual(encodeUint(2_500_000, 4));
});

it('keeps the stream key out of an error', () => {
  const { peer, getState } = startPublisher();
  peer.acceptConnection();

  peer.sendStatus('error', 'NetStream.Publish.Denied', `${STREAM_KEY} is not allowed`);

  expect(getState().error.message).toBe('Server replied NetStream.Publish.Denied');
});
