import {
  buildAudioFrame,
  buildInterFrame,
  buildKeyframe,
  buildParameterSets,
  buildVideoPacket,
  PPS,
  SETTINGS,
  SPS,
} from '../testing/packets';
import { FlvPackager } from './FlvPackager';

function packagePackets(packets, packager = new FlvPackager(SETTINGS)) {
  return packets.flatMap(packet => packager.packagePacket(packet));
}

const listKinds = tags => tags.map(tag => tag.kind);
const findBodyHex = (tags, kind) => Buffer.from(tags.find(tag => tag.kind === kind).body).toString('hex');

it('starts with the headers and a keyframe', () => {
  const tags = packagePackets([buildParameterSets(), buildAudioFrame(0), buildInterFrame(0), buildKeyframe(33)]);

  expect(listKinds(tags)).toEqual(['metadata', 'audioHeader', 'videoHeader', 'keyframe']);
});

it('emits nothing before the parameter sets arrive', () => {
  expect(packagePackets([buildKeyframe(0), buildAudioFrame(10)])).toEqual([]);
});

it('rebases audio and video to the first keyframe', () => {
  const tags = packagePackets([
    buildParameterSets(),
    buildKeyframe(90_000),
    buildAudioFrame(90_010),
    buildInterFrame(90_033),
  ]);

  expect(tags.slice(-3).map(tag => tag.timestampMs)).toEqual([0, 10, 33]);
});

it('drops audio captured before the first keyframe', () => {
  const tags = packagePackets([buildParameterSets(), buildKeyframe(1000), buildAudioFrame(990)]);

  expect(listKinds(tags)).not.toContain('audioFrame');
});

it('builds the AVC sequence header from the SPS and PPS', () => {
  const tags = packagePackets([buildParameterSets(), buildKeyframe(0)]);

  expect(findBodyHex(tags, 'videoHeader')).toBe('1700000000' + '014d401fffe1' + '0005674d401faa' + '01' + '000268ee');
});

it('builds the AAC sequence header from the settings', () => {
  expect(findBodyHex(packagePackets([buildParameterSets(), buildKeyframe(0)]), 'audioHeader')).toBe('af001210');
});

it('removes parameter sets and delimiters from a frame', () => {
  const tags = packagePackets([buildVideoPacket(0, [Uint8Array.of(0x09, 0xf0), SPS, PPS, Uint8Array.of(0x65, 0x88)])]);

  expect(findBodyHex(tags, 'keyframe')).toBe('1701000000' + '00000002' + '6588');
});

it('repeats the video header only when the parameter sets change', () => {
  const changedPps = buildVideoPacket(0, [Uint8Array.of(0x68, 0xef)]);
  const tags = packagePackets([
    ...[buildParameterSets(), buildKeyframe(0)],
    ...[buildParameterSets(), buildKeyframe(2000)],
    ...[changedPps, buildKeyframe(4000)],
  ]);

  expect(tags.filter(tag => tag.kind === 'videoHeader').map(tag => tag.timestampMs)).toEqual([0, 4000]);
});

it('rejects a sample rate that AAC lacks', () => {
  expect(() => new FlvPackager({ ...SETTINGS, audioSampleRate: 44000 })).toThrow('audioSampleRate 44000');
});
