import { applyMatchCommand, createMatchCommand, type MatchAction, type MatchError } from '@rondo/football-rules/match';
import { projectMatch, selectNewerMatch } from './projection';
import { QueueSender, type SenderOptions } from './QueueSender';
import { QueueStore } from './QueueStore';
import { createQueue, discardRejectedEntry, resequenceCommands, retryRejectedEntry } from './queueUpdates';
import type { MatchQueue, MatchQueues, OutboxEntry, OutboxMatch, OutboxStorage } from './types';

export interface OutboxOptions extends SenderOptions {
  storage: OutboxStorage;
  accountId: string;
  createUuid: () => string;
  /** Returns server time minus the phone's time. */
  getClockOffsetMs: () => number;
}

export interface CommandOptions<Match> {
  /** The phone's time at the tap, when that was earlier than this call. */
  tappedAt?: number;
  changes?: Partial<Match>;
}

/** The id of a recorded event is its `commandId`. */
export type IssueResult = { ok: true; commandId: string } | { ok: false; error: MatchError };

/**
 * The durable queue of one account's match changes. A method resolves once its change is stored, and rejects when
 * storage fails. Sending happens in the background. Each `serverMatch` parameter takes the caller's newest server
 * state, never a projection.
 */
export class Outbox<Match extends OutboxMatch> {
  readonly getQueues: () => MatchQueues<Match>;
  readonly subscribe: (listener: () => void) => () => void;
  private readonly sender: QueueSender<Match>;

  private constructor(
    private readonly store: QueueStore<Match>,
    private readonly options: OutboxOptions,
  ) {
    this.getQueues = store.getQueues;
    this.subscribe = store.subscribe;
    this.sender = new QueueSender(store, options);
  }

  /** Loads the stored queues. Call `sync` to send them. */
  static async open<Match extends OutboxMatch>(options: OutboxOptions): Promise<Outbox<Match>> {
    return new Outbox(await QueueStore.load<Match>(options.storage, options.accountId), options);
  }

  /** Attempts every queue now, whatever the backoff. Resolves when each is empty, paused or waiting for a retry. */
  async sync(): Promise<void> {
    await Promise.all(Object.keys(this.getQueues()).map(matchId => this.sender.sync(matchId)));
  }

  close(): void {
    this.sender.stop();
  }

  /** `draft` stands for the match until the server has it. `body` is the request's, without `id` and `deviceId`. */
  createMatch(draft: Match, body: object, url = '/matches'): Promise<void> {
    return this.appendEntry(draft, { type: 'create', id: this.options.createUuid(), url, body });
  }

  updateMatch(serverMatch: Match, body: object, changes: Partial<Match>): Promise<void> {
    return this.appendEntry(serverMatch, { type: 'update', id: this.options.createUuid(), body, changes });
  }

  cancelMatch(serverMatch: Match): Promise<void> {
    return this.appendEntry(serverMatch, { type: 'cancel', id: this.options.createUuid() });
  }

  /** Checks `action` against the server state plus the pending commands, and queues it when the rules allow it. */
  async issueCommand(
    serverMatch: Match,
    action: MatchAction,
    options: CommandOptions<Match> = {},
  ): Promise<IssueResult> {
    const { tappedAt = this.options.now(), changes } = options;
    const id = this.options.createUuid();
    let issueResult: IssueResult = { ok: true, commandId: id };

    await this.changeQueue(serverMatch.id, storedQueue => {
      const queue = this.refreshQueue(storedQueue, serverMatch);
      const match = projectMatch(queue.match, queue.entries);
      const { recorderEpoch, lastClientSeq } = match.recorder;
      // The offset changes only when a period starts, so that a clock never jumps, even when its stop is undone.
      const isPeriodStart = match.status === 'scheduled' || action.kind === 'startSecondHalf';
      const clockOffsetMs = (isPeriodStart ? null : queue.clockOffsetMs) ?? this.options.getClockOffsetMs();
      const envelope = { id, clientSeq: lastClientSeq + 1, clientTimestamp: tappedAt + clockOffsetMs };
      const command = createMatchCommand(match, action, envelope);

      const result = applyMatchCommand(match, command);
      if (!result.ok) {
        issueResult = result;
        return storedQueue;
      }
      const entry = { type: 'command', id, recorderEpoch, command, changes } as const;
      return { ...queue, clockOffsetMs, entries: [...queue.entries, entry] };
    });
    return issueResult;
  }

  /** Stores a server state for a match that has a queue, so that recording can continue from it offline. */
  receiveMatch(serverMatch: Match): Promise<void> {
    return this.store.update(serverMatch.id, queue =>
      queue && serverMatch.matchVersion > queue.match.matchVersion ? { ...queue, match: serverMatch } : queue,
    );
  }

  retryRejectedEntry(matchId: string): Promise<void> {
    return this.changeQueue(matchId, queue => queue && retryRejectedEntry(queue));
  }

  discardRejectedEntry(matchId: string): Promise<void> {
    return this.changeQueue(matchId, queue => queue && discardRejectedEntry(queue, this.options.createUuid()));
  }

  /** Moves the unsent commands into the epoch of `serverMatch`, after this device has become the recorder again. */
  resumeRecording(serverMatch: Match): Promise<void> {
    return this.changeQueue(serverMatch.id, queue =>
      resequenceCommands({ ...this.refreshQueue(queue, serverMatch), clockOffsetMs: null }, serverMatch),
    );
  }

  /** Deletes a match's unsent entries. Only the user's explicit choice leads here. */
  dismissQueue(matchId: string): Promise<void> {
    return this.store.update(matchId, () => undefined);
  }

  private refreshQueue(queue: MatchQueue<Match> | undefined, serverMatch: Match): MatchQueue<Match> {
    const updatedAt = this.options.now();
    return queue
      ? { ...queue, match: selectNewerMatch(queue.match, serverMatch), updatedAt }
      : createQueue(serverMatch, updatedAt);
  }

  private appendEntry(serverMatch: Match, entry: OutboxEntry<Match>): Promise<void> {
    return this.changeQueue(serverMatch.id, storedQueue => {
      const queue = this.refreshQueue(storedQueue, serverMatch);
      return { ...queue, entries: [...queue.entries, entry] };
    });
  }

  private async changeQueue(matchId: string, transform: Parameters<QueueStore<Match>['update']>[1]): Promise<void> {
    await this.store.update(matchId, transform);
    void this.sender.sync(matchId);
  }
}
