import { SIDES } from '@rondo/football-rules/lineup';
import type { AppContext } from '../../context';
import { ConflictError } from '../../http/errors';
import { createRuleError } from '../matches/errors';
import { lockMatch, updateMatch } from '../matches/repository';
import { assertCaptain, lockRoster } from './rosterAccess';

/** Turns the team's side of a scheduled match into a name-only side. Repeating it changes nothing. */
export function detachTeamFromMatch(
  context: AppContext,
  userId: string,
  teamId: string,
  matchId: string,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    // Account deletion also locks a match before a team. The opposite order could deadlock with it.
    const match = await lockMatch(transaction, matchId);
    const roster = await lockRoster(transaction, teamId);
    assertCaptain(roster, userId);
    const side = SIDES.find(candidate => match[`${candidate}TeamId`] === teamId);
    if (side === undefined) {
      return;
    }
    if (match.tournamentFixtureId !== null) {
      throw new ConflictError('MATCH_IS_FIXTURE', `Match ${matchId} is a fixture; detach the team from its tournament`);
    }
    if (match.status !== 'scheduled') {
      throw createRuleError({ code: 'MATCH_STATUS_INVALID', status: match.status });
    }
    await updateMatch(transaction, match, { [`${side}TeamId`]: null, [`${side}Name`]: roster.team.name });
  });
}
