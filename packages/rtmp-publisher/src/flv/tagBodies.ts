import { encodeAmf0, encodeAmf0EcmaArray } from '../amf0/encodeAmf0';
import { concatBytes, encodeUint } from '../bytes';
import type { MediaSettings } from '../media';

const AVC_CODEC_ID = 7;
const AAC_CODEC_ID = 10;
const AAC_LC_OBJECT_TYPE = 2;
const AAC_SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000];

// Frame type and codec id, AVC packet type, then a composition time offset that is zero without B-frames.
const AVC_SEQUENCE_HEADER_PREFIX = Uint8Array.of(0x10 | AVC_CODEC_ID, 0, 0, 0, 0);
const AVC_KEYFRAME_PREFIX = Uint8Array.of(0x10 | AVC_CODEC_ID, 1, 0, 0, 0);
const AVC_INTER_FRAME_PREFIX = Uint8Array.of(0x20 | AVC_CODEC_ID, 1, 0, 0, 0);

// FLV fixes the rate, size and channel flags for AAC; the real values are in the sequence header.
const AAC_SEQUENCE_HEADER_PREFIX = Uint8Array.of((AAC_CODEC_ID << 4) | 0x0f, 0);
const AAC_FRAME_PREFIX = Uint8Array.of((AAC_CODEC_ID << 4) | 0x0f, 1);

/** Wraps an AVCDecoderConfigurationRecord that declares 4-byte NAL lengths, one SPS and one PPS. */
export function encodeAvcSequenceHeader(sps: Uint8Array, pps: Uint8Array): Uint8Array {
  const profileAndLevel = sps.subarray(1, 4);
  return concatBytes([
    AVC_SEQUENCE_HEADER_PREFIX,
    Uint8Array.of(1, ...profileAndLevel, 0xff, 0xe1),
    encodeUint(sps.length, 2),
    sps,
    Uint8Array.of(1),
    encodeUint(pps.length, 2),
    pps,
  ]);
}

export function encodeAvcFrame(nalUnits: readonly Uint8Array[], isKeyframe: boolean): Uint8Array {
  return concatBytes([
    isKeyframe ? AVC_KEYFRAME_PREFIX : AVC_INTER_FRAME_PREFIX,
    ...nalUnits.flatMap(nalUnit => [encodeUint(nalUnit.length, 4), nalUnit]),
  ]);
}

export function encodeAacSequenceHeader({ audioSampleRate, audioChannelCount }: MediaSettings): Uint8Array {
  const sampleRateIndex = AAC_SAMPLE_RATES.indexOf(audioSampleRate);
  if (sampleRateIndex === -1) throw new RangeError(`audioSampleRate ${audioSampleRate} is not an AAC sample rate`);
  const audioSpecificConfig = (AAC_LC_OBJECT_TYPE << 11) | (sampleRateIndex << 7) | (audioChannelCount << 3);
  return concatBytes([AAC_SEQUENCE_HEADER_PREFIX, encodeUint(audioSpecificConfig, 2)]);
}

export function encodeAacFrame(frame: Uint8Array): Uint8Array {
  return concatBytes([AAC_FRAME_PREFIX, frame]);
}

export function encodeMetadata(settings: MediaSettings): Uint8Array {
  return concatBytes([
    encodeAmf0(['@setDataFrame', 'onMetaData']),
    encodeAmf0EcmaArray({
      width: settings.width,
      height: settings.height,
      framerate: settings.frameRate,
      videocodecid: AVC_CODEC_ID,
      videodatarate: settings.maxVideoBitrate / 1000,
      audiocodecid: AAC_CODEC_ID,
      audiodatarate: settings.audioBitrate / 1000,
      audiosamplerate: settings.audioSampleRate,
      stereo: settings.audioChannelCount === 2,
    }),
  ]);
}
