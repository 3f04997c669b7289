import type { RtmpConnection } from '../connection/RtmpConnection';
import type { FlvTag } from '../flv/FlvPackager';
import type { PublisherStatistics } from '../publisherTypes';
import { TagQueue } from './TagQueue';

/** Bytes handed to the transport can no longer be dropped, so few are outstanding at once. */
export const MAX_PENDING_BYTES = 64 * 1024;
const CONGESTION_DELAY_MS = 500;

export type LinkSample = Omit<PublisherStatistics, 'videoBitrate'> & { isStalled: boolean };

/** Feeds one connection from a bounded queue, as fast as its transport confirms writes. */
export class TagSender {
  private readonly queue: TagQueue;
  private pendingBytes = 0;
  private sentBytesSinceSample = 0;
  private droppedFrameCountAtSample = 0;

  constructor(
    private readonly connection: RtmpConnection,
    onKeyframeRequired: () => void,
  ) {
    this.queue = new TagQueue(onKeyframeRequired);
  }

  sendTag(tag: FlvTag): void {
    this.queue.enqueue(tag);
    this.writeQueuedTags(MAX_PENDING_BYTES);
  }

  flushQueue(): void {
    this.writeQueuedTags(Infinity);
  }

  /** Describes the link during the `intervalMs` since the previous sample. */
  takeSample(intervalMs: number): LinkSample {
    const { delayMs, queuedBytes, droppedFrameCount } = this.queue;
    const sample = {
      sentBitrate: (this.sentBytesSinceSample * 8 * 1000) / intervalMs,
      bufferedBytes: queuedBytes + this.pendingBytes,
      droppedFrameCount,
      isCongested: delayMs > CONGESTION_DELAY_MS || droppedFrameCount > this.droppedFrameCountAtSample,
      isStalled: this.pendingBytes > 0 && this.sentBytesSinceSample === 0,
    };
    this.sentBytesSinceSample = 0;
    this.droppedFrameCountAtSample = droppedFrameCount;
    return sample;
  }

  private writeQueuedTags(maxPendingBytes: number): void {
    while (this.pendingBytes < maxPendingBytes) {
      const tag = this.queue.dequeue();
      if (!tag) return;
      const byteCount = tag.body.length;
      this.pendingBytes += byteCount;
      this.connection.writeTag(tag, () => {
        this.pendingBytes -= byteCount;
        this.sentBytesSinceSample += byteCount;
        this.writeQueuedTags(MAX_PENDING_BYTES);
      });
    }
  }
}
