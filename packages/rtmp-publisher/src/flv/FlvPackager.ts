import { areBytesEqual } from '../bytes';
import type { MediaPacket, MediaSettings, VideoPacket } from '../media';
import { getNalType, NalType, splitNalUnits } from './nalUnits';
import {
  encodeAacFrame,
  encodeAacSequenceHeader,
  encodeAvcFrame,
  encodeAvcSequenceHeader,
  encodeMetadata,
} from './tagBodies';

export type FlvTagKind = 'metadata' | 'videoHeader' | 'audioHeader' | 'keyframe' | 'interFrame' | 'audioFrame';

export interface FlvTag {
  kind: FlvTagKind;
  timestampMs: number;
  body: Uint8Array;
}

/** Turns encoder packets into a decodable tag sequence: headers, then a keyframe at time zero, then the rest. */
export class FlvPackager {
  private readonly streamHeaders: FlvTag[];
  private sps: Uint8Array | null = null;
  private pps: Uint8Array | null = null;
  private lastVideoHeader: Uint8Array | null = null;
  private originUs: number | null = null;

  constructor(settings: MediaSettings) {
    this.streamHeaders = [
      { kind: 'metadata', timestampMs: 0, body: encodeMetadata(settings) },
      { kind: 'audioHeader', timestampMs: 0, body: encodeAacSequenceHeader(settings) },
    ];
  }

  /** Starts a new sequence for a new connection. Parameter sets are kept, because encoders may emit them only once. */
  restartSequence(): void {
    this.originUs = null;
    this.lastVideoHeader = null;
  }

  packagePacket(packet: MediaPacket): FlvTag[] {
    if (packet.kind === 'video') return this.packageVideo(packet);
    const timestampMs = this.getTimestampMs(packet);
    return timestampMs === null ? [] : [{ kind: 'audioFrame', timestampMs, body: encodeAacFrame(packet.data) }];
  }

  private packageVideo(packet: VideoPacket): FlvTag[] {
    const nalUnits = this.extractFrameNalUnits(packet);
    const nalTypes = nalUnits.map(getNalType);
    const isKeyframe = nalTypes.includes(NalType.idrSlice);
    if (!this.sps || !this.pps || !(isKeyframe || nalTypes.includes(NalType.slice))) return [];

    const tags: FlvTag[] = [];
    if (isKeyframe && this.originUs === null) {
      this.originUs = packet.timestampUs;
      tags.push(...this.streamHeaders);
    }
    const timestampMs = this.getTimestampMs(packet);
    if (timestampMs === null) return [];

    if (isKeyframe) {
      const videoHeader = encodeAvcSequenceHeader(this.sps, this.pps);
      if (!this.lastVideoHeader || !areBytesEqual(videoHeader, this.lastVideoHeader)) {
        tags.push({ kind: 'videoHeader', timestampMs, body: videoHeader });
        this.lastVideoHeader = videoHeader;
      }
    }
    tags.push({
      kind: isKeyframe ? 'keyframe' : 'interFrame',
      timestampMs,
      body: encodeAvcFrame(nalUnits, isKeyframe),
    });
    return tags;
  }

  /** Stores parameter sets, which FLV carries out of band, and returns the units that belong in a frame. */
  private extractFrameNalUnits({ data, nalFormat }: VideoPacket): Uint8Array[] {
    const frameNalUnits: Uint8Array[] = [];
    for (const nalUnit of splitNalUnits(data, nalFormat)) {
      const nalType = getNalType(nalUnit);
      if (nalType === NalType.sps) this.sps = Uint8Array.from(nalUnit);
      else if (nalType === NalType.pps) this.pps = Uint8Array.from(nalUnit);
      else if (nalType !== NalType.accessUnitDelimiter) frameNalUnits.push(nalUnit);
    }
    return frameNalUnits;
  }

  /** Returns null for a packet that precedes the first keyframe. */
  private getTimestampMs({ timestampUs }: MediaPacket): number | null {
    if (this.originUs === null || timestampUs < this.originUs) return null;
    return Math.round((timestampUs - this.originUs) / 1000);
  }
}
