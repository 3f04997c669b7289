import { describe, expect, it } from 'vitest';
import { buildGoal, buildLineup, buildResult } from '../matches/support';
import { UnreliablePhone } from '../matches/unreliablePhone';
import { runMigration } from '../support/migrations';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { startCup, startTournament } from './support';

const server = setUpTestServer();

const KICK_OFF = { kind: 'kickOff', lineups: { home: null, away: null } } as const;

/** The final is opened as A-C, and then a correction makes it B-C. Its recorder still holds the A-C match. */
async function correctOpenedFinal() {
  const cup = await startCup(server);
  await cup.enterResults('A-B 1-0', 'C-D 1-0');
  const final = await cup.openMatch('A-C');
  await cup.enterResults('A-B 0-1');
  return { cup, final };
}

describe('a recording of the sides that a correction has replaced', () => {
  it('is refused, and the new side is credited with nothing', async () => {
    const { cup, final } = await correctOpenedFinal();

    const response = await final.send(KICK_OFF, buildGoal('home'), { kind: 'finish' });

    expect(response).toMatchObject({ status: 409, body: { code: 'FIXTURE_SIDES_CHANGED' } });
    expect(await cup.findFixture('B-C')).toMatchObject({ outcome: null, match: { status: 'scheduled' } });
  });

  it('is refused when the phone has fetched the new sides before it sends', async () => {
    const { final } = await correctOpenedFinal();
    const { matchVersion } = (await final.player.get(final.path)).body;

    const { body } = await final.submit(final.buildCommands(buildResult(1, 0)), matchVersion);

    expect(body.code).toBe('FIXTURE_SIDES_CHANGED');
  });

  it('is refused after a later change of recorder', async () => {
    const { cup, final } = await correctOpenedFinal();
    await cup.setRecorder('B-C', await server.createPlayer());

    expect((await final.send(KICK_OFF)).body.code).toBe('FIXTURE_SIDES_CHANGED');
  });

  it('cannot be moved to the current epoch by a reclaim', async () => {
    const { final } = await correctOpenedFinal();

    const { body } = await final.post('reclaim', { unsentEpochs: [final.match.recorder.recorderEpoch] });

    expect(body.code).toBe('FIXTURE_SIDES_CHANGED');
  });

  it('can be reclaimed once a second correction has restored its sides', async () => {
    const { cup, final } = await correctOpenedFinal();
    await cup.enterResults('A-B 1-0');

    expect((await final.send(KICK_OFF)).body.code).toBe('NOT_RECORDER');
    expect((await final.post('reclaim', { unsentEpochs: [final.match.recorder.recorderEpoch] })).status).toBe(200);
  });

  it('has its no-ops acknowledged, because app 0.1.0 discards a command by sending one', async () => {
    const { final } = await correctOpenedFinal();
    const [noop, goal] = final.buildCommands({ kind: 'noop' }, buildGoal('home'));

    const { body } = await final.submit([noop, goal]);

    expect(body.details.storedCommandIds).toEqual([noop.id]);
  });

  it('is emptied by one Discard, after which the same phone records the new sides', async () => {
    const { cup, final } = await correctOpenedFinal();
    const phone = new UnreliablePhone(cup.organiser, []);
    await phone.restart();
    await Promise.all([KICK_OFF, buildGoal('home')].map(action => phone.outbox.issueCommand(final.match, action)));
    await phone.outbox.sync();

    await phone.outbox.discardRejectedEntry(final.match.id);
    await phone.outbox.issueCommand(final.match, buildResult(0, 2));
    await phone.drainAndStop();

    expect(await cup.findFixture('B-C')).toMatchObject({ outcome: 'played', score: { home: 0, away: 2 } });
  });
});

it('refuses a result that was entered for the sides before a correction', async () => {
  const { cup, final } = await correctOpenedFinal();
  const { id, homeEntrantId, awayEntrantId } = final.match.fixture;
  const result = { score: { home: 1, away: 0 }, sides: { homeEntrantId, awayEntrantId } };

  expect((await cup.organiser.put(`/fixtures/${id}/result`, result)).body.code).toBe('FIXTURE_SIDES_CHANGED');
});

it('refuses a walkover that was awarded to a side before a correction', async () => {
  const { cup, final } = await correctOpenedFinal();
  const { id, homeEntrantId, awayEntrantId } = final.match.fixture;
  const walkover = { ruling: 'home_walkover', sides: { homeEntrantId, awayEntrantId } };

  expect((await cup.organiser.put(`/fixtures/${id}/ruling`, walkover)).body.code).toBe('FIXTURE_SIDES_CHANGED');
});

it('accepts the recording after a correction that keeps the winner', async () => {
  const cup = await startCup(server);
  await cup.enterResults('A-B 1-0', 'C-D 1-0');
  const final = await cup.openMatch('A-C');
  await cup.enterResults('A-B 2-0');

  expect((await final.send(KICK_OFF)).body.match.status).toBe('live');
});

it('accepts the recording after a captain has detached the team from the same entrant', async () => {
  const team = await createTeam(server, { name: 'Reds' });
  const league = await startTournament(server, [team, 'B']);
  const recorder = await league.openMatch('Reds-B');
  const detachment = await team.owner.post(`${league.path}/entrants/${league.getEntrantId('Reds')}/detach`);

  const { body } = await recorder.send({ kind: 'kickOff', lineups: { home: buildLineup([]), away: null } });

  expect([detachment.status, body.match.status]).toEqual([204, 'live']);
});

it('keeps a match that was opened before the migration recordable', async () => {
  await runMigration(server, '0017_former_match_sides', 'down');
  const semiFinal = await (await startCup(server)).openMatch('A-B');

  await runMigration(server, '0017_former_match_sides', 'up');

  expect((await semiFinal.send(KICK_OFF)).body.match).toMatchObject({ status: 'live', home: { name: 'A' } });
});
