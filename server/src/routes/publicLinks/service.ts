import type { AppContext } from '../../context';
import { ForbiddenError } from '../../http/errors';
import { generateToken } from '../../tokens';
import { createMatchNotFoundError } from '../matches/errors';
import { findPermissions } from '../matches/permissions';
import { findMatch } from '../matches/repository';
import { findTeamRoles } from '../teams/membership';
import { listEntrants } from '../tournaments/entrantRepository';
import { getTournamentRow } from '../tournaments/repository';
import { deleteLink, upsertLink } from './repository';
import type { LinkTarget, PublicLink } from './schemas';

interface LinkPermissions {
  canCreate: boolean;
  canRevoke: boolean;
}

async function getMatchLinkPermissions(context: AppContext, id: string, userId: string): Promise<LinkPermissions> {
  const match = await findMatch(context.database, id);
  if (!match) {
    throw createMatchNotFoundError(id);
  }
  const { canSeePrivateDetails } = await findPermissions(context.database, match, { userId }, context.clock.now());
  return { canCreate: canSeePrivateDetails, canRevoke: canSeePrivateDetails };
}

async function getTournamentLinkPermissions(context: AppContext, id: string, userId: string): Promise<LinkPermissions> {
  const { database } = context;
  const isOrganiser = (await getTournamentRow(database, id)).organiserId === userId;
  const teamIds = (await listEntrants(database, id)).map(entrant => entrant.teamId);
  const teamRoles = await findTeamRoles(database, userId, teamIds);
  return { canCreate: isOrganiser || teamRoles.size > 0, canRevoke: isOrganiser };
}

async function requirePermission(
  context: AppContext,
  { kind, id }: LinkTarget,
  userId: string,
  permission: keyof LinkPermissions,
): Promise<LinkPermissions> {
  const getLinkPermissions = kind === 'matches' ? getMatchLinkPermissions : getTournamentLinkPermissions;
  const permissions = await getLinkPermissions(context, id, userId);
  if (!permissions[permission]) {
    throw new ForbiddenError('PUBLIC_LINK_FORBIDDEN', `userId ${userId} lacks ${permission} for ${kind}/${id}`);
  }
  return permissions;
}

/** Returns the target's link, which the first call creates. */
export async function ensurePublicLink(context: AppContext, target: LinkTarget, userId: string): Promise<PublicLink> {
  const { canRevoke } = await requirePermission(context, target, userId, 'canCreate');
  const token = await upsertLink(context.database, target, { token: generateToken(), creatorId: userId });
  return { path: `${target.kind}/${target.id}?token=${token}`, canRevoke };
}

export async function revokePublicLink(context: AppContext, target: LinkTarget, userId: string): Promise<void> {
  await requirePermission(context, target, userId, 'canRevoke');
  await deleteLink(context.database, target);
}
