import { parseRtmpUrl, type RtmpTarget } from './connection/parseRtmpUrl';
import { RtmpConnection } from './connection/RtmpConnection';
import { BitrateController } from './flow/BitrateController';
import { TagSender } from './flow/TagSender';
import { FlvPackager } from './flv/FlvPackager';
import type { MediaPacket } from './media';
import type { PublisherOptions } from './publisherTypes';
import { RtmpError } from './RtmpError';

const SAMPLE_INTERVAL_MS = 1000;
const MAX_STALLED_SAMPLE_COUNT = 10;
/** A connection resets the backoff only after this many samples, so a server that accepts and closes is not flooded. */
const STABLE_SAMPLE_COUNT = 10;
const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 8000;
/** About five minutes of backoff. */
export const MAX_RETRY_COUNT = 40;

/** Publishes one stream, reconnecting until it is stopped, rejected or out of retries. It is not reused. */
export class RtmpPublisher {
  private readonly target: RtmpTarget;
  private readonly packager: FlvPackager;
  private readonly bitrateController: BitrateController;
  private connection: RtmpConnection | null = null;
  private sender: TagSender | null = null;
  private retryCount = 0;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private sampleInterval: ReturnType<typeof setInterval> | undefined;

  /** Throws INVALID_URL for a malformed `options.url`. */
  constructor(private readonly options: PublisherOptions) {
    this.target = parseRtmpUrl(options.url);
    this.packager = new FlvPackager(options.settings);
    this.bitrateController = new BitrateController(options.settings);
  }

  start(): void {
    this.openConnection();
    this.options.listener.onStateChange({ status: 'connecting' });
  }

  /** Copies what it needs from `packet`. Media is discarded while there is no connection: the stream is live. */
  sendPacket(packet: MediaPacket): void {
    for (const tag of this.packager.packagePacket(packet)) this.sender?.sendTag(tag);
  }

  async stop(): Promise<void> {
    clearTimeout(this.retryTimeout);
    this.sender?.flushQueue();
    this.stopSending();
    await this.connection?.close();
    this.options.listener.onStateChange({ status: 'stopped' });
  }

  private openConnection(): void {
    const connection: RtmpConnection = new RtmpConnection(this.target, this.options.connectTransport, {
      onPublishStart: () => this.startSending(connection),
      onError: error => this.handleConnectionError(error),
    });
    this.connection = connection;
  }

  private startSending(connection: RtmpConnection): void {
    const { listener } = this.options;
    const sender = new TagSender(connection, () => listener.onKeyframeRequired());
    this.sender = sender;
    this.packager.restartSequence();

    let sampleCount = 0;
    let stalledSampleCount = 0;
    this.sampleInterval = setInterval(() => {
      const { isStalled, ...sample } = sender.takeSample(SAMPLE_INTERVAL_MS);
      if (++sampleCount >= STABLE_SAMPLE_COUNT && !isStalled) this.retryCount = 0;
      stalledSampleCount = isStalled ? stalledSampleCount + 1 : 0;
      if (stalledSampleCount === MAX_STALLED_SAMPLE_COUNT) {
        // A lost mobile link often closes nothing: writes just stop completing.
        connection.fail(
          new RtmpError('TIMEOUT', `No write completed in ${stalledSampleCount * SAMPLE_INTERVAL_MS} ms`),
        );
        return;
      }
      const previousBitrate = this.bitrateController.videoBitrate;
      this.bitrateController.addSample(sample);
      const { videoBitrate } = this.bitrateController;
      if (videoBitrate !== previousBitrate) listener.onVideoBitrateChange(videoBitrate);
      listener.onStatistics({ ...sample, videoBitrate });
    }, SAMPLE_INTERVAL_MS);

    listener.onStateChange({ status: 'publishing' });
    listener.onKeyframeRequired();
  }

  private stopSending(): void {
    clearInterval(this.sampleInterval);
    this.sender = null;
  }

  // NAME_IN_USE is retried: the server holds the name until it notices that the previous connection is gone.
  private handleConnectionError(error: RtmpError): void {
    this.stopSending();
    if (error.code === 'REJECTED' || this.retryCount === MAX_RETRY_COUNT) {
      this.options.listener.onStateChange({ status: 'failed', error });
      return;
    }
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.retryCount++, MAX_RETRY_DELAY_MS);
    this.retryTimeout = setTimeout(() => this.openConnection(), delayMs);
    this.options.listener.onStateChange({ status: 'reconnecting', error });
  }
}
