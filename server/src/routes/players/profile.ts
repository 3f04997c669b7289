import type { Database } from '../../database/database';
import { listBadges } from '../badges/service';
import { getRanks, readSnapshot } from '../rankings/ranks';
import { getRankedPlayer } from '../rankings/service';
import { listMatchRecords } from './repository';
import type { PlayerProfile } from './schemas';

const FORM_MATCH_COUNT = 5;

export function getPlayerProfile(database: Database, userId: string, viewerId: string): Promise<PlayerProfile> {
  return readSnapshot(database, async snapshot => {
    const player = await getRankedPlayer(snapshot, userId);
    const ranks = await getRanks(snapshot, player);
    const history = await listMatchRecords(snapshot, [userId]);
    const { displayName, photoUrl, position, lookingForGame, team, rating } = player;
    return {
      id: userId,
      displayName,
      photoUrl,
      position,
      city: player.cityName,
      lookingForGame,
      team,
      rating,
      trend: player.ratingTrend,
      ranks,
      form: history.slice(-FORM_MATCH_COUNT).map(record => record.outcome),
      badges: await listBadges(snapshot, { userId, viewerId }, { history, rating, globalRank: ranks.global }),
    };
  });
}
