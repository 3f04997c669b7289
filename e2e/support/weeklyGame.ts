import type { Player } from './api';
import { buildGoal, scheduleMatch } from './scheduledMatch';

const WEEK_MS = 7 * 86_400_000;

/** Plays a 3v3, a week ago, that the first player records. A string is a guest, and the third player scores. */
export async function playLastWeek(players: (Player | string)[], details = {}) {
  const participants = players.map((player, index) => ({
    participantId: `player${index}`,
    userId: typeof player === 'string' ? null : player.id,
    guestName: typeof player === 'string' ? player : null,
    shirtNumber: null,
    starter: true,
    slot: index % 3,
  }));
  const scheduledAt = new Date(Date.now() - WEEK_MS + 86_400_000).toISOString();
  const match = await scheduleMatch(players[0] as Player, {
    format: 3,
    venue: 'Mabley Green',
    scheduledAt,
    ...details,
  });
  const lineups = {
    home: { formation: '1-1', participants: participants.slice(0, 3) },
    away: { formation: '1-1', participants: participants.slice(3) },
  };
  await match.sendCommands({ kind: 'kickOff', lineups }, buildGoal('home', 'player2'), { kind: 'finish' });
  return match;
}

/** Returns the path of the next match. */
export async function playAgain(organiser: Player, path: string) {
  const { matchId } = await organiser.post(`${path}/next`, {
    scheduledAt: new Date(Date.now() + WEEK_MS).toISOString(),
  });
  return `/matches/${matchId}`;
}
