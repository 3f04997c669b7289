import type { Side } from '@rondo/football-rules/lineup';
import type { Database } from '../../database/database';
import { startEpochForNewSides, type FixtureSides } from '../matches/formerSides';
import { toStateColumns, type MatchRecord } from '../matches/matchRecord';
import { deleteMatch, lockMatch, updateMatch, type MatchChanges } from '../matches/repository';
import type { EntrantIdentity } from './schemas';

// A fixture's match follows the fixture until it kicks off.

/** Takes an unplayed match off its fixture. A scheduled one is deleted; an abandoned one stays in its players' history. */
export async function releaseMatch(transaction: Database, matchId: string): Promise<void> {
  const match = await lockMatch(transaction, matchId);
  if (match.status === 'scheduled') {
    await deleteMatch(transaction, matchId);
  } else {
    await updateMatch(transaction, match, { tournamentFixtureId: null, voided: true });
  }
}

function getSideColumns(side: Side, { teamId, name, colours }: EntrantIdentity): MatchChanges {
  return { [`${side}TeamId`]: teamId, [`${side}Name`]: name, [`${side}Colours`]: colours };
}

/** Puts `entrant` on one side of a scheduled match, and clears that side's line-up. */
function replaceMatchSide(
  transaction: Database,
  match: MatchRecord,
  side: Side,
  entrant: EntrantIdentity,
): Promise<MatchRecord> {
  const state = { ...match, lineups: { ...match.lineups, [side]: null } };
  return updateMatch(transaction, match, { ...getSideColumns(side, entrant), ...toStateColumns(state) });
}

/**
 * Applies `newSides` to a scheduled match. An abandoned match was played by the former sides, so it is released.
 * Pass `formerSides` when the entrants differ, so that a recording of those is refused.
 */
export async function replaceMatchSides(
  transaction: Database,
  matchId: string,
  newSides: { side: Side; entrant: EntrantIdentity }[],
  formerSides?: FixtureSides,
): Promise<void> {
  let match = await lockMatch(transaction, matchId);
  if (match.status !== 'scheduled') {
    return releaseMatch(transaction, matchId);
  }
  if (formerSides) {
    match = await startEpochForNewSides(transaction, match, formerSides);
  }
  for (const { side, entrant } of newSides) {
    match = await replaceMatchSide(transaction, match, side, entrant);
  }
}
