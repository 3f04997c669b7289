import { applyMatchCommand, computeScore, type MatchCommand, type MatchState } from '@rondo/football-rules/match';
import type { Database } from '../../database/database';
import { findIndependentMatch, storePlay, type PlayedMatch } from './playRepository';
import {
  createRecorderUpdate,
  getRecorderColumns,
  isPlayOnly,
  validateSequence,
  type BatchOutcome,
  type Submission,
} from './submission';

/** Returns null unless the rules accept every command, and each one is only play. */
function applyPlay(initialState: MatchState, commands: MatchCommand[]): MatchState | null {
  let state = initialState;
  for (const command of commands) {
    const result = applyMatchCommand(state, command);
    if (!result.ok || !isPlayOnly(state, result.state)) {
      return null;
    }
    state = result.state;
  }
  return state;
}

/**
 * Stores the usual batch, new play in a match in progress, with an optimistic version check instead of a transaction.
 * Returns null, having stored nothing, for any other batch and after a concurrent write.
 */
export async function tryStorePlay(database: Database, submission: Submission): Promise<BatchOutcome | null> {
  const { matchId, batch } = submission;
  const match = await findIndependentMatch(database, matchId);
  const state = match && validateSequence(match, submission) === null && applyPlay(match, batch.commands);
  if (!match || !state) {
    return null;
  }

  const score = computeScore(state.events);
  const playedMatch: PlayedMatch = {
    ...match,
    ...state,
    ...getRecorderColumns(match, submission, { state, commandCount: batch.commands.length }),
    matchVersion: match.matchVersion + 1,
    homeScore: score.home,
    awayScore: score.away,
    homeShootout: state.shootout?.home ?? null,
    awayShootout: state.shootout?.away ?? null,
  };
  const isStored = await storePlay(database, playedMatch, batch.commands);
  return isStored ? { rejection: null, update: createRecorderUpdate(match, playedMatch, batch) } : null;
}
