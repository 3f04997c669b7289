import { applyMatchUpdate, isCommandEntry, selectNewerMatch } from './projection';
import type { SendOutcome } from './sendEntries';
import type { MatchQueue, OutboxEntry, OutboxMatch } from './types';

export function createQueue<Match>(match: Match, updatedAt: number): MatchQueue<Match> {
  return { match, entries: [], rejection: null, isCancelled: false, clockOffsetMs: null, updatedAt };
}

export function applySendOutcome<Match extends OutboxMatch>(
  queue: MatchQueue<Match>,
  { acknowledgedIds, match, update, rejection }: SendOutcome<Match>,
): MatchQueue<Match> {
  const entries = queue.entries.filter(entry => !acknowledgedIds.includes(entry.id));
  const isCancelAcknowledged = queue.entries.some(({ type, id }) => type === 'cancel' && acknowledgedIds.includes(id));
  return {
    ...queue,
    match: update ? applyMatchUpdate(queue.match, update) : selectNewerMatch(queue.match, match),
    entries,
    rejection: entries.some(entry => entry.id === rejection?.entryId) ? rejection : null,
    isCancelled: queue.isCancelled || isCancelAcknowledged,
  };
}

/**
 * A discarded command becomes a no-op, which keeps the sequence free of gaps. The no-op takes the new `id`, because the
 * server may have refused the command for its id. Discarding a creation empties the queue.
 */
export function discardRejectedEntry<Match>(queue: MatchQueue<Match>, id: string): MatchQueue<Match> | undefined {
  const rejectedEntry = queue.entries.find(entry => entry.id === queue.rejection?.entryId);
  if (rejectedEntry?.type === 'create') {
    return undefined;
  }
  const entries = queue.entries.flatMap((entry): OutboxEntry<Match>[] => {
    if (entry !== rejectedEntry) {
      return [entry];
    }
    if (!isCommandEntry(entry)) {
      return [];
    }
    const { clientSeq, clientTimestamp, period, elapsedSec } = entry.command;
    const command = { kind: 'noop', id, clientSeq, clientTimestamp, period, elapsedSec } as const;
    return [{ type: 'command', id, recorderEpoch: entry.recorderEpoch, command }];
  });
  return { ...queue, entries, rejection: null };
}

/** Numbers the pending commands after those of `match`, in its epoch, and resumes sending. */
export function resequenceCommands<Match extends OutboxMatch>(
  queue: MatchQueue<Match>,
  match: Match,
): MatchQueue<Match> {
  const { recorderEpoch, lastClientSeq } = match.recorder;
  let clientSeq = lastClientSeq;
  const entries = queue.entries.map(entry =>
    isCommandEntry(entry) ? { ...entry, recorderEpoch, command: { ...entry.command, clientSeq: ++clientSeq } } : entry,
  );
  return { ...queue, match, entries, rejection: null };
}
