import type { Database } from '../../database/database';
import { enqueueScorePush } from '../notifications/enqueue';
import { updateFixtureFromMatch } from '../tournaments/progressService';
import type { MatchRecord } from './matchRecord';
import { storePlay, type Play } from './playRepository';

/**
 * The short form of `saveMatchState`, for most commands: those that leave the status and line-ups of a match in
 * progress as they are. They cannot affect results, lists or notifications.
 */
export async function savePlay(transaction: Database, previousMatch: MatchRecord, play: Play): Promise<MatchRecord> {
  const { match, isPinned } = await storePlay(transaction, previousMatch, play);
  if (isPinned) {
    await enqueueScorePush(transaction, match.id);
  }
  await updateFixtureFromMatch(transaction, previousMatch, match);
  return match;
}
