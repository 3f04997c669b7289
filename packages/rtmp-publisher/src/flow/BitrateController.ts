import type { MediaSettings } from '../media';

const THROUGHPUT_SHARE = 0.8;
const MAX_DECREASE_FACTOR = 0.5;
const INCREASE_STEP = 250_000;
const CLEAR_SAMPLES_PER_INCREASE = 5;

/** Falls below the measured throughput as soon as the link is congested, and rises in steps while it stays clear. */
export class BitrateController {
  videoBitrate: number;
  private clearSampleCount = 0;

  constructor(private readonly settings: MediaSettings) {
    this.videoBitrate = settings.maxVideoBitrate;
  }

  addSample({ isCongested, sentBitrate }: { isCongested: boolean; sentBitrate: number }): void {
    const { minVideoBitrate, maxVideoBitrate, audioBitrate } = this.settings;
    if (isCongested) {
      this.clearSampleCount = 0;
      const sustainableBitrate = Math.min(sentBitrate - audioBitrate, this.videoBitrate) * THROUGHPUT_SHARE;
      this.videoBitrate = Math.round(
        Math.max(sustainableBitrate, this.videoBitrate * MAX_DECREASE_FACTOR, minVideoBitrate),
      );
    } else if (++this.clearSampleCount % CLEAR_SAMPLES_PER_INCREASE === 0) {
      this.videoBitrate = Math.min(this.videoBitrate + INCREASE_STEP, maxVideoBitrate);
    }
  }
}
