import { SIDES } from '@rondo/football-rules/lineup';
import {
  computeTables,
  haveSameEntrants,
  pickEntrantKit,
  TEAM_COUNT_RANGE,
  type WithdrawalPolicy,
} from '@rondo/football-rules/tournament';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors';
import { enqueueNotification } from '../notifications/enqueue';
import { findTeamRoles, listCaptainIds } from '../teams/membership';
import { findTeamSummaries } from '../teams/summaries';
import { changeAsOrganiser, changeTournament, requireDraft, requireRunning, type Target } from './access';
import * as repository from './entrantRepository';
import { getStartedState, listUnplayedMatchFixtures } from './fixtureRepository';
import { updateProgress } from './progressService';
import { updateTournament } from './repository';
import type { EntrantIdentity, NewEntrant } from './schemas';
import { getTieOrders, loadState } from './stateRepository';
import { replaceMatchSides } from './unplayedMatches';

type EntrantValues = Pick<EntrantIdentity, 'teamId' | 'name' | 'colours'>;
type EntrantTarget = Target & { entrantId: string };

function getEntrant(entrants: repository.EntrantRow[], entrantId: string): repository.EntrantRow {
  const entrant = entrants.find(({ id }) => id === entrantId);
  if (!entrant) {
    throw new NotFoundError('ENTRANT_NOT_FOUND', `The tournament has no entrant with the id ${entrantId}`);
  }
  return entrant;
}

/** Looks up the teams, and gives each name-only entrant a kit that tells it from the others. */
async function resolveAdditions(
  database: Database,
  entrants: EntrantValues[],
  newEntrants: NewEntrant[],
): Promise<EntrantValues[]> {
  const teams = await findTeamSummaries(
    database,
    newEntrants.map(entrant => ('teamId' in entrant ? entrant.teamId : null)),
  );
  const usedKits = [...entrants, ...teams.values()].map(entrant => entrant.colours);
  return newEntrants.map(entrant => {
    if ('name' in entrant) {
      const colours = pickEntrantKit(usedKits);
      usedKits.push(colours);
      return { teamId: null, name: entrant.name, colours };
    }
    const team = teams.get(entrant.teamId);
    if (!team) {
      throw new NotFoundError('TEAM_NOT_FOUND', `No team has the id ${entrant.teamId}`);
    }
    return { teamId: team.id, name: team.name, colours: team.colours };
  });
}

/** Two teams may share a name, since their badges tell them apart. A name-only entrant may not. */
function isSameEntrant(first: EntrantValues, second: EntrantValues): boolean {
  return first.teamId && second.teamId
    ? first.teamId === second.teamId
    : first.name.toLowerCase() === second.name.toLowerCase();
}

function validateAdditions(entrants: EntrantValues[], additions: EntrantValues[]): void {
  const teamCount = entrants.length + additions.length;
  if (teamCount > TEAM_COUNT_RANGE.max) {
    throw new ConflictError('TOO_MANY_TEAMS', `teamCount ${teamCount} exceeds ${TEAM_COUNT_RANGE.max}`);
  }
  const duplicate = additions.find((addition, index) =>
    [...entrants, ...additions.slice(0, index)].some(other => isSameEntrant(other, addition)),
  );
  if (duplicate) {
    throw new ConflictError('ENTRANT_DUPLICATED', `"${duplicate.name}" is already an entrant`, {
      name: duplicate.name,
    });
  }
}

/** Adds entrants as the lowest seeds, and tells the captains of the teams among them. */
export function addEntrants(context: AppContext, target: Target, newEntrants: NewEntrant[]): Promise<void> {
  return changeAsOrganiser(context, target, async (transaction, tournament) => {
    const tournamentId = tournament.id;
    requireDraft(tournament);
    const entrants = await repository.listEntrants(transaction, tournamentId);
    const additions = await resolveAdditions(transaction, entrants, newEntrants);
    validateAdditions(entrants, additions);

    const firstSeed = (entrants.at(-1)?.seed ?? 0) + 1;
    await repository.insertEntrants(
      transaction,
      additions.map((addition, index) => ({ ...addition, tournamentId, seed: firstSeed + index })),
    );
    const teamCount = Math.max(tournament.teamCount, entrants.length + additions.length);
    await updateTournament(transaction, tournamentId, { teamCount });
    for (const teamId of additions.flatMap(addition => addition.teamId ?? [])) {
      const payload = { kind: 'team_added_to_tournament', tournamentId, teamId, actorId: target.userId } as const;
      await enqueueNotification(transaction, await listCaptainIds(transaction, [teamId]), payload, context.clock.now());
    }
  });
}

export function removeEntrant(context: AppContext, target: EntrantTarget): Promise<void> {
  return changeAsOrganiser(context, target, async (transaction, tournament) => {
    requireDraft(tournament);
    const entrants = await repository.listEntrants(transaction, tournament.id);
    await repository.deleteEntrant(transaction, getEntrant(entrants, target.entrantId));
  });
}

export function seedEntrants(context: AppContext, target: Target, entrantIds: string[]): Promise<void> {
  return changeAsOrganiser(context, target, async (transaction, tournament) => {
    requireDraft(tournament);
    const storedIds = (await repository.listEntrants(transaction, tournament.id)).map(entrant => entrant.id);
    if (!haveSameEntrants(entrantIds, storedIds)) {
      throw new ConflictError('ENTRANT_ORDER_OUTDATED', 'entrantIds must list every entrant once');
    }
    await repository.updateSeeds(transaction, tournament.id, entrantIds);
  });
}

/** Orders entrants that are tied in a complete table, or replaces an earlier order for the same entrants. */
export function orderTie(context: AppContext, target: Target, entrantIds: string[]): Promise<void> {
  return changeAsOrganiser(context, target, async (transaction, tournament) => {
    const otherOrders = getTieOrders(tournament).filter(order => !haveSameEntrants(order, entrantIds));
    const state = await loadState(transaction, tournament, await repository.listEntrants(transaction, tournament.id));
    const ties =
      tournament.status === 'draft'
        ? []
        : computeTables({ ...state, tieOrders: otherOrders }).flatMap(table => table.ties);
    if (!ties.some(tie => haveSameEntrants(tie.entrantIds, entrantIds))) {
      throw new ConflictError('ENTRANT_ORDER_OUTDATED', 'entrantIds must list the entrants of one tie');
    }
    const tieOrders = JSON.stringify([...otherOrders, entrantIds]);
    await updateProgress(transaction, await updateTournament(transaction, tournament.id, { tieOrders }));
  });
}

/** Withdraws an entrant, or reinstates it when `policy` is null. */
export function setWithdrawal(
  context: AppContext,
  target: EntrantTarget,
  policy: WithdrawalPolicy | null,
): Promise<void> {
  return changeAsOrganiser(context, target, async (transaction, tournament) => {
    const entrants = await repository.listEntrants(transaction, tournament.id);
    const entrant = getEntrant(entrants, target.entrantId);
    if (entrant.withdrawalPolicy === null) {
      requireRunning(tournament);
    }
    const nextSequence = Math.max(...entrants.map(other => other.withdrawalSequence ?? 0)) + 1;
    const withdrawalSequence = policy && (entrant.withdrawalSequence ?? nextSequence);
    await repository.updateEntrant(transaction, entrant, { withdrawalPolicy: policy, withdrawalSequence });
    await updateProgress(transaction, tournament);
  });
}

/** Lets a captain take their team out before its first kick-off. A name-only entrant stays in its fixtures. */
export function detachEntrant(context: AppContext, { id, entrantId, userId }: EntrantTarget): Promise<void> {
  return changeTournament(context, id, async transaction => {
    const entrant = getEntrant(await repository.listEntrants(transaction, id), entrantId);
    const roles = await findTeamRoles(transaction, userId, [entrant.teamId]);
    if (roles.get(entrant.teamId ?? '') !== 'captain') {
      throw new ForbiddenError('FORBIDDEN', `userId ${userId} is not a captain of entrant ${entrantId}`);
    }
    if ((await getStartedState(transaction, id)).playedEntrantIds.includes(entrantId)) {
      throw new ConflictError('ENTRANT_HAS_PLAYED', `Entrant ${entrantId} has kicked off in tournament ${id}`);
    }
    await repository.updateEntrant(transaction, entrant, {
      teamId: null,
      name: entrant.name,
      colours: entrant.colours,
    });
    for (const fixture of await listUnplayedMatchFixtures(transaction, id)) {
      const side = SIDES.find(candidate => fixture[`${candidate}EntrantId`] === entrantId);
      if (side) {
        await replaceMatchSides(transaction, fixture.matchId, [{ side, entrant: { ...entrant, teamId: null } }]);
      }
    }
  });
}
