import { expect, it } from 'vitest';
import { setRating } from '../rankings/support';
import { setUpTestServer } from '../support/testServer';
import { buildGoal, buildResult, createPlayers, playMatch, startMatch } from './support';

const server = setUpTestServer();

async function getBreakdown(player, recorder) {
  return (await player.get(`${recorder.path}/summary`)).body.viewer.breakdown;
}

it('takes the expected result from the averages of the registered players', async () => {
  const [winner, teammate, ...away] = await createPlayers(server, 4);
  await setRating(server, away[0], 1400);

  const recorder = await playMatch(server, { home: [winner, teammate], away, score: [2, 1] });

  // 24 × (1 − 1 / (1 + 10^(200 / 400))) = 18.2
  expect([(await getBreakdown(winner, recorder)).change, (await getBreakdown(away[1], recorder)).change]).toEqual([
    18, -18,
  ]);
});

it('caps the change at 40 after the bonuses', async () => {
  const [scorer, teammate, ...away] = await createPlayers(server, 4);
  const recorder = await startMatch(server, { home: [scorer, teammate], away });

  await recorder.record(...Array(15).fill(buildGoal('home', scorer.id)), { kind: 'finish' });

  expect(await getBreakdown(scorer, recorder)).toMatchObject({
    resultPoints: 12,
    goalPoints: 30,
    capPoints: -2,
    change: 40,
  });
});

it('gives the clean-sheet bonus by match slot, to those who appeared', async () => {
  const players = await Promise.all(['GK', 'FWD', 'FWD', 'GK'].map(position => server.createPlayer({ position })));
  const [forward, goalkeeper, substitute, unusedSubstitute] = players;
  const home = [forward, 'A', 'B', 'C', goalkeeper, substitute, unusedSubstitute];
  const recorder = await startMatch(server, { home, away: await createPlayers(server, 2) });

  await recorder.record(
    { kind: 'recordEvent', details: { type: 'sub', side: 'home', offId: goalkeeper.id, onId: substitute.id } },
    buildResult(0, 0),
  );

  const breakdowns = await Promise.all(players.map(player => getBreakdown(player, recorder)));
  expect(breakdowns.map(breakdown => breakdown.cleanSheetPoints)).toEqual([0, 3, 3, 0]);
});
