import { getPersonKey, MAX_ROSTER_SIZE } from '@rondo/football-rules/team';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { BadRequestError, ConflictError, ForbiddenError, NotFoundError } from '../../http/errors';
import { enqueueNotification } from '../notifications/enqueue';
import { findBlockedUserIds } from '../safety/blocks';
import * as memberRepository from './memberRepository';
import type { MemberRow } from './memberRepository';
import { assertCaptain, lockRoster, runAsCaptain, type Roster } from './rosterAccess';
import type { MemberChanges, NewMember } from './schemas';
import { updateTeam } from './teamRepository';

export interface MemberReference {
  teamId: string;
  memberId: string;
}

function requireMember({ team, members }: Roster, memberId: string): MemberRow {
  const member = members.find(({ id }) => id === memberId);
  if (!member) {
    throw new NotFoundError('TEAM_MEMBER_NOT_FOUND', `Member ${memberId} is not on the roster of team ${team.id}`);
  }
  return member;
}

function assertShirtNumberFree(otherMembers: MemberRow[], shirtNumber: number | null | undefined): void {
  if (shirtNumber && otherMembers.some(member => member.shirtNumber === shirtNumber)) {
    throw new ConflictError('SHIRT_NUMBER_TAKEN', `shirtNumber ${shirtNumber} is in use`, { shirtNumber });
  }
}

// Line-ups identify a guest by name, so two guests with one name would share their goals.
function assertGuestNameFree(otherMembers: MemberRow[], guestName: string | null): void {
  const personKey = getPersonKey({ userId: null, guestName });
  if (otherMembers.some(member => getPersonKey(member) === personKey)) {
    throw new ConflictError('GUEST_NAME_TAKEN', 'guestName is the name of another guest in this team');
  }
}

function assertNotOwner({ team }: Roster, member: MemberRow): void {
  if (member.userId !== null && member.userId === team.ownerId) {
    throw new ForbiddenError('TEAM_OWNER_PROTECTED', `Member ${member.id} owns team ${team.id}`);
  }
}

/** Adds a player or a guest to a locked roster on behalf of the captain `captainId`. */
export async function appendMember(
  transaction: Database,
  { team, members }: Roster,
  captainId: string,
  member: NewMember & { joinedAt: Date },
): Promise<void> {
  if (members.length >= MAX_ROSTER_SIZE) {
    throw new ConflictError('ROSTER_FULL', `Team ${team.id} has ${MAX_ROSTER_SIZE} members`, {
      maxCount: MAX_ROSTER_SIZE,
    });
  }
  assertShirtNumberFree(members, member.shirtNumber);
  if ('guestName' in member) {
    assertGuestNameFree(members, member.guestName);
    await memberRepository.insertMember(transaction, { position: 'MID', ...member, teamId: team.id });
    return;
  }

  if (members.some(({ userId }) => userId === member.userId)) {
    throw new ConflictError('ALREADY_TEAM_MEMBER', `User ${member.userId} is already in team ${team.id}`);
  }
  const user = await memberRepository.findActiveUser(transaction, member.userId);
  const blockedUserIds = await findBlockedUserIds(transaction, captainId, [member.userId]);
  if (!user || blockedUserIds.size > 0) {
    throw new ForbiddenError('TEAM_MEMBER_UNAVAILABLE', `User ${member.userId} cannot be added to team ${team.id}`);
  }
  await memberRepository.insertMember(transaction, { position: user.position, ...member, teamId: team.id });
}

export function addMember(context: AppContext, userId: string, teamId: string, member: NewMember): Promise<void> {
  return runAsCaptain(context.database, teamId, userId, async (transaction, roster) => {
    const now = context.clock.now();
    await appendMember(transaction, roster, userId, { ...member, joinedAt: now });
    if ('userId' in member) {
      await enqueueNotification(transaction, [member.userId], { kind: 'added_to_team', actorId: userId, teamId }, now);
    }
  });
}

export function changeMember(
  context: AppContext,
  userId: string,
  { teamId, memberId }: MemberReference,
  changes: MemberChanges,
): Promise<void> {
  return runAsCaptain(context.database, teamId, userId, async (transaction, roster) => {
    const member = requireMember(roster, memberId);
    const { position, shirtNumber, role, guestName } = { ...member, ...changes };
    if (role === 'player') {
      assertNotOwner(roster, member);
    }
    if (role === 'captain' && member.userId === null) {
      throw new BadRequestError('GUEST_CANNOT_CAPTAIN', `Member ${memberId} is a guest and cannot have role captain`);
    }
    if (guestName !== null && member.userId !== null) {
      throw new BadRequestError('VALIDATION_FAILED', `guestName cannot be set: member ${memberId} is not a guest`);
    }
    const otherMembers = roster.members.filter(other => other !== member);
    assertShirtNumberFree(otherMembers, shirtNumber);
    if (guestName !== member.guestName) {
      assertGuestNameFree(otherMembers, guestName);
    }
    await memberRepository.updateMember(transaction, memberId, { position, shirtNumber, role, guestName });
  });
}

/** Returns the longest-serving captain, or else the longest-serving registered player. */
function selectNextOwner(members: MemberRow[]): MemberRow | undefined {
  const players = members
    .filter(member => member.userId !== null)
    .sort((first, second) => first.joinedAt.getTime() - second.joinedAt.getTime());
  return players.find(player => player.role === 'captain') ?? players[0];
}

async function leaveTeam(transaction: Database, { team, members }: Roster, userId: string): Promise<void> {
  const member = members.find(candidate => candidate.userId === userId);
  if (member) {
    await memberRepository.deleteMember(transaction, member.id);
  }
  if (team.ownerId === userId) {
    const nextOwner = selectNextOwner(members.filter(other => other !== member));
    await updateTeam(transaction, team.id, { ownerId: nextOwner?.userId ?? null });
    if (nextOwner) {
      await memberRepository.updateMember(transaction, nextOwner.id, { role: 'captain' });
    }
  }
}

/** Members can remove themselves, and captains can remove anyone but the owner. */
export function removeMember(
  context: AppContext,
  userId: string,
  { teamId, memberId }: MemberReference,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const roster = await lockRoster(transaction, teamId);
    const member = requireMember(roster, memberId);
    if (member.userId === userId) {
      return leaveTeam(transaction, roster, userId);
    }
    assertCaptain(roster, userId);
    assertNotOwner(roster, member);
    return memberRepository.deleteMember(transaction, memberId);
  });
}

/** Part of account deletion. Teams are locked in id order, so that concurrent deletions cannot deadlock. */
export async function removeUserFromTeams(transaction: Database, userId: string): Promise<void> {
  for (const teamId of await memberRepository.listTeamIdsOfUser(transaction, userId)) {
    await leaveTeam(transaction, await lockRoster(transaction, teamId), userId);
  }
}
