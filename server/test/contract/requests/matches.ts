import { randomUUID } from 'node:crypto';
import { buildGoal, buildLineup, buildMatchBody, buildResult, startMatch } from '../../matches/support';
import { STREAM_INPUT } from '../../streams/support';
import { GUEST_NAME, requireBody } from '../support/Scenario';
import { buildListRequest, type RequestBuilder, type RequestBuilders } from './builders';

const SIDES = { home: { name: 'Reds', colours: ['#E11D48', '#FFFFFF'] }, away: { name: 'Blues' } };
const CARD = { type: 'card', side: 'home', playerId: null, cardColour: 'yellow' };

const addressPlayedMatch: RequestBuilder = async scenario => ({
  params: { id: (await scenario.playMatch()).match.id },
});
const addressStream: RequestBuilder = async scenario => ({ params: { id: (await scenario.startStream()).id } });

async function addressPreviewableMatch(scenario) {
  const recorder = await scenario.scheduleMatch();
  await recorder.record({ kind: 'changeLineup', side: 'home', lineup: buildLineup([GUEST_NAME]) });
  return { params: { id: recorder.match.id } };
}

async function addressListingByStranger(scenario) {
  const { match } = await startMatch(scenario.server, {
    home: [await scenario.createPlayer()],
    away: [scenario.owner],
  });
  return { params: { id: match.id } };
}

function buildCommandRequest(createMatch: 'scheduleMatch' | 'startMatch', buildAction): RequestBuilder {
  return async scenario => {
    const recorder = await scenario[createMatch]();
    const { deviceId, match } = recorder;
    const commands = recorder.buildCommands(buildAction(match));
    return { params: { id: match.id }, body: { deviceId, recorderEpoch: 1, commands } };
  };
}

export const MATCH_REQUESTS: RequestBuilders = {
  listMatches: buildListRequest(scenario => scenario.startMatch(), { scope: 'allLive' }),
  getHomeFeed: buildListRequest(scenario => scenario.scheduleMatch()),
  createMatch: () => ({ body: buildMatchBody(SIDES) }),
  getMatch: addressPlayedMatch,
  getFullTimeSummary: addressPlayedMatch,
  getMatchProgress: addressPlayedMatch,
  editMatch: async scenario => ({
    params: { id: (await scenario.scheduleMatch()).match.id },
    body: buildMatchBody(SIDES),
  }),
  cancelMatch: async scenario => ({ params: { id: (await scenario.scheduleMatch()).match.id } }),
  saveLineup: async scenario => ({
    params: { id: (await scenario.scheduleMatch()).match.id, side: 'home' },
    body: buildLineup([GUEST_NAME]),
  }),
  submitMatchCommands: [
    buildCommandRequest('scheduleMatch', () => ({
      kind: 'kickOff',
      lineups: { home: buildLineup([GUEST_NAME]), away: null },
    })),
    buildCommandRequest('scheduleMatch', () => ({ kind: 'changeLineup', side: 'away', lineup: null })),
    buildCommandRequest('startMatch', () => ({
      ...buildGoal('home', null, { tags: ['header'] }),
      occurredAt: { minute: 1, addedMinute: 0 },
    })),
    buildCommandRequest('startMatch', () => ({ kind: 'recordEvent', details: CARD })),
    buildCommandRequest('startMatch', ({ events }) => ({
      ...buildGoal('away'),
      kind: 'editEvent',
      targetEventId: events[1].id,
    })),
    buildCommandRequest('startMatch', ({ events }) => ({ kind: 'undoEvent', targetEventId: events[1].id })),
    buildCommandRequest('startMatch', () => ({ kind: 'setAddedTime', addedMinutes: 2 })),
    buildCommandRequest('startMatch', () => ({ kind: 'finish' })),
    buildCommandRequest('scheduleMatch', () => buildResult(1, 1, { home: 4, away: 3 })),
  ],
  async sendMatchHeartbeat(scenario) {
    const { match, deviceId } = await scenario.startMatch();
    return { params: { id: match.id }, body: { deviceId } };
  },
  async handOverMatch(scenario) {
    const teammate = await scenario.createPlayer();
    const { match, deviceId } = await scenario.startMatch([teammate]);
    return { params: { id: match.id }, body: { deviceId, userId: teammate.id } };
  },
  takeOverMatch: async scenario => ({
    params: { id: (await scenario.startMatch()).match.id },
    body: { deviceId: randomUUID() },
  }),
  async reclaimMatch(scenario) {
    const { match, deviceId, path } = await scenario.startMatch();
    requireBody(await scenario.owner.post(`${path}/take-over`, { deviceId: randomUUID() }));
    return { params: { id: match.id }, body: { deviceId } };
  },
  getListingDispute: addressListingByStranger,
  disputeListing: addressListingByStranger,
  generatePreview: addressPreviewableMatch,
  async getPreview(scenario) {
    const request = await addressPreviewableMatch(scenario);
    requireBody(await scenario.owner.post(`/matches/${request.params.id}/preview`));
    return request;
  },
  async startStream(scenario) {
    await scenario.connectChannel();
    return { params: { id: (await scenario.startMatch()).match.id }, body: STREAM_INPUT };
  },
  resumeStream: addressStream,
  sendStreamHeartbeat: addressStream,
  stopStream: addressStream,
};
