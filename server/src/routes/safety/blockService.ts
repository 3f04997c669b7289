import type { AppContext } from '../../context';
import { withdrawInvitations } from '../availability/removal';
import { changeRelationship, deleteConnection } from '../circle/pairs';
import { getCirclePlayer } from '../circle/players';
import type { CirclePlayer } from '../circle/schemas';
import { deleteClaims } from '../guests/repository';
import { retractNotification } from '../notifications/enqueue';

/** Also ends the pair's connection or request, and their invitations and guest claims to each other. */
export function blockPlayer(
  { database, clock }: AppContext,
  blockerId: string,
  blockedId: string,
): Promise<CirclePlayer> {
  return changeRelationship(database, blockerId, blockedId, async transaction => {
    // Throws 404 for an unknown id, which the foreign key would report as a server error.
    await getCirclePlayer(transaction, blockerId, blockedId);
    await transaction
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: clock.now() })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await deleteConnection(transaction, blockerId, blockedId);
    for (const [recorderId, userId] of [
      [blockerId, blockedId],
      [blockedId, blockerId],
    ] as const) {
      await withdrawInvitations(transaction, { userId, organiserId: recorderId }, clock.now());
      await deleteClaims(transaction, { recorderId, userId });
    }
    await retractNotification(transaction, blockerId, { kind: 'message', actorId: blockedId });
  });
}

export function unblockPlayer({ database }: AppContext, blockerId: string, blockedId: string): Promise<CirclePlayer> {
  return changeRelationship(database, blockerId, blockedId, async transaction => {
    await transaction
      .deleteFrom('blocks')
      .where(eb => eb.and({ blockerId, blockedId }))
      .execute();
  });
}
