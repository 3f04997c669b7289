import { describe, expect, it } from 'vitest';
import { buildGoal, buildLineup } from '../matches/support';
import { createBroadcaster } from '../streams/support';
import { setUpTestServer } from '../support/testServer';
import { ANY_PLAYER_ROUTES, ANY_PLAYER_SOCKET_EVENTS, SIGN_UP_ROUTES, SIGNED_OUT_ROUTES } from './accessLists';
import { createSignUpClient } from './requests/accounts';
import { OPERATIONS, ROUTE_CASES, sendOperation, SOCKET_EVENT_CASES } from './support/operations';
import { GUEST_NAME, PRIVATE_BIRTH_YEAR, PRIVATE_SURNAME, PRIVATE_VENUE, Scenario } from './support/Scenario';

const PRIVATE_DETAILS = new RegExp(
  `${PRIVATE_VENUE}|${PRIVATE_SURNAME}|@private\\.example|"birthYear":${PRIVATE_BIRTH_YEAR}`,
);

const server = setUpTestServer();

function selectCases(cases, names: string[], isListed: boolean) {
  return cases.filter(({ name }) => names.includes(name) === isListed).map(item => [item.title ?? item.name, item]);
}

/** The stranger has a YouTube channel, so that lacking one is not the reason for a refusal. */
async function prepareRequest({ buildRequest }) {
  const scenario = await Scenario.create(server);
  const request = await buildRequest(scenario);
  return { request, sender: request.sender ?? scenario.owner, stranger: await createBroadcaster(server) };
}

describe('signed out', () => {
  it.each(selectCases(OPERATIONS, SIGNED_OUT_ROUTES, false))('%s answers 401', async (_name, operation) => {
    const response = await sendOperation(server, server.createClient(), operation, {});

    expect(response).toMatchObject({ status: 401, body: { code: 'UNAUTHENTICATED' } });
  });

  it('refuses a socket', async () => {
    await expect(server.createClient().connect()).rejects.toMatchObject({ data: { code: 'UNAUTHENTICATED' } });
  });
});

describe('without a profile', () => {
  const cases = selectCases(OPERATIONS, [...SIGNED_OUT_ROUTES, ...SIGN_UP_ROUTES], false);

  it.each(cases)('%s answers 403', async (_name, operation) => {
    const response = await sendOperation(server, await createSignUpClient(server), operation, {});

    expect(response).toMatchObject({ status: 403, body: { code: 'PROFILE_REQUIRED' } });
  });

  it('refuses a socket', async () => {
    const client = await createSignUpClient(server);

    await expect(client.connect()).rejects.toMatchObject({ data: { code: 'PROFILE_REQUIRED' } });
  });
});

describe('an unrelated player', () => {
  it.each(selectCases(ROUTE_CASES, ANY_PLAYER_ROUTES, false))(
    'is refused %s, which succeeds for the owner',
    async (_title, routeCase) => {
      const { request, sender, stranger } = await prepareRequest(routeCase);

      const refusal = await sendOperation(server, stranger, routeCase, request);

      expect(refusal.status).toBeOneOf([400, 403, 404, 409]);
      expect(JSON.stringify(refusal)).not.toMatch(PRIVATE_DETAILS);
      expect(await sendOperation(server, sender, routeCase, request)).toSatisfy(({ status }) => status < 300);
    },
  );

  // A player who accepts an invite is a member, and sees the team's guests.
  const anyPlayerRoutes = ANY_PLAYER_ROUTES.filter(name => name !== 'acceptTeamInvite');

  it.each(selectCases(ROUTE_CASES, anyPlayerRoutes, true))(
    'gets no private detail from %s',
    async (_title, routeCase) => {
      const { request, stranger } = await prepareRequest(routeCase);

      const response = await sendOperation(server, stranger, routeCase, request);

      expect(response).toSatisfy(({ status }) => status < 300);
      expect(JSON.stringify(response)).not.toMatch(PRIVATE_DETAILS);
    },
  );

  it.each(selectCases(SOCKET_EVENT_CASES, ANY_PLAYER_SOCKET_EVENTS, false))(
    'is refused the socket event %s, which succeeds for the owner',
    async (_title, eventCase) => {
      const { request, sender, stranger } = await prepareRequest(eventCase);

      const refusal = await (await stranger.connect()).emitWithAck(eventCase.name, request.body);

      expect(refusal).toMatchObject({ ok: false, error: { code: 'FORBIDDEN' } });
      expect(await (await sender.connect()).emitWithAck(eventCase.name, request.body)).toMatchObject({ ok: true });
    },
  );

  it.each(selectCases(SOCKET_EVENT_CASES, ANY_PLAYER_SOCKET_EVENTS, true))(
    'gets no private detail from the socket event %s',
    async (_title, eventCase) => {
      const { request, stranger } = await prepareRequest(eventCase);

      const acknowledgement = await (await stranger.connect()).emitWithAck(eventCase.name, request.body);

      expect(acknowledgement).toMatchObject({ ok: true });
      expect(JSON.stringify(acknowledgement)).not.toMatch(PRIVATE_DETAILS);
    },
  );

  it.each(['match', 'score'])('gets no private detail in the %s room', async kind => {
    const recorder = await (await Scenario.create(server)).scheduleMatch();
    const socket = await (await server.createPlayer()).connect();
    await socket.emitWithAck(`${kind}:join`, { id: recorder.match.id });
    const payloads = [];
    socket.onAny((_event, payload) => payloads.push(payload));
    const home = buildLineup([GUEST_NAME]);

    await recorder.record({ kind: 'kickOff', lineups: { home, away: null } });
    await recorder.record(buildGoal('home', home.participants[0].participantId), { kind: 'finish' });

    await expect.poll(() => payloads).toContainEqual(expect.objectContaining({ status: 'finished' }));
    expect(JSON.stringify(payloads)).not.toMatch(PRIVATE_DETAILS);
  });

  it("stays out of a chat's room after the refusal", async () => {
    const { chatId } = await (await Scenario.create(server)).receiveMessage();

    await (await (await server.createPlayer()).connect()).emitWithAck('chat:join', { id: chatId });

    expect(await server.app.realtime.io.in(`chat:${chatId}`).fetchSockets()).toEqual([]);
  });
});
