import { getFirstName } from '@rondo/football-rules/team';
import { addMilliseconds, HOUR_MS } from '@rondo/football-rules/time';
import type { AppContext } from '../../context';
import type { MatchRecord } from '../matches/matchRecord';
import { findPermissions } from '../matches/permissions';
import { hashPreviewInput, loadPreviewInput } from './previewInput';
import { listSpotlightUsers, type PreviewRow } from './previewRepository';
import { previewContentSchema, type Preview, type Spotlight, type StoredSpotlight } from './schemas';

export const REGENERATION_INTERVAL_MS = HOUR_MS;

async function resolveSpotlights(
  { database, clock }: AppContext,
  match: MatchRecord,
  viewerId: string,
  spotlights: StoredSpotlight[],
): Promise<Spotlight[]> {
  const [input, users, permissions] = await Promise.all([
    loadPreviewInput(database, match),
    listSpotlightUsers(
      database,
      spotlights.flatMap(({ userId }) => userId ?? []),
    ),
    findPermissions(database, match, { userId: viewerId }, clock.now()),
  ]);
  return spotlights.flatMap(spotlight => {
    const player = input[spotlight.side].players.find(({ playerId }) => playerId === spotlight.playerId);
    const user = users.find(({ id }) => id === spotlight.userId);
    // A removed guest has no name left, and an entry that has become anonymous must not name its former player.
    const isUnidentifiable = player ? player.userId !== spotlight.userId : spotlight.userId === null;
    if (isUnidentifiable) {
      return [];
    }
    const guestName = spotlight.userId === null ? (player?.guestName ?? null) : null;
    // Being an opponent does not reveal the full names on a roster, only those in a line-up.
    const showsFullName = permissions.canSeePrivateDetails && match.lineups[spotlight.side] !== null;
    return {
      ...spotlight,
      name: user?.displayName ?? (guestName === null || showsFullName ? guestName : getFirstName(guestName)),
      shirtNumber: player?.shirtNumber ?? null,
      photoUrl: user?.photoUrl ?? null,
      rating: user?.rating ?? null,
    };
  });
}

/** Returns a stored preview as the viewer may see it, with today's names. */
export async function toPreview(
  context: AppContext,
  match: MatchRecord,
  viewerId: string,
  row: PreviewRow,
): Promise<Preview> {
  const content = previewContentSchema.parse(row.content);
  return {
    ...content,
    matchId: match.id,
    spotlights: await resolveSpotlights(context, match, viewerId, content.spotlights),
    generatedAt: row.generatedAt.toISOString(),
    canRegenerateAt: addMilliseconds(row.generatedAt, REGENERATION_INTERVAL_MS).toISOString(),
    isOutdated: row.inputHash !== hashPreviewInput(match),
  };
}
