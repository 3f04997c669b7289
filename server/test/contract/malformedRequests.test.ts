import { describe, expect, it } from 'vitest';
import { buildLineup } from '../matches/support';
import { sendMessage } from '../support/social';
import { waitForEvent } from '../support/sockets';
import { setUpTestServer } from '../support/testServer';
import { TEAM_INPUT } from '../teams/support';
import { HTML_TEXT, listMalformedTexts, SQL_TEXT } from './support/malformedValues';
import { buildUrl, encodeUrlValue, OPERATIONS } from './support/operations';
import { Scenario } from './support/Scenario';

const server = setUpTestServer();

describe.each([
  ['truncated JSON', 'application/json', '{"name":', 400],
  ['an empty body', 'application/json', '', 400],
  ['a __proto__ key', 'application/json', '{"__proto__":{"isAdmin":true}}', 400],
  ['50,000 nested arrays', 'application/json', '['.repeat(50_000) + ']'.repeat(50_000), 400],
  ['a body over 256 KiB', 'application/json', JSON.stringify({ name: 'x'.repeat(256 * 1024) }), 413],
  ['XML', 'application/xml', '<name/>', 415],
])('%s', (_description, contentType, payload, expectedStatus) => {
  it('is refused in the standard shape by every route that takes a body', async () => {
    const { headers } = await server.createPlayer();

    for (const { name, method, path } of OPERATIONS.filter(({ schemas }) => schemas.body)) {
      const url = buildUrl(path, {});
      const response = await server.app.inject({
        method,
        url,
        payload,
        headers: { ...headers, 'content-type': contentType },
      });

      expect({ name, status: response.statusCode, body: response.json() }).toMatchObject({
        name,
        status: expectedStatus,
        body: { code: expect.any(String), message: expect.any(String) },
      });
    }
  });
});

it('refuses a path that is not valid percent-encoding, in the standard shape', async () => {
  const player = await server.createPlayer();

  expect(await player.get('/matches/%E0%A4%A')).toMatchObject({ status: 400, body: { code: 'BAD_REQUEST' } });
});

it('closes only the socket that sends a packet over 32 KiB', async () => {
  const player = await server.createPlayer();
  const [socket, otherSocket] = [await player.connect(), await player.connect()];

  socket.emit('chat:send', { text: 'x'.repeat(32 * 1024) });
  await waitForEvent(socket, 'disconnect');

  expect(await otherSocket.emitWithAck('rankings:join', {})).toMatchObject({ ok: true });
});

it.each([
  '/app/$/abcdefgh',
  '/app/matches/$',
  '/app/matches/abcdefgh?token=$',
  '/live/$/content',
  '/live/$/preview.jpg',
  '/media/$',
  '/youtube/callback?state=$&code=$',
])('the web route %s neither fails on malformed text nor reflects it as HTML', async pathTemplate => {
  for (const text of listMalformedTexts()) {
    const path = pathTemplate.replaceAll('$', () => encodeUrlValue(text));

    const response = await server.app.inject(path);

    expect(response.statusCode, path).toBeLessThan(500);
    expect(response.body, path).not.toContain(HTML_TEXT);
  }
});

describe.each([SQL_TEXT, HTML_TEXT])('the text %s is stored and returned unchanged', text => {
  it("as a player's name", async () => {
    const player = await server.createPlayer();

    await player.patch('/me', { displayName: text });

    expect((await player.get(`/players/${player.id}`)).body.displayName).toBe(text);
  });

  it("as a team's name", async () => {
    const player = await server.createPlayer();

    await player.post('/teams', { ...TEAM_INPUT, name: text });

    expect((await player.get('/teams')).body.items).toMatchObject([{ name: text }]);
  });

  it("as a venue, a side's name and a guest's name", async () => {
    const recorder = await (await Scenario.create(server)).scheduleMatch({ venue: text, home: { name: text } });

    await recorder.record({ kind: 'changeLineup', side: 'home', lineup: buildLineup([text]) });

    const { venue, home, lineups } = await recorder.refresh();
    expect([venue, home.name, lineups.home.participants[0].guestName]).toEqual([text, text, text]);
  });

  it("as a tournament's name and an entrant's name", async () => {
    const tournament = await (await Scenario.create(server)).createDraft([{ name: text }], { name: text });

    expect(await tournament.load()).toMatchObject({ name: text, entrants: [{ name: text }] });
  });

  it('as a message', async () => {
    const [sender, recipient] = [await server.createPlayer(), await server.createPlayer()];

    await sendMessage(await sender.connect(), recipient, text);

    expect((await recipient.get(`/chats/with/${sender.id}`)).body.items).toMatchObject([{ text }]);
  });
});
