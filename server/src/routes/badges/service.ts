import { evaluateBadges, type BadgeEvaluation, type BadgeInput } from '@rondo/football-rules/badge';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { enqueueNotification } from '../notifications/enqueue';
import { listMatchRecords, type PlayerHistoryEntry } from '../players/repository';
import {
  deleteBadges,
  insertMissingTopBadges,
  listBadgeRows,
  listTopPlayerIds,
  upsertBadges,
  type BadgeKey,
  type BadgeRow,
} from './repository';
import type { Badge } from './schemas';

interface BadgeState extends BadgeKey {
  storedBadge: BadgeRow | undefined;
  /** The match that earns the badge according to the current results. */
  earningMatch: PlayerHistoryEntry | undefined;
}

async function notifyBadgeOwners(transaction: Database, badges: BadgeKey[], now: Date): Promise<void> {
  for (const badgeKind of new Set(badges.map(badge => badge.kind))) {
    const ownerIds = badges.filter(badge => badge.kind === badgeKind).map(badge => badge.userId);
    await enqueueNotification(transaction, ownerIds, { kind: 'badge_earned', badgeKind }, now);
  }
}

/** Top 100 has no history to derive from, so `matchId` can only award it, or withdraw an award that it made. */
function getEarningMatchId({ kind, active, earningMatchId }: BadgeEvaluation, matchId: string): string | null {
  return kind === 'top_100' && active ? matchId : earningMatchId;
}

async function loadBadgeStates(transaction: Database, matchId: string, userIds: string[]): Promise<BadgeState[]> {
  const users = await transaction
    .selectFrom('users')
    .select(['id', 'rating'])
    .where('id', 'in', userIds)
    .where('deletedAt', 'is', null)
    .execute();
  const records = await listMatchRecords(transaction, userIds);
  const storedBadges = await listBadgeRows(transaction, userIds);
  const topPlayerIds = await listTopPlayerIds(transaction);

  return users.flatMap(({ id: userId, rating }) => {
    const history = records.filter(record => record.userId === userId);
    const globalRank = topPlayerIds.includes(userId) ? topPlayerIds.indexOf(userId) + 1 : Infinity;
    return evaluateBadges({ history, rating, globalRank }).map(evaluation => ({
      userId,
      kind: evaluation.kind,
      storedBadge: storedBadges.find(badge => badge.userId === userId && badge.kind === evaluation.kind),
      earningMatch: history.find(record => record.matchId === getEarningMatchId(evaluation, matchId)),
    }));
  });
}

/** Awards and withdraws badges after the results of `matchId` changed. The caller has locked the rows of `userIds`. */
export async function updateBadges(
  transaction: Database,
  matchId: string,
  userIds: string[],
  now: Date,
): Promise<void> {
  const states = (await loadBadgeStates(transaction, matchId, userIds)).filter(
    ({ kind, storedBadge }) => kind !== 'top_100' || !storedBadge || storedBadge.matchId === matchId,
  );
  await upsertBadges(
    transaction,
    states.flatMap(({ userId, kind, storedBadge, earningMatch }) =>
      earningMatch && earningMatch.matchId !== storedBadge?.matchId
        ? [{ userId, kind, matchId: earningMatch.matchId, earnedAt: earningMatch.playedAt }]
        : [],
    ),
  );
  await deleteBadges(
    transaction,
    states.filter(state => state.storedBadge && !state.earningMatch),
  );
  await notifyBadgeOwners(
    transaction,
    states.filter(state => !state.storedBadge && state.earningMatch),
    now,
  );
}

/** Records Top 100 for players who entered it through other players' results, suspensions or deletions. */
export async function awardTopBadges({ database, clock }: AppContext): Promise<void> {
  await database.transaction().execute(async transaction => {
    const userIds = await insertMissingTopBadges(transaction, await listTopPlayerIds(transaction), clock.now());
    await notifyBadgeOwners(
      transaction,
      userIds.map(userId => ({ userId, kind: 'top_100' })),
      clock.now(),
    );
  });
}

export async function listBadges(
  database: Database,
  { userId, viewerId }: { userId: string; viewerId: string },
  input: BadgeInput,
): Promise<Badge[]> {
  const storedBadges = await listBadgeRows(database, [userId]);
  return evaluateBadges(input).map(({ kind, active, currentValue }) => {
    const storedBadge = storedBadges.find(badge => badge.kind === kind);
    const isNew = userId === viewerId && active && storedBadge?.isSeen === false;
    return { kind, active, currentValue, earnedAt: storedBadge?.earnedAt.toISOString() ?? null, isNew };
  });
}
