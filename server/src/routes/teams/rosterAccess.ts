import type { Database } from '../../database/database';
import { ForbiddenError, NotFoundError } from '../../http/errors';
import { listMembers, type MemberRow } from './memberRepository';
import { lockTeam, type TeamRow } from './teamRepository';

export interface Roster {
  team: TeamRow;
  members: MemberRow[];
}

export function requireTeam<Team>(team: Team | undefined, teamId: string): Team {
  if (team === undefined) {
    throw new NotFoundError('TEAM_NOT_FOUND', `Team ${teamId} does not exist`);
  }
  return team;
}

export async function lockRoster(transaction: Database, teamId: string): Promise<Roster> {
  const team = requireTeam(await lockTeam(transaction, teamId), teamId);
  return { team, members: await listMembers(transaction, teamId) };
}

export function assertCaptain({ team, members }: Roster, userId: string): void {
  if (!members.some(member => member.userId === userId && member.role === 'captain')) {
    throw new ForbiddenError('NOT_TEAM_CAPTAIN', `User ${userId} is not a captain of team ${team.id}`);
  }
}

/** Runs `change` in a transaction that holds the team's lock, provided that the user is one of its captains. */
export function runAsCaptain<Result>(
  database: Database,
  teamId: string,
  userId: string,
  change: (transaction: Database, roster: Roster) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const roster = await lockRoster(transaction, teamId);
    assertCaptain(roster, userId);
    return change(transaction, roster);
  });
}
