import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { RtmpPublisher } from '../src';
import { EXTENDED_TIMESTAMP_MARKER } from '../src/chunk/message';
import { MAX_QUEUED_BYTES } from '../src/flow/TagQueue';
import { MAX_PENDING_BYTES } from '../src/flow/TagSender';
import { SETTINGS } from '../src/testing/packets';
import { encodeSource, hashDecodedFrames, readVideoTimestampsMs } from './media';
import { startFfmpegServer, startNginxServer, stopServers, waitUntil } from './servers';
import { TestLink } from './TestLink';

const directory = mkdtempSync(join(tmpdir(), 'rondo-rtmp-'));
const source = encodeSource(directory, 8);
const publishers = [];

afterEach(async () => {
  await Promise.all(publishers.splice(0).map(publisher => publisher.stop()));
  stopServers();
});
afterAll(() => rmSync(directory, { recursive: true }));

function startPublisher(server, link = new TestLink(server.certificate)) {
  const states = [];
  const samples = [];
  const publisher = new RtmpPublisher({
    url: server.url,
    settings: SETTINGS,
    connectTransport: link.connectTransport,
    listener: {
      onStateChange: state => states.push(state),
      onStatistics: sample => samples.push(sample),
      onVideoBitrateChange() {},
      onKeyframeRequired() {},
    },
  });
  publishers.push(publisher);
  publisher.start();

  const waitForStatus = status => waitUntil(() => states.at(-1).status === status);
  return {
    link,
    states,
    samples,
    waitForStatus,
    /** Sends each packet once the one before is written, so nothing is dropped however slow the machine is. */
    async sendLossless(packets) {
      await waitForStatus('publishing');
      for (const packet of packets) {
        publisher.sendPacket(packet);
        await waitUntil(() => link.pendingWriteCount === 0);
      }
    },
    async sendInRealTime(packets) {
      await waitForStatus('publishing');
      const startTime = Date.now();
      for (const packet of packets) {
        await sleep(Math.max(0, startTime + packet.timestampUs / 1000 - Date.now()));
        publisher.sendPacket(packet);
      }
    },
    async stopAndRecord() {
      await publisher.stop();
      return server.waitForRecording();
    },
  };
}

describe.each([
  ['ffmpeg over TCP', startFfmpegServer],
  ['nginx-rtmp over TLS with SNI', startNginxServer],
])('%s', (_name, startServer) => {
  it('decodes the same video and audio frames as the source', async () => {
    const session = startPublisher(await startServer(directory));

    await session.sendLossless(source.packets);

    const recordingPath = await session.stopAndRecord();
    expect(source.frameHashes).toHaveLength(240);
    expect(hashDecodedFrames(recordingPath, 'v')).toEqual(source.frameHashes);
    expect(hashDecodedFrames(recordingPath, 'a')).toEqual(source.audioHashes);
  });

  it('decodes a stream that crosses into extended timestamps', async () => {
    const session = startPublisher(await startServer(directory));
    const offsetMs = EXTENDED_TIMESTAMP_MARKER - 4000;
    const packets = source.packets.map(packet =>
      packet.timestampUs < 2e6 ? packet : { ...packet, timestampUs: packet.timestampUs + offsetMs * 1000 },
    );

    await session.sendLossless(packets);

    const recordingPath = await session.stopAndRecord();
    expect(hashDecodedFrames(recordingPath, 'v')).toEqual(source.frameHashes);
    expect(readVideoTimestampsMs(recordingPath).at(-1)).toBe(offsetMs + 7967);
  });
});

it('cannot publish to the TLS server without SNI', async () => {
  const server = await startNginxServer(directory);
  const link = Object.assign(new TestLink(server.certificate), { sendsServerName: false });

  const session = startPublisher(server, link);

  await waitUntil(() => server.countLogLines('no host in upstream') > 0);
  expect(session.states.map(state => state.status)).not.toContain('publishing');
});

it('resumes at the next keyframe after the connection is cut', async () => {
  const session = startPublisher(await startNginxServer(directory));
  await session.sendLossless(source.packets.filter(packet => packet.timestampUs < 3e6));

  session.link.dropConnection();
  await session.waitForStatus('reconnecting');
  await session.sendLossless(source.packets.filter(packet => packet.timestampUs >= 3e6));

  expect(hashDecodedFrames(await session.stopAndRecord(), 'v')).toEqual(source.frameHashes.slice(4 * 30));
});

describe('3 Mbit/s on a link of 1 Mbit/s', () => {
  let samples;
  let recordingPath;

  beforeAll(async () => {
    const session = startPublisher(await startNginxServer(directory));
    session.link.bitrate = 1_000_000;
    await session.sendInRealTime(source.packets);
    session.link.bitrate = Infinity;
    recordingPath = await session.stopAndRecord();
    samples = session.samples;
  });

  it('keeps the buffer bounded', () => {
    const peakBytes = Math.max(...samples.map(sample => sample.bufferedBytes));

    expect(peakBytes).toBeGreaterThan(MAX_PENDING_BYTES);
    expect(peakBytes).toBeLessThan(MAX_QUEUED_BYTES + MAX_PENDING_BYTES);
  });

  it('drops video frames without corrupting the rest', () => {
    const frameHashes = hashDecodedFrames(recordingPath, 'v');

    expect(frameHashes.length).toBeGreaterThan(0);
    expect(frameHashes.length).toBeLessThan(source.frameHashes.length);
    expect(frameHashes).toEqual(source.frameHashes.filter(hash => frameHashes.includes(hash)));
  });

  it('keeps all audio', () => {
    expect(hashDecodedFrames(recordingPath, 'a')).toEqual(source.audioHashes);
  });

  it('asks the encoder for a bitrate that the link can carry', () => {
    expect(samples.at(-1).videoBitrate).toBeLessThan(1_000_000 - SETTINGS.audioBitrate);
  });
});
