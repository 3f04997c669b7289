import { createPlayer, type Player } from './api';

/** Creates a team that `owner` captains, with a new account for each of `playerNames`. */
export async function createTeam(
  owner: Player,
  name: string,
  playerNames: string[] = [],
  colours = ['#E11D48', '#FFFFFF'],
) {
  const location = { country: 'GB', city: 'London' };
  const { id } = await owner.post('/teams', { name, shortName: name.slice(0, 3), colours, location });
  const path = `/teams/${id}`;
  const players: Player[] = [];
  for (const displayName of playerNames) {
    const player = await createPlayer({ displayName });
    await owner.post(`${path}/members`, { userId: player.id });
    players.push(player);
  }
  return { id: id as string, path, players, side: { teamId: id as string, name } };
}

/** Returns the path of a new invite link. */
export async function createInvitePath(captain: Player, teamPath: string) {
  return new URL((await captain.post(`${teamPath}/invites`)).url).pathname;
}
