import { encodeUint } from './bytes';
import { MessageType } from './chunk/message';
import { MAX_RETRY_COUNT } from './RtmpPublisher';
import { buildAudioFrame, buildInterFrame, buildKeyframe, buildParameterSets } from './testing/packets';
import { startPublisher } from './testing/startPublisher';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function startPublishing() {
  const context = startPublisher();
  context.publisher.sendPacket(buildParameterSets());
  context.peer.acceptPublish();
  context.publisher.sendPacket(buildKeyframe(0));
  context.peer.confirmWrites();
  return context;
}

/** Sends 3 Mbit/s with a keyframe every 2 s, while no write is confirmed. */
function sendOnBlockedLink(publisher, seconds) {
  for (let index = 1; index <= seconds * 25; index++) {
    publisher.sendPacket((index % 50 === 0 ? buildKeyframe : buildInterFrame)(index * 40, 15_000));
    publisher.sendPacket(buildAudioFrame(index * 40));
    jest.advanceTimersByTime(40);
  }
}

function measureRetryDelay(peers) {
  const startTime = Date.now();
  peers.at(-1).listener.onClose('ECONNRESET');
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

describe('reconnection', () => {
  it('doubles the delay up to 8 s', () => {
    const { peers } = startPublisher();

    expect(Array.from({ length: 6 }, () => measureRetryDelay(peers))).toEqual([500, 1000, 2000, 4000, 8000, 8000]);
  });

  it('resets the delay after 10 s of publishing', () => {
    const { peers } = startPublisher();
    measureRetryDelay(peers);
    peers[1].acceptPublish();
    jest.advanceTimersByTime(10_000);

    expect(measureRetryDelay(peers)).toBe(500);
  });

  it('keeps backing off from a server that accepts and then closes', () => {
    const { peers } = startPublisher();
    measureRetryDelay(peers);
    peers[1].acceptPublish();

    expect(measureRetryDelay(peers)).toBe(1000);
  });

  it('resends both sequence headers and resumes on a keyframe', () => {
    const { publisher, peers } = startPublishing();
    measureRetryDelay(peers);
    peers[1].acceptPublish();

    [buildInterFrame(600), buildAudioFrame(610), buildKeyframe(633)].forEach(packet => publisher.sendPacket(packet));

    const listPrefixes = type => peers[1].getMessages(type).map(({ payload }) => [payload[0], payload[1]]);
    expect(listPrefixes(MessageType.audio)).toEqual([[0xaf, 0]]);
    expect(listPrefixes(MessageType.video)).toEqual([
      [0x17, 0],
      [0x17, 1],
    ]);
  });

  it("reads at chunk size 128 again, whatever the previous connection's server set", () => {
    const { peers, getState } = startPublishing();
    peers[0].sendMessage(MessageType.setChunkSize, encodeUint(4096, 4));
    measureRetryDelay(peers);
    peers[1].acceptConnection();

    peers[1].sendStatus('status', 'NetStream.Publish.Start', 'x'.repeat(300));

    expect(getState()).toEqual({ status: 'publishing' });
  });

  it('announces its own chunk size again before any command', () => {
    const { peers } = startPublishing();
    measureRetryDelay(peers);

    peers[1].completeHandshake();

    expect(peers[1].getMessages().map(({ type }) => type)).toEqual([MessageType.setChunkSize, MessageType.command]);
  });

  it('requests a keyframe for each connection', () => {
    const { listener, peers } = startPublishing();
    measureRetryDelay(peers);

    peers[1].acceptPublish();

    expect(listener.onKeyframeRequired).toHaveBeenCalledTimes(2);
  });

  it('retries while the server still holds the stream name', () => {
    const { peer, getState } = startPublisher();
    peer.acceptConnection();

    peer.sendStatus('error', 'NetStream.Publish.BadName');

    expect(getState()).toMatchObject({ status: 'reconnecting', error: { code: 'NAME_IN_USE' } });
  });

  it('fails without a retry when the server rejects connect', () => {
    const { peer, getState } = startPublisher();
    peer.completeHandshake();

    peer.replyTo('connect', '_error', { code: 'NetConnection.Connect.Rejected' });

    expect(getState()).toMatchObject({ status: 'failed', error: { code: 'REJECTED' } });
    expect(jest.getTimerCount()).toBe(0);
  });

  it('fails after the last retry', () => {
    const { peers, getState } = startPublisher();

    jest.runAllTimers();

    expect(peers).toHaveLength(MAX_RETRY_COUNT + 1);
    expect(getState().status).toBe('failed');
  });
});

describe('a blocked link', () => {
  it('lowers the video bitrate', () => {
    const { publisher, listener } = startPublishing();

    sendOnBlockedLink(publisher, 1);

    expect(listener.onVideoBitrateChange).toHaveBeenCalledWith(1_500_000);
  });

  it('loses no audio', () => {
    const { publisher, peer } = startPublishing();

    sendOnBlockedLink(publisher, 8);
    peer.confirmWrites();

    expect(peer.getMessages(MessageType.audio).slice(1)).toHaveLength(8 * 25);
  });

  it('is replaced after 10 s without progress', () => {
    const { publisher, getState } = startPublishing();

    sendOnBlockedLink(publisher, 11);

    expect(getState()).toMatchObject({ status: 'reconnecting', error: { code: 'TIMEOUT' } });
  });
});

describe('stop', () => {
  it('unpublishes before it closes the transport', async () => {
    const { publisher, peer } = startPublishing();

    const stopped = publisher.stop();
    peer.confirmWrites();
    await stopped;

    expect(
      peer
        .getCommands()
        .slice(-2)
        .map(([name]) => name),
    ).toEqual(['FCUnpublish', 'deleteStream']);
    expect(peer.isClosed).toBe(true);
  });

  it('completes on a blocked link', async () => {
    const { publisher, getState } = startPublishing();

    await Promise.all([publisher.stop(), jest.advanceTimersByTimeAsync(2000)]);

    expect(getState()).toEqual({ status: 'stopped' });
  });

  it('cancels a pending retry', async () => {
    const { publisher, peer } = startPublishing();
    peer.listener.onClose('ECONNRESET');

    await publisher.stop();

    expect(jest.getTimerCount()).toBe(0);
  });
});
