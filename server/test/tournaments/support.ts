import { buildLineup, TestRecorder } from '../matches/support';
import type { TestPlayer, TestServer } from '../support/testServer';

export const SETTINGS = { name: 'Winter Cup', format: 'league', teamCount: 4, matchFormat: 5, halfMinutes: 7 };
export const SCHEDULE = { startsAt: '2027-06-05T10:00:00.000Z', pitchCount: 2, slotMinutes: 15 };

/** Addresses entrants by name, and fixtures by their sides' names in either order, as "A-B". */
export class TestTournament {
  entrants = [];

  constructor(
    private readonly server: TestServer,
    readonly organiser: TestPlayer,
    readonly id: string,
  ) {}

  get path() {
    return `/tournaments/${this.id}`;
  }

  async load(player = this.organiser) {
    const { body } = await player.get(this.path);
    this.entrants = body.entrants;
    return body;
  }

  getEntrantId(name: string) {
    return this.entrants.find(entrant => entrant.name === name).id;
  }

  getName(entrantId: string | null) {
    return this.entrants.find(entrant => entrant.id === entrantId)?.name ?? '?';
  }

  formatSides(fixture) {
    return `${this.getName(fixture.homeEntrantId)}-${this.getName(fixture.awayEntrantId)}`;
  }

  async listFixtures() {
    return (await this.organiser.get(`${this.path}/fixtures?limit=100`)).body.items;
  }

  async listBracketSides(round: number) {
    const { fixtures } = (await this.organiser.get(`${this.path}/bracket`)).body;
    return fixtures.filter(fixture => fixture.round === round).map(fixture => this.formatSides(fixture));
  }

  async findFixture(sides: string) {
    const reversedSides = sides.split('-').reverse().join('-');
    return (await this.listFixtures()).findLast(fixture => [sides, reversedSides].includes(this.formatSides(fixture)));
  }

  async getTable(index = 0) {
    return (await this.organiser.get(`${this.path}/standings`)).body.tables[index];
  }

  async listPoints() {
    return (await this.getTable()).rows.map(row => `${this.getName(row.entrantId)} ${row.points}`);
  }

  /** `result` reads "A-B 1-1", with an optional shoot-out such as "4-3" after it. Returns the response. */
  async sendResult(result: string, player = this.organiser) {
    const [sides, ...scores] = result.split(' ');
    const fixture = await this.findFixture(sides);
    const [score, shootout] = scores.map(text => {
      const [first, second] = text.split('-').map(Number);
      return this.formatSides(fixture) === sides ? { home: first, away: second } : { home: second, away: first };
    });
    return player.put(`/fixtures/${fixture.id}/result`, { score, shootout });
  }

  async enterResults(...results: string[]) {
    for (const result of results) {
      requireSuccess(await this.sendResult(result));
    }
  }

  async setRuling(sides: string, ruling: string | null) {
    return this.organiser.put(`/fixtures/${(await this.findFixture(sides)).id}/ruling`, { ruling });
  }

  async setRecorder(sides: string, player: TestPlayer | null) {
    return this.organiser.put(`/fixtures/${(await this.findFixture(sides)).id}/recorder`, {
      userId: player?.id ?? null,
    });
  }

  setWithdrawal(name: string, policy: string | null) {
    return this.organiser.put(`${this.path}/entrants/${this.getEntrantId(name)}/withdrawal`, { policy });
  }

  /** Opens the fixture as `player`, and returns their device on its match. */
  async openMatch(sides: string, player = this.organiser, details = {}) {
    const { body } = requireSuccess(
      await player.post(`/fixtures/${(await this.findFixture(sides)).id}/match`, details),
    );
    const recorder = new TestRecorder(this.server, player, { id: body.matchId });
    await recorder.refresh();
    return recorder;
  }

  async startMatch(sides: string, { home = [], away = [], player = this.organiser } = {}) {
    const recorder = await this.openMatch(sides, player);
    await recorder.record({ kind: 'kickOff', lineups: { home: buildLineup(home), away: buildLineup(away) } });
    return recorder;
  }
}

function requireSuccess(response) {
  if (response.status >= 300) {
    throw new Error(`The request returned status ${response.status}: ${JSON.stringify(response.body)}`);
  }
  return response;
}

/** `entrants` holds names and teams, in seeding order. */
export async function createDraft(server: TestServer, entrants: (string | { id: string })[], settings = {}) {
  const organiser = await server.createPlayer();
  const { body } = requireSuccess(await organiser.post('/tournaments', { ...SETTINGS, ...settings }));
  const tournament = new TestTournament(server, organiser, body.id);
  const newEntrants = entrants.map(entrant =>
    typeof entrant === 'string' ? { name: entrant } : { teamId: entrant.id },
  );
  requireSuccess(await organiser.post(`${tournament.path}/entrants`, { entrants: newEntrants }));
  await tournament.load();
  return tournament;
}

export async function startTournament(server: TestServer, entrants: (string | { id: string })[], settings = {}) {
  const tournament = await createDraft(server, entrants, settings);
  requireSuccess(await tournament.organiser.post(`${tournament.path}/fixtures`));
  return tournament;
}

export const startLeague = (server: TestServer, settings = {}) => startTournament(server, [...'ABCD'], settings);

/** The semi-finals are A-B and C-D. */
export const startCup = (server: TestServer) => startTournament(server, [...'ACDB'], { format: 'knockout' });
