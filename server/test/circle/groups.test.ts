import { expect, it } from 'vitest';
import { playMatch } from '../matches/support';
import { createPlayers, listCircleNames } from '../support/social';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';

const server = setUpTestServer();

it('orders rivals by meetings, with the viewer’s record against each', async () => {
  const [ana, ben, cal, dev] = await createPlayers(server, 'Ana', 'Ben', 'Cal', 'Dev');
  await playMatch(server, { home: [ana, dev], away: [ben, cal], score: [2, 0] });
  await playMatch(server, { home: [cal], away: [ana], score: [1, 0] });

  expect((await ana.get('/circle/rivals')).body.items).toMatchObject([
    { player: { displayName: 'Cal' }, winCount: 1, drawCount: 0, lossCount: 1 },
    { player: { displayName: 'Ben' }, winCount: 1, drawCount: 0, lossCount: 0 },
  ]);
});

it('lists the other members of the viewer’s team as teammates', async () => {
  const team = await createTeam(server, { playerCount: 3 });
  const otherPlayers = team.players.filter(player => player.id !== team.owner.id);

  expect(await listCircleNames(team.owner, 'teammates')).toEqual(otherPlayers.map(player => player.displayName).sort());
});
