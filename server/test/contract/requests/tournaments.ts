import { randomUUID } from 'node:crypto';
import { SCHEDULE, SETTINGS } from '../../tournaments/support';
import { buildEmptyRequest, buildListRequest, type RequestBuilder, type RequestBuilders } from './builders';

const SCHEDULED_SETTINGS = { ...SETTINGS, schedule: SCHEDULE };

function addressTournament({ id, entrants }) {
  return { id, entrantId: entrants[0].id };
}

function buildDraftRequest(body?: object): RequestBuilder {
  return async scenario => ({ params: addressTournament(await scenario.createDraft()), body });
}

function buildRunningRequest(body?: object): RequestBuilder {
  return async scenario => ({ params: addressTournament(await scenario.startTournament()), body });
}

function buildFixtureRequest(body: object): RequestBuilder {
  return async scenario => ({ params: await scenario.createFixture(), body });
}

function buildOrderRequest({ id, entrants }) {
  return { params: { id }, body: { entrantIds: entrants.map(entrant => entrant.id) } };
}

export const TOURNAMENT_REQUESTS: RequestBuilders = {
  listTournaments: buildListRequest(scenario => scenario.createDraft()),
  createTournament: () => ({ body: SCHEDULED_SETTINGS }),
  getTournament: buildRunningRequest(),
  updateTournament: buildDraftRequest(SCHEDULED_SETTINGS),
  renameTournament: buildDraftRequest({ name: 'Spring Cup' }),
  deleteTournament: buildRunningRequest(),
  getStandings: buildRunningRequest(),
  getBracket: buildRunningRequest(),
  async listTournamentScorers(scenario) {
    const tournament = await scenario.startTournament();
    await scenario.kickOff(await tournament.openMatch('A-B'));
    return { params: { id: tournament.id } };
  },
  addEntrants: [
    buildDraftRequest({ entrants: [{ name: 'D' }] }),
    async scenario => ({
      params: addressTournament(await scenario.createDraft()),
      body: { entrants: [{ teamId: (await scenario.createTeam()).id }] },
    }),
  ],
  removeEntrant: buildDraftRequest(),
  setEntrantWithdrawal: buildRunningRequest({ policy: 'remove_results' }),
  detachEntrant: async scenario => ({
    params: addressTournament(await scenario.createDraft([{ teamId: (await scenario.createTeam()).id }])),
  }),
  seedEntrants: async scenario => buildOrderRequest(await scenario.createDraft()),
  async orderTie(scenario) {
    const tournament = await scenario.startTournament([{ name: 'A' }, { name: 'B' }]);
    await tournament.enterResults('A-B 0-0');
    return buildOrderRequest(tournament);
  },
  generateFixtures: buildDraftRequest(),
  deleteFixtures: buildRunningRequest(),
  delayFixtures: buildRunningRequest({ minutes: 15 }),
  listFixtures: buildRunningRequest(),
  listOpenFixtures: buildEmptyRequest,
  listOwnFixtures: buildEmptyRequest,
  listTeamFixtures: async scenario => ({ params: { id: (await scenario.createTeam()).id } }),
  openFixture: buildFixtureRequest({}),
  async storeOfflineFixtureMatch(scenario) {
    const [{ id, homeEntrantId, awayEntrantId }] = await (await scenario.startTournament()).listFixtures();
    return { params: { id }, body: { id: randomUUID(), deviceId: randomUUID(), homeEntrantId, awayEntrantId } };
  },
  enterFixtureResult: buildFixtureRequest({ score: { home: 2, away: 1 } }),
  setFixtureRuling: buildFixtureRequest({ ruling: 'void' }),
  setFixtureRecorder: buildFixtureRequest({ userId: null }),
};
