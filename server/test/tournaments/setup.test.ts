import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { createDraft, SCHEDULE, SETTINGS, startLeague, startTournament } from './support';

const server = setUpTestServer();
const listNames = (count: number) => Array.from({ length: count }, (_, index) => String(index + 1));

describe('settings', () => {
  it('creates a draft with 3 points for a win and 1 for a draw', async () => {
    const { body } = await (await server.createPlayer()).post('/tournaments', { ...SETTINGS, name: '  Winter  Cup ' });

    expect(body).toMatchObject({ name: 'Winter Cup', status: 'draft', pointsWin: 3, pointsDraw: 1, isOrganiser: true });
  });

  it.each([
    [{ teamCount: 1 }, 'VALIDATION_FAILED'],
    [{ teamCount: 65 }, 'VALIDATION_FAILED'],
    [{ legs: 3 }, 'VALIDATION_FAILED'],
    [{ format: 'mixed', groupsCount: 3 }, 'TOO_MANY_GROUPS'],
    [{ pointsWin: 1, pointsDraw: 1 }, 'DRAW_POINTS_NOT_BELOW_WIN'],
    [{ halfMinutes: 20, schedule: SCHEDULE }, 'SLOT_SHORTER_THAN_HALF'],
  ])('refuses %j', async (settings, code) => {
    const response = await (await server.createPlayer()).post('/tournaments', { ...SETTINGS, ...settings });

    expect(response).toMatchObject({ status: 400, body: { code } });
  });

  it('refuses a change of format once fixtures exist', async () => {
    const { organiser, path } = await startLeague(server);

    expect((await organiser.put(path, { ...SETTINGS, format: 'knockout' })).body.code).toBe(
      'FIXTURES_ALREADY_GENERATED',
    );
  });

  it('renames a running tournament', async () => {
    const league = await startLeague(server);
    await league.organiser.patch(league.path, { name: 'Spring Cup' });

    expect((await league.load()).name).toBe('Spring Cup');
  });
});

describe('entrants', () => {
  it('refuses a repeated name in any case, and adds none of the list', async () => {
    const draft = await createDraft(server, ['Reds']);
    const response = await draft.organiser.post(`${draft.path}/entrants`, {
      entrants: [{ name: 'Blues' }, { name: 'REDS' }],
    });

    expect(response.body).toMatchObject({ code: 'ENTRANT_DUPLICATED', details: { name: 'REDS' } });
    expect((await draft.load()).entrants).toHaveLength(1);
  });

  it('refuses a 65th entrant', async () => {
    const { organiser, path } = await createDraft(server, listNames(64));

    expect((await organiser.post(`${path}/entrants`, { entrants: [{ name: 'Late' }] })).body.code).toBe(
      'TOO_MANY_TEAMS',
    );
  });

  it('gives 16 name-only teams 16 different kits', async () => {
    const { entrants } = await createDraft(server, listNames(16));

    expect(new Set(entrants.map(entrant => entrant.colours[0])).size).toBe(16);
  });

  it('seeds in the given order', async () => {
    const draft = await createDraft(server, [...'ABC']);
    await draft.organiser.put(`${draft.path}/seeding`, {
      entrantIds: [...'CAB'].map(name => draft.getEntrantId(name)),
    });

    expect((await draft.load()).entrants.map(entrant => entrant.name)).toEqual([...'CAB']);
  });

  it('refuses a seeding that repeats an entrant', async () => {
    const draft = await createDraft(server, [...'AB']);
    const entrantIds = [...'AA'].map(name => draft.getEntrantId(name));

    expect((await draft.organiser.put(`${draft.path}/seeding`, { entrantIds })).status).toBe(409);
  });

  it('notifies the captain of an added team and lists the tournament for its players', async () => {
    const team = await createTeam(server, { playerCount: 1 });
    const { id } = await createDraft(server, [team]);
    await server.runJobs();

    expect(server.gateways.push.listSentPayloads(team.owner.id)).toHaveLength(1);
    expect((await team.players[0].get('/tournaments')).body.items).toMatchObject([{ id, isOrganiser: false }]);
  });
});

describe('generation', () => {
  it('gives a league of 4 teams 6 fixtures and no matches', async () => {
    const fixtures = await (await startLeague(server)).listFixtures();

    expect(fixtures.map(fixture => fixture.match)).toEqual(Array(6).fill(null));
  });

  it('gives a knockout of 5 teams a bracket of 8 with 3 byes', async () => {
    const cup = await startTournament(server, listNames(5), { format: 'knockout' });

    expect(await cup.listBracketSides(1)).toEqual(['1-?', '4-5', '2-?', '3-?']);
    expect(await cup.listBracketSides(2)).toEqual(['1-?', '2-3']);
  });

  it('refuses a single entrant', async () => {
    const { organiser, path } = await createDraft(server, ['A']);

    expect((await organiser.post(`${path}/fixtures`)).body.code).toBe('TOO_FEW_TEAMS');
  });

  it('lists scheduled fixtures in order of play, page by page', async () => {
    const settings = { format: 'mixed', groupsCount: 2, schedule: SCHEDULE };
    const { organiser, path } = await startTournament(server, listNames(10), settings);
    const firstPage = (await organiser.get(`${path}/fixtures?limit=20`)).body;
    const secondPage = (await organiser.get(`${path}/fixtures?limit=20&cursor=${firstPage.nextCursor}`)).body;

    expect(secondPage.nextCursor).toBeNull();
    expect(secondPage.items.map(fixture => `${fixture.scheduledAt.slice(11, 16)} ${fixture.pitch}`)).toEqual([
      '12:45 1',
      '12:45 2',
      '13:15 1',
    ]);
  });

  it('regenerates while nothing has been played, and cancels opened matches', async () => {
    const league = await startLeague(server);
    const recorder = await league.openMatch('A-B');

    expect((await league.organiser.post(`${league.path}/fixtures`)).status).toBe(204);
    expect(await league.listFixtures()).toHaveLength(6);
    expect((await league.organiser.get(recorder.path)).status).toBe(404);
  });

  it.each([
    ['POST', '/fixtures'],
    ['DELETE', '/fixtures'],
    ['DELETE', ''],
  ])('refuses %s "%s" after a result', async (method, suffix) => {
    const league = await startLeague(server);
    await league.enterResults('A-B 1-0');

    expect((await league.organiser.sendRequest(method, league.path + suffix)).body.code).toBe('TOURNAMENT_STARTED');
  });

  it('deletes a tournament in which nothing has been played', async () => {
    const { organiser, path } = await startLeague(server);
    await organiser.delete(path);

    expect((await organiser.get(path)).body.code).toBe('TOURNAMENT_NOT_FOUND');
  });
});

describe('list', () => {
  it('shows running tournaments to everyone, newest first, without drafts', async () => {
    const older = await startLeague(server);
    const newer = await startLeague(server);
    await createDraft(server, ['A']);
    const viewer = await server.createPlayer();
    const firstPage = (await viewer.get('/tournaments?scope=all&limit=1')).body;
    const secondPage = (await viewer.get(`/tournaments?scope=all&limit=1&cursor=${firstPage.nextCursor}`)).body;

    expect([firstPage.items[0].id, secondPage.items[0].id]).toEqual([newer.id, older.id]);
  });
});
