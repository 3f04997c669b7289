import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getNalType, NalType, splitNalUnits } from '../src/flv/nalUnits';
import { buildVideoPacket, SETTINGS } from '../src/testing/packets';

const AAC_FRAME_SAMPLE_COUNT = 1024;
const ADTS_HEADER_LENGTH = 7;

function runFfmpeg(inputPath, options, outputPath) {
  const input = inputPath ? ['-i', inputPath] : [];
  return execFileSync('ffmpeg', ['-v', 'error', '-xerror', ...input, ...options.split(' '), outputPath]).toString();
}

/** Encodes 720p30 at 3 Mbit/s with a keyframe every 2 s. As on a phone, the parameter sets appear only once. */
export function encodeSource(directory, seconds) {
  const videoPath = join(directory, 'source.h264');
  const audioPath = join(directory, 'source.aac');
  const videoOptions = '-c:v libx264 -preset ultrafast -b:v 3M -bf 0 -g 60 -sc_threshold 0 -x264-params aud=1';
  runFfmpeg(null, `-f lavfi -i testsrc2=s=1280x720:r=30:d=${seconds} ${videoOptions}`, videoPath);
  runFfmpeg(null, `-f lavfi -i sine=d=${seconds} -ac 2 -c:a aac -b:a 128k`, audioPath);

  const packets = [...readVideoPackets(videoPath), ...readAudioPackets(audioPath)];
  return {
    packets: packets.sort((first, second) => first.timestampUs - second.timestampUs),
    frameHashes: hashDecodedFrames(videoPath, 'v'),
    audioHashes: hashDecodedFrames(audioPath, 'a'),
  };
}

/** Decodes the video ("v") or audio ("a") stream. Any decoder error throws. */
export function hashDecodedFrames(path, streamType) {
  const lines = runFfmpeg(path, `-map 0:${streamType} -vsync passthrough -f framemd5`, '-').trim().split('\n');
  return lines.filter(line => !line.startsWith('#')).map(line => line.split(', ').at(-1));
}

export function readVideoTimestampsMs(path) {
  const options = '-v error -select_streams v -show_entries packet=dts -of json';
  return JSON.parse(execFileSync('ffprobe', [...options.split(' '), path])).packets.map(packet => packet.dts);
}

function readVideoPackets(path) {
  const accessUnits = [];
  for (const nalUnit of splitNalUnits(readFileSync(path), 'annexB')) {
    const nalType = getNalType(nalUnit);
    if (nalType === NalType.accessUnitDelimiter) accessUnits.push([]);
    const isRepeatedParameterSet = accessUnits.length > 1 && [NalType.sps, NalType.pps].includes(nalType);
    if (!isRepeatedParameterSet) accessUnits.at(-1).push(nalUnit);
  }
  return accessUnits.map((nalUnits, index) => buildVideoPacket((index * 1000) / SETTINGS.frameRate, nalUnits));
}

function readAudioPackets(path) {
  const bytes = readFileSync(path);
  const packets = [];
  for (let offset = 0; offset < bytes.length;) {
    const frameLength = (bytes.readUIntBE(offset + 3, 3) >> 5) & 0x1fff;
    const data = bytes.subarray(offset + ADTS_HEADER_LENGTH, offset + frameLength);
    const timestampUs = (packets.length * AAC_FRAME_SAMPLE_COUNT * 1e6) / SETTINGS.audioSampleRate;
    packets.push({ kind: 'audio', data, timestampUs });
    offset += frameLength;
  }
  return packets;
}
