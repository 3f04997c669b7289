import { getFirstName, getGuestKey } from '@rondo/football-rules/team';
import { addMilliseconds, DAY_MS } from '@rondo/football-rules/time';
import { CLAIM_LINK_VALIDITY_DAYS } from '@rondo/football-rules/weeklyGame';
import type { AppContext } from '../../context';
import { ConflictError, NotFoundError } from '../../http/errors';
import { generateToken, hashToken } from '../../tokens';
import { findMatchSummaries } from '../matches/summaries';
import { enqueueNotification } from '../notifications/enqueue';
import { findGuestHistories, type GuestHistory } from './history';
import * as repository from './repository';
import type { ClaimOffer, GuestList } from './schemas';

const MAX_LISTED_GUEST_COUNT = 100;
const RECENT_MATCH_COUNT = 3;

export async function listGuests({ database }: AppContext, recorderId: string): Promise<GuestList> {
  const histories = await findGuestHistories(database, recorderId);
  return {
    guests: [...histories.values()].slice(0, MAX_LISTED_GUEST_COUNT),
    claims: await repository.listClaims(database, recorderId),
  };
}

/** Returns the token of a new link. Only its hash is stored. */
export async function createClaimLink(
  { database, clock }: AppContext,
  recorderId: string,
  guestName: string,
): Promise<string> {
  const guestKey = getGuestKey(guestName);
  if (!(await findGuestHistories(database, recorderId)).has(guestKey)) {
    throw new NotFoundError('GUEST_NOT_FOUND', `No finished match of recorder ${recorderId} lists guestName`);
  }
  const now = clock.now();
  const token = generateToken();
  const expiresAt = addMilliseconds(now, CLAIM_LINK_VALIDITY_DAYS * DAY_MS);
  await repository.insertLink(
    database,
    { tokenHash: hashToken(token), recorderId, guestName, guestKey, expiresAt },
    now,
  );
  return token;
}

async function requireLink(
  { database, clock }: AppContext,
  token: string,
  userId: string,
): Promise<repository.LinkRow & { history: GuestHistory }> {
  const link = await repository.findValidLink(database, hashToken(token), userId, clock.now());
  const history = link && (await findGuestHistories(database, link.recorderId)).get(link.guestKey);
  if (!link || !history) {
    throw new NotFoundError('CLAIM_LINK_INVALID', 'token is unknown, expired or used');
  }
  return { ...link, history };
}

export async function getClaimOffer(context: AppContext, token: string, userId: string): Promise<ClaimOffer> {
  const { recorderId, recorderName, guestKey, history } = await requireLink(context, token, userId);
  const matchIds = history.matchIds.slice(0, RECENT_MATCH_COUNT);
  const summaries = await findMatchSummaries(context.database, matchIds, userId);
  const claim = await repository.findClaim(context.database, { recorderId, guestKey, userId });
  const claimStatus = claim ? 'requested' : 'available';
  return {
    guest: { ...history, name: getFirstName(history.name) },
    recorderName,
    recentMatches: matchIds.flatMap(matchId => summaries.get(matchId) ?? []),
    status: recorderId === userId ? 'ownLink' : claimStatus,
  };
}

/** Asks the recorder for approval. Asking again changes nothing. */
export async function requestClaim(context: AppContext, token: string, userId: string): Promise<void> {
  const { recorderId, guestKey, guestName } = await requireLink(context, token, userId);
  if (recorderId === userId) {
    throw new ConflictError('CLAIM_LINK_OWN', `User ${userId} created this link and cannot use it`);
  }
  const now = context.clock.now();
  await context.database.transaction().execute(async transaction => {
    if (await repository.insertClaim(transaction, { recorderId, guestKey, guestName, userId, createdAt: now })) {
      await enqueueNotification(transaction, [recorderId], { kind: 'guest_claim_requested', actorId: userId }, now);
    }
  });
}
