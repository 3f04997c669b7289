import { DAY_MS } from '@rondo/football-rules/time';
import { randomUUID } from 'node:crypto';
import { scheduleMatch } from '../matches/support';
import type { TestPlayer, TestServer } from '../support/testServer';

export const getNextWeek = (server: TestServer) => new Date(server.clock.now().getTime() + 7 * DAY_MS).toISOString();

export const reply = (player: TestPlayer, path: string, answer: 'in' | 'out') =>
  player.put(`${path}/reply`, { reply: answer });

/** Maps each name on the match's list to its status. */
export async function getStatuses(player: TestPlayer, path: string) {
  const { invitations } = (await player.get(`${path}/availability`)).body;
  return Object.fromEntries(invitations.map(({ name, status }) => [name, status]));
}

export async function listNotificationKinds(player: TestPlayer) {
  return (await player.get('/notifications')).body.items.map(({ kind }) => kind);
}

/** Schedules a 5v5 for next week and invites `players` (users, or guests' names). */
export async function organiseMatch(server: TestServer, organiser: TestPlayer, players, playerLimit = 10) {
  const recorder = await scheduleMatch(server, organiser, { scheduledAt: getNextWeek(server) });
  await organiser.patch(`${recorder.path}/availability`, { playerLimit });
  await organiser.post(`${recorder.path}/invitations`, {
    userIds: players.flatMap(player => player.id ?? []),
    guestNames: players.filter(player => typeof player === 'string'),
  });
  return recorder;
}

/** Moves `players` to a city that no other test uses. */
export async function moveToNewCity(players: TestPlayer[], lookingForGame = true) {
  const location = { country: 'GB', city: `Town ${randomUUID().slice(0, 8)}` };
  await Promise.all(players.map(player => player.patch('/me', { location, lookingForGame })));
}
