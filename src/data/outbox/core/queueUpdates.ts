import { applyMatchUpdate, isCommandEntry, selectNewerMatch } from './projection';
import type { SendOutcome } from './sendEntries';
import type { MatchQueue, OutboxEntry, OutboxMatch, Rejection } from './types';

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

function findRejectedEntry<Match>({ entries, rejection }: MatchQueue<Match>): OutboxEntry<Match> | undefined {
  return entries.find(entry => entry.id === rejection?.entryId);
}

/** Whether the server has refused a recording because a correction has replaced the fixture's entrants. */
export function isForFormerSides(rejection: Rejection | null): boolean {
  return rejection?.error.code === 'FIXTURE_SIDES_CHANGED';
}

/** Returns the distinct `recorderEpoch` values of the queue's commands, oldest first. */
export function listCommandEpochs<Match>(queue: MatchQueue<Match> | undefined): number[] {
  return [...new Set(queue?.entries.filter(isCommandEntry).map(entry => entry.recorderEpoch))];
}

/**
 * A discarded command becomes a no-op, which keeps the sequence free of gaps. The no-op takes the new `id`, because the
 * server may have refused the command for its id. Discarding a creation empties the queue, and a recording of
 * a fixture's former sides is discarded whole.
 */
export function discardRejectedEntry<Match>(queue: MatchQueue<Match>, id: string): MatchQueue<Match> | undefined {
  const rejectedEntry = findRejectedEntry(queue);
  if (rejectedEntry?.type === 'create') {
    return undefined;
  }
  if (rejectedEntry?.type === 'command' && isForFormerSides(queue.rejection)) {
    const isKept = (entry: OutboxEntry<Match>): boolean =>
      !isCommandEntry(entry) || entry.recorderEpoch !== rejectedEntry.recorderEpoch;
    return { ...queue, entries: queue.entries.filter(isKept), rejection: null };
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

/** Resumes sending. It closes a gap in the sequence, but only a reclaim can move commands to another epoch. */
export function retryRejectedEntry<Match extends OutboxMatch>(queue: MatchQueue<Match>): MatchQueue<Match> {
  const isInCurrentEpoch = listCommandEpochs(queue).every(epoch => epoch === queue.match.recorder.recorderEpoch);
  return queue.rejection?.error.code === 'CLIENT_SEQ_GAP' && isInCurrentEpoch
    ? resequenceCommands(queue, queue.match)
    : { ...queue, rejection: null };
}
