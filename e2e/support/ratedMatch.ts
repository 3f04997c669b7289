import { randomUUID } from 'node:crypto';
import { createPlayer, type Player } from './api';
import { scheduleMatch } from './scheduledMatch';

/** Creates players, in attainment order, in a city that no other test uses. */
export async function createPlayersInNewCity(displayNames: string[]) {
  const city = `Town ${randomUUID().slice(0, 8)}`;
  const players: Player[] = [];
  for (const displayName of displayNames) {
    players.push(await createPlayer({ displayName, city }));
  }
  return players;
}

function buildLineup(players: Player[]) {
  const participants = players.map(({ id }, slot) => ({
    participantId: id,
    userId: id,
    guestName: null,
    shirtNumber: slot + 1,
    starter: true,
    slot,
  }));
  return { formation: '1-1', participants };
}

/** Kicks off a 3v3 of six players: the home goalkeeper, defender and forward, then the away side. */
export async function kickOffRatedMatch(players: Player[]) {
  const match = await scheduleMatch(players[0]!, { format: 3 });
  const lineups = { home: buildLineup(players.slice(0, 3)), away: buildLineup(players.slice(3, 6)) };
  await match.sendCommands({ kind: 'kickOff', lineups });
  return match;
}
