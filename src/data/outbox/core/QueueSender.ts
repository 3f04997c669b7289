import type { QueueStore } from './QueueStore';
import { applySendOutcome } from './queueUpdates';
import { sendEntries, type SendContext } from './sendEntries';
import type { OutboxMatch } from './types';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SenderOptions extends Omit<SendContext, 'matchId' | 'baseVersion'> {
  /** Returns the phone's time in epoch milliseconds. */
  now: () => number;
  /** Called when the server has answered for everything in a match's queue, or rejected an entry. */
  onSynced?: (matchId: string) => void;
}

/** Sends each match's queue in order, one request at a time, and retries with exponential backoff. */
export class QueueSender<Match extends OutboxMatch> {
  private readonly activeSyncs = new Map<string, Promise<void>>();
  private readonly retries = new Map<string, { failureCount: number; timer: ReturnType<typeof setTimeout> }>();
  private isStopped = false;

  constructor(
    private readonly store: QueueStore<Match>,
    private readonly options: SenderOptions,
  ) {}

  /** Resolves, and never rejects, when the queue is empty, paused or waiting for a retry. */
  sync(matchId: string): Promise<void> {
    const activeSync = this.activeSyncs.get(matchId);
    if (activeSync) {
      return activeSync;
    }
    const sync = this.drainQueue(matchId).then(
      () => this.finishSync(matchId),
      () => this.scheduleRetry(matchId),
    );
    this.activeSyncs.set(matchId, sync);
    return sync;
  }

  stop(): void {
    this.isStopped = true;
    this.retries.forEach(({ timer }) => clearTimeout(timer));
  }

  private getSendableEntries(matchId: string): Parameters<typeof sendEntries<Match>>[1] | null {
    const queue = this.store.getQueues()[matchId];
    const [firstEntry, ...laterEntries] = queue?.entries ?? [];
    return firstEntry && !queue?.rejection && !this.isStopped ? [firstEntry, ...laterEntries] : null;
  }

  private async drainQueue(matchId: string): Promise<void> {
    const { sendRequest, deviceId, now, onSynced } = this.options;
    let entries = this.getSendableEntries(matchId);
    while (entries) {
      const baseVersion = this.store.getQueues()[matchId]?.match.matchVersion;
      const outcome = await sendEntries({ sendRequest, deviceId, matchId, baseVersion }, entries);
      // After `stop`, another instance may own the storage key. It sends these entries again.
      if (this.isStopped) {
        return;
      }
      await this.store.update(matchId, queue => queue && { ...applySendOutcome(queue, outcome), updatedAt: now() });
      entries = this.getSendableEntries(matchId);
      if (!entries) {
        onSynced?.(matchId);
      }
    }
  }

  private finishSync(matchId: string): Promise<void> | undefined {
    this.activeSyncs.delete(matchId);
    clearTimeout(this.retries.get(matchId)?.timer);
    this.retries.delete(matchId);
    // An entry can be stored between the end of the loop and this callback.
    return this.getSendableEntries(matchId) ? this.sync(matchId) : undefined;
  }

  private scheduleRetry(matchId: string): void {
    this.activeSyncs.delete(matchId);
    const previousRetry = this.retries.get(matchId);
    clearTimeout(previousRetry?.timer);
    if (this.isStopped) {
      return;
    }
    const failureCount = previousRetry?.failureCount ?? 0;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => void this.sync(matchId), delayMs);
    this.retries.set(matchId, { failureCount: failureCount + 1, timer });
  }
}
