import type { AppContext } from '../../context';
import { changeRelationship, deleteConnection } from '../circle/pairs';
import { getCirclePlayer } from '../circle/players';
import type { CirclePlayer } from '../circle/schemas';
import { retractNotification } from '../notifications/enqueue';

/** Also ends the pair's connection or request. */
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
