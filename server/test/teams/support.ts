export const TEAM_INPUT = {
  name: 'Hackney Wick',
  shortName: 'HAC',
  colours: ['#E11D48', '#FFFFFF'],
  location: { country: 'GB', city: 'London' },
};

/** Creates a team and its owner, adds `playerCount` more players, and returns them with the team's path. */
export async function createTeam(server, { playerCount = 0, ...input } = {}) {
  const owner = await server.createPlayer();
  let { body: team } = await owner.post('/teams', { ...TEAM_INPUT, ...input });
  const path = `/teams/${team.id}`;
  const players = [];
  for (let index = 0; index < playerCount; index += 1) {
    const player = await server.createPlayer();
    server.clock.advance(1000);
    team = (await owner.post(`${path}/members`, { userId: player.id })).body;
    players.push(player);
  }
  const getMemberPath = player => `${path}/members/${team.members.find(member => member.userId === player.id).id}`;
  return { id: team.id, team, path, owner, players, getMemberPath };
}
