import type { FlvTag } from '../flv/FlvPackager';

export const MAX_QUEUED_BYTES = 1024 * 1024;
const MAX_VIDEO_DELAY_MS = 2000;

function isVideoFrame(tag: FlvTag): boolean {
  return tag.kind === 'keyframe' || tag.kind === 'interFrame';
}

/**
 * Holds tags until the transport accepts them. On overflow it drops all queued video, and further video up to the
 * next keyframe, so what remains is decodable. Audio is dropped only if it alone overflows. Headers are never dropped.
 */
export class TagQueue {
  queuedBytes = 0;
  droppedFrameCount = 0;
  private tags: FlvTag[] = [];
  private isAwaitingKeyframe = false;

  constructor(private readonly onKeyframeRequired: () => void) {}

  /** The span of media time that is waiting. */
  get delayMs(): number {
    return (this.tags.at(-1)?.timestampMs ?? 0) - (this.tags[0]?.timestampMs ?? 0);
  }

  enqueue(tag: FlvTag): void {
    if (tag.kind === 'keyframe') this.isAwaitingKeyframe = false;
    if (tag.kind === 'interFrame' && this.isAwaitingKeyframe) {
      this.droppedFrameCount++;
      return;
    }
    this.tags.push(tag);
    this.queuedBytes += tag.body.length;

    const oldestFrame = this.tags.find(isVideoFrame);
    if (oldestFrame) {
      const isLate = tag.timestampMs - oldestFrame.timestampMs > MAX_VIDEO_DELAY_MS;
      if (isLate || this.queuedBytes > MAX_QUEUED_BYTES) this.dropVideo();
    }
    if (this.queuedBytes > MAX_QUEUED_BYTES) this.removeTags(({ kind }) => kind === 'audioFrame');
  }

  dequeue(): FlvTag | undefined {
    const tag = this.tags.shift();
    this.queuedBytes -= tag?.body.length ?? 0;
    return tag;
  }

  private dropVideo(): void {
    this.droppedFrameCount += this.tags.filter(isVideoFrame).length;
    this.removeTags(isVideoFrame);
    this.isAwaitingKeyframe = true;
    this.onKeyframeRequired();
  }

  private removeTags(shouldRemove: (tag: FlvTag) => boolean): void {
    this.tags = this.tags.filter(tag => !shouldRemove(tag));
    this.queuedBytes = this.tags.reduce((byteCount, tag) => byteCount + tag.body.length, 0);
  }
}
