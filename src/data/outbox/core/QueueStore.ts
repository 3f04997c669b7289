import type { MatchQueue, MatchQueues, OutboxStorage } from './types';

const STORAGE_VERSION = 1;
/** An empty queue is kept for its `lastClientSeq`, which the next command needs after an offline restart. */
export const MAX_EMPTY_QUEUE_COUNT = 10;

interface StoredOutbox<Match> {
  version: number;
  queues: MatchQueues<Match>;
}

function evictOldEmptyQueues<Match>(queues: [string, MatchQueue<Match>][]): MatchQueues<Match> {
  const evictedQueues = queues
    .filter(([, queue]) => queue.entries.length === 0)
    .sort(([, first], [, second]) => second.updatedAt - first.updatedAt)
    .slice(MAX_EMPTY_QUEUE_COUNT);
  return Object.fromEntries(queues.filter(queue => !evictedQueues.includes(queue)));
}

export function getOutboxStorageKey(accountId: string): string {
  return `outbox:${accountId}`;
}

/** The queues of one account. A change becomes visible only after storage has confirmed the write. */
export class QueueStore<Match> {
  private readonly listeners = new Set<() => void>();
  private lastUpdate: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly storage: OutboxStorage,
    private readonly storageKey: string,
    private queues: MatchQueues<Match>,
  ) {}

  /** Waits for storage without a timeout, and rejects rather than start empty, which would overwrite the commands. */
  static async load<Match>(storage: OutboxStorage, accountId: string): Promise<QueueStore<Match>> {
    const storageKey = getOutboxStorageKey(accountId);
    const json = await storage.getItem(storageKey);
    const stored = json === null ? { version: STORAGE_VERSION, queues: {} } : (JSON.parse(json) as StoredOutbox<Match>);
    if (stored.version !== STORAGE_VERSION) {
      throw new Error(`${storageKey} has version ${stored.version}, expected ${STORAGE_VERSION}`);
    }
    return new QueueStore(storage, storageKey, stored.queues);
  }

  getQueues = (): MatchQueues<Match> => this.queues;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Runs `transform` after all earlier updates are stored. Returning undefined removes the queue. */
  update(
    matchId: string,
    transform: (queue: MatchQueue<Match> | undefined) => MatchQueue<Match> | undefined,
  ): Promise<void> {
    const update = this.lastUpdate.then(async () => {
      const queue = transform(this.queues[matchId]);
      if (queue === this.queues[matchId]) {
        return;
      }
      const otherQueues = Object.entries(this.queues).filter(([id]) => id !== matchId);
      const queues = evictOldEmptyQueues(queue ? [[matchId, queue], ...otherQueues] : otherQueues);
      await this.storage.setItem(this.storageKey, JSON.stringify({ version: STORAGE_VERSION, queues }));
      this.queues = queues;
      this.listeners.forEach(listener => listener());
    });
    // The caller handles a failure; later updates still run.
    this.lastUpdate = update.catch(() => undefined);
    return update;
  }
}
