import { applyMatchCommand, applyPlayStateUpdate } from '@rondo/football-rules/match';
import type { CommandEntry, MatchQueue, OutboxEntry, OutboxMatch, OutboxMatchUpdate } from './types';

/** Prefers `second` at equal versions, because some fields, such as permissions, change without a write. */
export function selectNewerMatch<Match extends OutboxMatch>(first: Match, second: Match | undefined): Match {
  return second && second.matchVersion >= first.matchVersion ? second : first;
}

/** Returns `match` itself when `update` does not follow from its version. */
export function applyMatchUpdate<Match extends OutboxMatch>(match: Match, update: OutboxMatchUpdate): Match {
  const { score, lastHeartbeatAt, lastClientSeq } = update;
  const playState = applyPlayStateUpdate(match, update);
  return playState
    ? { ...match, ...playState, score, lastHeartbeatAt, recorder: { ...match.recorder, lastClientSeq } }
    : match;
}

export function isCommandEntry<Match>(entry: OutboxEntry<Match>): entry is CommandEntry<Match> {
  return entry.type === 'command';
}

/** False for a command that `match` already contains, and for one from before a change of recorder. */
function isAheadOf({ recorder }: OutboxMatch, entry: CommandEntry<unknown>): boolean {
  return entry.recorderEpoch === recorder.recorderEpoch && entry.command.clientSeq > recorder.lastClientSeq;
}

function applyEntry<Match extends OutboxMatch>(match: Match, entry: OutboxEntry<Match>): Match {
  if (entry.type === 'update') {
    return { ...match, ...entry.changes };
  }
  if (entry.type !== 'command' || !isAheadOf(match, entry)) {
    return match;
  }
  const result = applyMatchCommand(match, entry.command);
  const recorder = { ...match.recorder, lastClientSeq: entry.command.clientSeq };
  return result.ok ? { ...match, ...result.state, ...entry.changes, recorder } : { ...match, recorder };
}

/** Returns the server state with the pending entries applied. Its `lastClientSeq` includes the pending commands. */
export function projectMatch<Match extends OutboxMatch>(match: Match, entries: readonly OutboxEntry<Match>[]): Match {
  return entries.reduce(applyEntry, match);
}

export function isQueueCancelled(queue: MatchQueue<unknown>): boolean {
  return (
    queue.isCancelled || queue.entries.some(({ type, id }) => type === 'cancel' && id !== queue.rejection?.entryId)
  );
}
