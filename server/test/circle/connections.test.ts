import { beforeEach, describe, expect, it } from 'vitest';
import { connectPlayers, createPlayers, listCircleNames } from '../support/social';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
let ana, ben;

const sendRequest = (sender, recipient) => sender.post(`/circle/players/${recipient.id}/request`);
const getRelationship = async (viewer, player) => (await viewer.get(`/circle/players/${player.id}`)).body.relationship;

beforeEach(async () => {
  [ana, ben] = await createPlayers(server, 'Ana', 'Ben');
});

describe('connection requests', () => {
  it('lists a request as sent and as received', async () => {
    await sendRequest(ana, ben);

    expect(await listCircleNames(ana, 'requests_sent')).toEqual(['Ben']);
    expect(await listCircleNames(ben, 'requests_received')).toEqual(['Ana']);
  });

  it('connects both players on acceptance', async () => {
    await connectPlayers(ana, ben);

    expect(await listCircleNames(ana, 'connections')).toEqual(['Ben']);
    expect(await listCircleNames(ben, 'connections')).toEqual(['Ana']);
  });

  it('connects two players who ask each other at the same time', async () => {
    await Promise.all([sendRequest(ana, ben), sendRequest(ben, ana)]);

    expect(await getRelationship(ana, ben)).toBe('connected');
  });

  it('does not let the sender accept their own request', async () => {
    await sendRequest(ana, ben);

    const response = await ana.post(`/circle/players/${ben.id}/accept`);

    expect(response.status).toBe(409);
    expect(await getRelationship(ana, ben)).toBe('request_sent');
  });

  it('does not reveal a decline to the sender', async () => {
    await sendRequest(ana, ben);

    await ben.post(`/circle/players/${ana.id}/decline`);

    expect(await getRelationship(ana, ben)).toBe('request_sent');
    expect(await getRelationship(ben, ana)).toBe('none');
  });

  it('pushes a repeated request once', async () => {
    await sendRequest(ana, ben);
    await sendRequest(ana, ben);
    await server.runJobs();

    expect(server.gateways.push.listSentPayloads(ben.id)).toHaveLength(1);
  });

  it('refuses to accept a withdrawn request', async () => {
    await sendRequest(ana, ben);
    await ana.delete(`/circle/players/${ben.id}`);

    const response = await ben.post(`/circle/players/${ana.id}/accept`);

    expect(response.body.code).toBe('REQUEST_WITHDRAWN');
  });

  it('lets the accepting player remove the connection', async () => {
    await connectPlayers(ana, ben);

    await ben.delete(`/circle/players/${ana.id}`);

    expect(await listCircleNames(ana, 'connections')).toEqual([]);
  });

  it('refuses a request to oneself', async () => {
    expect((await sendRequest(ana, ana)).status).toBe(400);
  });
});

describe('circle', () => {
  it('lists players in the same city who are looking for a game', async () => {
    const viewer = await server.createPlayer({ city: 'Leeds' });
    const sameCityPlayer = await server.createPlayer({ displayName: 'Cal', city: 'Leeds' });
    await server.createPlayer({ displayName: 'Dev', city: 'Leeds' });
    await Promise.all([viewer, sameCityPlayer, ana].map(player => player.patch('/me', { lookingForGame: true })));

    expect(await listCircleNames(viewer, 'nearby')).toEqual(['Cal']);
  });

  it('puts connections first in search results', async () => {
    const [, connection] = await createPlayers(server, 'Sam Adams', 'Sam Young');
    await connectPlayers(ana, connection);

    const { body } = await ana.get('/players?query=sam');

    expect(body.items.map(player => player.displayName)).toEqual(['Sam Young', 'Sam Adams']);
  });
});
