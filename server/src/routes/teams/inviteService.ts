import { TEAM_INVITE_VALIDITY_DAYS } from '@rondo/football-rules/team';
import { addMilliseconds, DAY_MS } from '@rondo/football-rules/time';
import type { AppContext } from '../../context';
import { NotFoundError } from '../../http/errors';
import { generateToken, hashToken } from '../../tokens';
import * as inviteRepository from './inviteRepository';
import { listMembers } from './memberRepository';
import { lockRoster, requireTeam, runAsCaptain } from './rosterAccess';
import { appendMember } from './rosterService';
import type { Invite, InviteLink } from './schemas';
import { findTeamSummaries } from './summaries';

async function requireInvite({ database, clock }: AppContext, token: string): Promise<inviteRepository.InviteRow> {
  const invite = await inviteRepository.findValidInvite(database, hashToken(token), clock.now());
  if (!invite) {
    throw new NotFoundError('TEAM_INVITE_INVALID', 'token is unknown, expired or revoked');
  }
  return invite;
}

/** Returns a new link that any number of players can use. Only its hash is stored. */
export async function createInvite(context: AppContext, userId: string, teamId: string): Promise<InviteLink> {
  const now = context.clock.now();
  const token = generateToken();
  const expiresAt = addMilliseconds(now, TEAM_INVITE_VALIDITY_DAYS * DAY_MS);
  await runAsCaptain(context.database, teamId, userId, async transaction => {
    await inviteRepository.deleteExpiredInvites(transaction, teamId, now);
    await inviteRepository.insertInvite(transaction, {
      tokenHash: hashToken(token),
      teamId,
      inviterId: userId,
      expiresAt,
    });
  });
  return { url: new URL(`/app/invites/${token}`, context.config.PUBLIC_URL).href, expiresAt: expiresAt.toISOString() };
}

export function revokeInvites(context: AppContext, userId: string, teamId: string): Promise<void> {
  return runAsCaptain(context.database, teamId, userId, transaction =>
    inviteRepository.deleteTeamInvites(transaction, teamId),
  );
}

export async function getInvite(context: AppContext, userId: string, token: string): Promise<Invite> {
  const { teamId, inviterName } = await requireInvite(context, token);
  const teams = await findTeamSummaries(context.database, [teamId]);
  const members = await listMembers(context.database, teamId);
  return {
    team: requireTeam(teams.get(teamId), teamId),
    inviterName,
    memberCount: members.length,
    isMember: members.some(member => member.userId === userId),
  };
}

/** Adds the user to the invite's team and returns its id. Accepting again changes nothing. */
export async function acceptInvite(context: AppContext, userId: string, token: string): Promise<string> {
  const { teamId, inviterId } = await requireInvite(context, token);
  await context.database.transaction().execute(async transaction => {
    const roster = await lockRoster(transaction, teamId);
    if (!roster.members.some(member => member.userId === userId)) {
      await appendMember(transaction, roster, inviterId, { userId, joinedAt: context.clock.now() });
    }
  });
  return teamId;
}
