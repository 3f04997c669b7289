import { normalizeSearchText } from '@rondo/football-rules/input';
import { mapParticipants } from '@rondo/football-rules/lineup';
import type { Updateable } from 'kysely';
import type { Database } from '../database/database';
import type { Users } from '../database/tables.generated';
import { NotFoundError } from '../http/errors';
import { revokeUserSessions } from '../routes/auth/sessionService';
import { deleteMessage } from '../routes/chats/removal';
import { voidMatch } from '../routes/matches/actionService';
import { lockMatch, updateMatch } from '../routes/matches/repository';
import { publishRankingChange } from '../routes/rankings/changes';
import { clearTournament, voidFixtureMatch } from '../routes/tournaments/moderationService';
import { replaceScorers } from '../routes/tournaments/scorerRepository';

export interface ModerationAction {
  description: string;
  run(transaction: Database, id: string, now: Date): Promise<unknown>;
}

function requireFound<Value>(value: Value | undefined | false, subject: string): Value {
  if (!value) {
    throw new NotFoundError('NOT_FOUND', `${subject} does not exist`);
  }
  return value;
}

async function deleteMediaByUrl(transaction: Database, url: string | null): Promise<void> {
  const mediaId = url?.split('/').at(-1);
  if (mediaId) {
    await transaction.deleteFrom('media').where('id', '=', mediaId).execute();
  }
}

/** Returns the user's photo URL from before the change. */
async function changeUser(transaction: Database, userId: string, changes: Updateable<Users>): Promise<string | null> {
  const user = await transaction
    .selectFrom('users')
    .select('photoUrl')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  const { photoUrl } = requireFound(user, `User ${userId}`);
  await transaction.updateTable('users').set(changes).where('id', '=', userId).execute();
  await publishRankingChange(transaction);
  return photoUrl;
}

async function suspendUser(transaction: Database, userId: string, now: Date): Promise<void> {
  await changeUser(transaction, userId, { suspendedAt: now });
  await revokeUserSessions(transaction, userId);
}

async function clearProfile(transaction: Database, userId: string): Promise<void> {
  const displayName = `Player ${userId.slice(0, 4)}`;
  const photoUrl = await changeUser(transaction, userId, {
    displayName,
    searchName: normalizeSearchText(displayName),
    photoUrl: null,
  });
  await deleteMediaByUrl(transaction, photoUrl);
}

async function clearTeam(transaction: Database, teamId: string): Promise<void> {
  const team = await transaction.selectFrom('teams').select('badgeUrl').where('id', '=', teamId).executeTakeFirst();
  const { badgeUrl } = requireFound(team, `Team ${teamId}`);
  const shortName = teamId.slice(0, 4).toUpperCase();
  const name = `Team ${shortName}`;
  await transaction
    .updateTable('teams')
    .set({ name, shortName, searchName: normalizeSearchText(name), badgeUrl: null })
    .where('id', '=', teamId)
    .execute();
  await transaction
    .updateTable('teamMembers')
    .set({ guestName: 'Guest' })
    .where('teamId', '=', teamId)
    .where('userId', 'is', null)
    .execute();
  await deleteMediaByUrl(transaction, badgeUrl);
}

async function clearMatch(transaction: Database, matchId: string): Promise<void> {
  const match = await lockMatch(transaction, matchId);
  const lineups = mapParticipants(match.lineups, participant => ({ ...participant, guestName: null }));
  await updateMatch(transaction, match, {
    homeName: 'Home',
    awayName: 'Away',
    venue: null,
    lineups: JSON.stringify(lineups),
  });
  if (match.tournamentFixtureId !== null) {
    await replaceScorers(transaction, match.tournamentFixtureId, { ...match, lineups });
  }
}

async function voidReportedMatch(transaction: Database, matchId: string, now: Date): Promise<void> {
  const match = await lockMatch(transaction, matchId);
  await (match.tournamentFixtureId === null
    ? voidMatch(transaction, matchId, now)
    : voidFixtureMatch(transaction, match, match.tournamentFixtureId, now));
}

/** Each action also closes the open reports about its id. */
export const MODERATION_ACTIONS: Record<string, ModerationAction> = {
  dismiss: { description: 'Close the reports about this id and change nothing', run: () => Promise.resolve() },
  'suspend-user': { description: 'Sign the user out everywhere and refuse their sign-in', run: suspendUser },
  'reinstate-user': {
    description: 'End a suspension',
    run: (transaction, userId) => changeUser(transaction, userId, { suspendedAt: null }),
  },
  'clear-profile': { description: "Remove the user's name and photo", run: clearProfile },
  'clear-team': { description: "Remove the team's name, badge and guest names", run: clearTeam },
  'clear-match': { description: "Remove the match's venue, typed side names and guest names", run: clearMatch },
  'clear-tournament': { description: "Remove the tournament's name and typed team names", run: clearTournament },
  'remove-message': {
    description: 'Delete the message',
    run: async (transaction, messageId) =>
      requireFound(await deleteMessage(transaction, messageId), `Message ${messageId}`),
  },
  'void-match': {
    description: 'Abandon the match and reverse its ratings, statistics and badges',
    run: voidReportedMatch,
  },
};
