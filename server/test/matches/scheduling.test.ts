import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { buildLineup, buildMatchBody, createPlayers, scheduleMatch, startMatch } from './support';

const server = setUpTestServer();

async function scheduleTeamMatch() {
  const [homeTeam, awayTeam] = [await createTeam(server), await createTeam(server, { playerCount: 1, name: 'Rovers' })];
  const recorder = await scheduleMatch(server, homeTeam.owner, {
    home: { teamId: homeTeam.id, name: 'Outdated name' },
    away: { teamId: awayTeam.id, name: 'Rovers' },
  });
  return { homeTeam, awayTeam, recorder };
}

describe('creating a match', () => {
  it('schedules it with the creator as recorder', async () => {
    const { match } = await scheduleMatch(server, await server.createPlayer(), { home: { name: '  Sunday   Reds ' } });

    expect(match).toMatchObject({
      status: 'scheduled',
      home: { teamId: null, name: 'Sunday Reds', shortName: 'SUN' },
      rated: false,
      recorder: { recorderEpoch: 1, lastClientSeq: 0 },
      permissions: { isRecordingDevice: true, canEdit: true },
    });
  });

  it('returns the same match for a repeated request', async () => {
    const player = await server.createPlayer();
    const body = buildMatchBody();
    const responses = await Promise.all([player.post('/matches', body), player.post('/matches', body)]);

    expect(responses.map(response => response.status)).toEqual([200, 200]);
    expect((await player.get('/matches')).body.items).toHaveLength(1);
  });

  it("refuses the id of another user's match", async () => {
    const [creator, stranger] = await createPlayers(server, 2);
    const { match } = await scheduleMatch(server, creator);

    expect((await stranger.post('/matches', buildMatchBody({ id: match.id }))).body.code).toBe('MATCH_ID_TAKEN');
  });

  it("shows a side's team by its current name and colours", async () => {
    const { recorder } = await scheduleTeamMatch();

    expect(recorder.match.home).toMatchObject({ name: 'Hackney Wick', colours: ['#E11D48', '#FFFFFF'] });
  });

  it('turns an unknown team into a name-only side', async () => {
    const away = { teamId: randomUUID(), name: 'Gone FC' };
    const { match } = await scheduleMatch(server, await server.createPlayer(), { away });

    expect(match.away).toMatchObject({ teamId: null, name: 'Gone FC' });
  });

  const teamId = randomUUID();
  it.each([
    ['format', { format: 6 }],
    ['halfMinutes', { halfMinutes: 46 }],
    ['scheduledAt', { scheduledAt: '0000-01-01T00:00:00Z' }],
    ['home.name', { home: { name: '   ' } }],
    ['venue', { venue: 'x'.repeat(121) }],
    ['away.teamId', { home: { teamId, name: 'A' }, away: { teamId, name: 'A' } }],
  ])('names the invalid field %s', async (path, overrides) => {
    const response = await (await server.createPlayer()).post('/matches', buildMatchBody(overrides));

    expect([response.status, response.body.details.fields[0].path]).toEqual([400, path]);
  });
});

describe('editing and cancelling', () => {
  it.each([
    [5, true],
    [7, false],
  ])('keeps a 5v5 line-up after an edit to format %i: %s', async (format, isLineupRetained) => {
    const recorder = await scheduleMatch(server, await server.createPlayer());
    await recorder.record({ kind: 'changeLineup', side: 'home', lineup: buildLineup([]) });
    const { body } = await recorder.player.put(recorder.path, buildMatchBody({ format, venue: 'Mile End' }));

    expect([body.format, body.venue, body.lineups.home !== null]).toEqual([format, 'Mile End', isLineupRetained]);
  });

  it('removes a cancelled match', async () => {
    const { player, path } = await scheduleMatch(server, await server.createPlayer());

    expect((await player.delete(path)).status).toBe(204);
    expect((await player.get(path)).body.code).toBe('MATCH_NOT_FOUND');
  });

  it('refuses anyone but the recorder', async () => {
    const [creator, stranger] = await createPlayers(server, 2);
    const { path } = await scheduleMatch(server, creator);

    expect([(await stranger.put(path, buildMatchBody())).status, (await stranger.delete(path)).status]).toEqual([
      403, 403,
    ]);
  });

  it('refuses once the match has kicked off', async () => {
    const { player, path } = await startMatch(server, { home: await createPlayers(server, 1), away: [] });

    expect([(await player.put(path, buildMatchBody())).status, (await player.delete(path)).status]).toEqual([409, 409]);
  });
});

describe("a captain's line-up", () => {
  it('is saved for their own side only', async () => {
    const { awayTeam, recorder } = await scheduleTeamMatch();
    const lineup = buildLineup([awayTeam.owner]);

    expect((await awayTeam.owner.put(`${recorder.path}/lineups/away`, lineup)).body.lineups.away).toEqual(lineup);
    expect((await awayTeam.owner.put(`${recorder.path}/lineups/home`, lineup)).status).toBe(403);
  });

  it('cannot be saved by a team member who is not a captain', async () => {
    const { awayTeam, recorder } = await scheduleTeamMatch();

    expect((await awayTeam.players[0].put(`${recorder.path}/lineups/away`, buildLineup([]))).status).toBe(403);
  });

  it('is refused with the starter count that is required', async () => {
    const { awayTeam, recorder } = await scheduleTeamMatch();
    const lineup = buildLineup(['A', 'B', 'C', 'D', 'E', 'F']);
    lineup.participants[5].starter = true;

    expect((await awayTeam.owner.put(`${recorder.path}/lineups/away`, lineup)).body).toMatchObject({
      code: 'STARTER_COUNT_MISMATCH',
      details: { expectedCount: 5, starterCount: 6 },
    });
  });

  it("is overridden by the recorder's kick-off, and then closed", async () => {
    const { awayTeam, recorder } = await scheduleTeamMatch();
    await awayTeam.owner.put(`${recorder.path}/lineups/away`, buildLineup([awayTeam.owner]));
    await recorder.record({ kind: 'kickOff', lineups: { home: null, away: null } });

    expect(recorder.match.lineups.away).toBeNull();
    expect((await awayTeam.owner.put(`${recorder.path}/lineups/away`, buildLineup([]))).status).toBe(409);
  });
});

describe('private details', () => {
  async function getPrivateDetails(player, path) {
    const { body } = await player.get(path);
    return [body.venue, body.lineups.home.participants[0].guestName];
  }

  it('reach listed players and team members, and nobody else', async () => {
    const { awayTeam, recorder } = await scheduleTeamMatch();
    const [listedPlayer, stranger] = await createPlayers(server, 2);
    await recorder.record({ kind: 'changeLineup', side: 'home', lineup: buildLineup(['Leo Martins', listedPlayer]) });

    expect(await getPrivateDetails(listedPlayer, recorder.path)).toEqual(['Mabley Green', 'Leo Martins']);
    expect(await getPrivateDetails(awayTeam.players[0], recorder.path)).toEqual(['Mabley Green', 'Leo Martins']);
    expect(await getPrivateDetails(stranger, recorder.path)).toEqual([null, 'Leo']);
  });
});
