import {
  applyMatchCommand,
  computeScore,
  createPlayStateUpdate,
  type MatchCommand,
  type MatchState,
} from '@rondo/football-rules/match';
import { LruMap } from 'toad-cache';
import type { Database } from '../../database/database';
import { findIndependentMatch, storePlay, type PlayedMatch, type PlayRecord } from './playRepository';
import { toSnapshot } from './realtime/snapshot';
import {
  getRecorderColumns,
  isPlayOnly,
  selectApplicableUpdate,
  translateReusedIdError,
  validateSequence,
  type BatchOutcome,
  type Submission,
} from './submission';

const MAX_CACHED_MATCH_COUNT = 1000;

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

function buildPlayedMatch(match: PlayRecord, state: MatchState, submission: Submission): PlayedMatch {
  const score = computeScore(state.events);
  return {
    ...match,
    ...state,
    ...getRecorderColumns(match, submission, { state, commandCount: submission.batch.commands.length }),
    matchVersion: match.matchVersion + 1,
    homeScore: score.home,
    awayScore: score.away,
    homeShootout: state.shootout?.home ?? null,
    awayShootout: state.shootout?.away ?? null,
  };
}

/** Stores the usual batch, new play in a match in progress, with an optimistic version check instead of a lock. */
export class PlayStore {
  /** What this process last stored. An outdated entry is harmless, because its write fails the version check. */
  private readonly cachedMatches = new LruMap<PlayRecord>(MAX_CACHED_MATCH_COUNT);

  constructor(private readonly database: Database) {}

  /** Returns null, having stored nothing, for any other batch and after a concurrent write. */
  async tryStore(submission: Submission): Promise<BatchOutcome | null> {
    const { matchId, batch } = submission;
    const match = this.takeCachedMatch(submission) ?? (await findIndependentMatch(this.database, matchId));
    const state = match && validateSequence(match, submission) === null && applyPlay(match, batch.commands);
    if (!match || !state) {
      return null;
    }

    const playedMatch = buildPlayedMatch(match, state, submission);
    const update = createPlayStateUpdate(match, toSnapshot(playedMatch));
    if (!(await storePlay(this.database, playedMatch, update, batch.commands).catch(translateReusedIdError))) {
      return null;
    }
    this.cachedMatches.set(matchId, playedMatch);
    return { rejection: null, update: selectApplicableUpdate(update, batch) };
  }

  /** Removes the match's entry, and returns it if it has the version that the recorder holds. */
  private takeCachedMatch({ matchId, batch }: Submission): PlayRecord | undefined {
    const match = this.cachedMatches.get(matchId);
    this.cachedMatches.delete(matchId);
    return match?.matchVersion === batch.baseVersion ? match : undefined;
  }
}
