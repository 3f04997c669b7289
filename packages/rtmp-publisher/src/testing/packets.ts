import { concatBytes } from '../bytes';

export const SETTINGS = {
  width: 1280,
  height: 720,
  frameRate: 30,
  minVideoBitrate: 400_000,
  maxVideoBitrate: 3_000_000,
  audioBitrate: 128_000,
  audioSampleRate: 44100,
  audioChannelCount: 2,
} as const;

export const PROPERTY_OPTIONS = { seed: 1935, numRuns: 500 };

export const SPS = Uint8Array.of(0x67, 0x4d, 0x40, 0x1f, 0xaa);
export const PPS = Uint8Array.of(0x68, 0xee);

export function buildVideoPacket(timestampMs: number, nalUnits: Uint8Array[]) {
  const data = concatBytes(nalUnits.flatMap(nalUnit => [Uint8Array.of(0, 0, 0, 1), nalUnit]));
  return { kind: 'video', nalFormat: 'annexB', data, timestampUs: timestampMs * 1000 } as const;
}

export const buildParameterSets = () => buildVideoPacket(0, [SPS, PPS]);

export const buildKeyframe = (timestampMs: number, byteCount = 2) =>
  buildVideoPacket(timestampMs, [new Uint8Array(byteCount).fill(0x65)]);

export const buildInterFrame = (timestampMs: number, byteCount = 2) =>
  buildVideoPacket(timestampMs, [new Uint8Array(byteCount).fill(0x41)]);

export const buildAudioFrame = (timestampMs: number) =>
  ({ kind: 'audio', data: Uint8Array.of(0x21, 0x10), timestampUs: timestampMs * 1000 }) as const;
