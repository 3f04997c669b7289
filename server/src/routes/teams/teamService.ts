import { normalizeSearchText } from '@rondo/football-rules/input';
import { getFirstName, MAX_OWNED_TEAM_COUNT } from '@rondo/football-rules/team';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../database/pagination';
import { ConflictError } from '../../http/errors';
import { idSchema } from '../../http/schemas';
import { getUser } from '../account/repository';
import { getCityId, resolveCity } from '../cities/service';
import { assertMediaOwner } from '../media/repository';
import { findLastLineup } from './lastLineup';
import { insertMember, listMembers, type MemberRow } from './memberRepository';
import { requireTeam, runAsCaptain } from './rosterAccess';
import type { OwnTeamPage, Team, TeamInput, TeamSearch } from './schemas';
import type { TeamSummary } from './summaries';
import * as teamRepository from './teamRepository';

const sortKeySchema = z.tuple([z.string().regex(/^[^\0]*$/), idSchema]);

type TeamColumns = Omit<teamRepository.TeamRow, 'id' | 'badgeUrl' | 'ownerId' | 'createdAt'>;

async function toTeamColumns({ location, ...input }: TeamInput): Promise<TeamColumns> {
  return { ...input, searchName: normalizeSearchText(input.name), ...(await resolveCity(location)) };
}

function hideGuestSurname(member: MemberRow): MemberRow {
  const firstName = member.guestName && getFirstName(member.guestName);
  return firstName ? { ...member, guestName: firstName, name: firstName } : member;
}

export async function getTeam({ database }: AppContext, viewerId: string, teamId: string): Promise<Team> {
  const team = requireTeam(await teamRepository.findTeam(database, teamId), teamId);
  const members = await listMembers(database, teamId);
  const viewerRole = members.find(member => member.userId === viewerId)?.role ?? null;
  return {
    ...team,
    city: team.cityName,
    cityId: getCityId(team.cityKey),
    viewerRole,
    members: viewerRole ? members : members.map(hideGuestSurname),
    lastLineup: await findLastLineup(database, teamId, members),
  };
}

export async function listOwnTeams({ database }: AppContext, userId: string, page: PageQuery): Promise<OwnTeamPage> {
  const after = decodeCursor(page.cursor, sortKeySchema);
  const teams = await teamRepository.listTeamsOfUser(database, userId, after, page.limit + 1);
  return buildPage(teams, page.limit, team => [team.searchName, team.id]);
}

export async function searchTeams({ database }: AppContext, search: TeamSearch): Promise<Page<TeamSummary>> {
  const prefixes = normalizeSearchText(search.query).match(/[\p{L}\p{M}\p{N}]+/gu);
  const after = decodeCursor(search.cursor, sortKeySchema);
  const teams = prefixes ? await teamRepository.listTeamsByPrefixes(database, prefixes, after, search.limit + 1) : [];
  return buildPage(teams, search.limit, team => [team.searchName, team.id]);
}

/** Creates a team whose owner and first captain is the user. */
export async function createTeam(context: AppContext, userId: string, input: TeamInput): Promise<Team> {
  const now = context.clock.now();
  const columns = await toTeamColumns(input);
  const teamId = await context.database.transaction().execute(async transaction => {
    if ((await teamRepository.countOwnedTeams(transaction, userId)) >= MAX_OWNED_TEAM_COUNT) {
      throw new ConflictError('TOO_MANY_OWNED_TEAMS', `User ${userId} already owns ${MAX_OWNED_TEAM_COUNT} teams`, {
        maxCount: MAX_OWNED_TEAM_COUNT,
      });
    }
    const { position } = await getUser(transaction, userId);
    const team = await teamRepository.insertTeam(transaction, { ...columns, ownerId: userId, createdAt: now });
    await insertMember(transaction, { teamId: team.id, userId, position, role: 'captain', joinedAt: now });
    return team.id;
  });
  return getTeam(context, userId, teamId);
}

export async function updateTeam(context: AppContext, userId: string, teamId: string, input: TeamInput): Promise<Team> {
  const columns = await toTeamColumns(input);
  await runAsCaptain(context.database, teamId, userId, transaction =>
    teamRepository.updateTeam(transaction, teamId, columns),
  );
  return getTeam(context, userId, teamId);
}

export function setTeamBadge(
  context: AppContext,
  userId: string,
  teamId: string,
  badgeUrl: string | null,
): Promise<void> {
  return runAsCaptain(context.database, teamId, userId, async transaction => {
    if (badgeUrl !== null) {
      await assertMediaOwner(transaction, badgeUrl, userId);
    }
    await teamRepository.updateTeam(transaction, teamId, { badgeUrl });
  });
}
