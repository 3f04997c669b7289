import { MINUTE_MS } from '@rondo/football-rules/time';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { buildGoal, startMatch } from '../matches/support';
import { setUpTestServer } from '../support/testServer';
import { startCup, startLeague, startTournament } from '../tournaments/support';
import { createPublicLink } from './support';

const server = setUpTestServer();
const getPage = (path: string) => server.createClient().get(path);
const getText = async (path: string) => (await getPage(path)).body.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');

async function shareLiveMatch(details = {}) {
  const player = await server.createPlayer({ displayName: 'Rafa Silva' });
  const recorder = await startMatch(server, { home: [player, 'Dami Okafor'], away: [], details });
  return { player, recorder, ...(await createPublicLink(player, recorder.path)) };
}

describe('the public match page', () => {
  it("shows the venue, a player's name and only a guest's first name", async () => {
    const { player, recorder, pagePath } = await shareLiveMatch();
    const guest = recorder.match.lineups.home.participants.find(({ guestName }) => guestName === 'Dami Okafor');
    await recorder.record(buildGoal('home', player.id, { assistId: guest.participantId }));

    const { body } = await getPage(pagePath);

    expect(body).toMatch(/Mabley Green.*Rafa Silva.*Assist: Dami/s);
    expect(body).not.toMatch(new RegExp(`Okafor|${player.email}|${player.id}`));
  });

  it('shows no running score for goals whose minute is unknown', async () => {
    const { recorder, pagePath } = await shareLiveMatch();
    await recorder.record({ kind: 'enterResult', score: { home: 2, away: 1 }, shootout: null });

    expect(await getText(pagePath)).not.toMatch(/1–0|2–0/);
  });

  it('escapes markup in names, in text and in attributes', async () => {
    const name = '"><script>alert(1)</script>';
    const { pagePath } = await shareLiveMatch({ home: { name }, venue: name });

    const { body } = await getPage(pagePath);

    expect(body).toContain('content="&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt; 0–0 Blues"');
    expect(body).not.toContain('<script>');
  });

  it('forbids indexing, referrers and inline code', async () => {
    const { headers } = await getPage((await shareLiveMatch()).pagePath);

    expect(headers).toMatchObject({ 'x-robots-tag': 'noindex, nofollow', 'referrer-policy': 'no-referrer' });
    expect(headers['content-security-policy']).toMatch(/^default-src 'none'; script-src 'self'; style-src 'self';/);
  });

  it('says when the recorder was last heard from', async () => {
    const { recorder, pagePath } = await shareLiveMatch();
    await recorder.post('heartbeat', { recorderEpoch: 1 });
    server.clock.advance(4 * MINUTE_MS);

    expect(await getText(pagePath)).toContain('Last update 4 min ago');
  });

  it('names a preview image of 1200 by 630 pixels', async () => {
    const { pagePath, imagePath } = await shareLiveMatch({ home: { name: 'Fish & <Chips>' } });

    const { rawPayload } = await server.app.inject(imagePath);

    expect((await getPage(pagePath)).body).toContain(`"og:image" content="http://localhost:3000${imagePath}"`);
    expect(await sharp(rawPayload).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
  });

  it('answers a poll with 304 while nothing has changed', async () => {
    const { contentPath } = await shareLiveMatch();
    const { etag } = (await getPage(contentPath)).headers;

    const response = await server.app.inject({ url: contentPath, headers: { 'if-none-match': etag } });

    expect(response.statusCode).toBe(304);
  });

  it('reads the match once for 200 simultaneous viewers', async () => {
    const { contentPath } = await shareLiveMatch();
    const selectFrom = vi.spyOn(server.database, 'selectFrom');

    await Promise.all(Array.from({ length: 200 }, () => getPage(contentPath)));

    expect(selectFrom.mock.calls.filter(([table]) => table === 'publicLinks')).toHaveLength(1);
    selectFrom.mockRestore();
  });
});

describe('the public tournament page', () => {
  const getTournamentText = async ({ organiser, path }) => getText((await createPublicLink(organiser, path)).pagePath);

  it('shows the table', async () => {
    const league = await startLeague(server);
    await league.enterResults('A-B 2-0');

    expect(await getTournamentText(league)).toContain('Pts 1 A 1 1 0 0 +2 3');
  });

  it.each([
    { result: 'A-B 2-0', expectedNames: ['B'] },
    { result: 'A-B 1-1', expectedNames: [] },
  ])('dims the teams $expectedNames after the league result $result', async ({ result, expectedNames }) => {
    const league = await startLeague(server);
    await league.enterResults(result);

    const { body } = await getPage((await createPublicLink(league.organiser, league.path)).pagePath);

    const dimmedNames = [...body.matchAll(/class="team secondary">.*?<b>(.*?)<\/b>/gs)].map(([, name]) => name);
    expect(dimmedNames).toEqual(expectedNames);
  });

  it('shows a live fixture, and marks the table as provisional', async () => {
    const league = await startLeague(server);
    await league.startMatch('A-B');

    expect(await getTournamentText(league)).toMatch(/Live now.*Provisional/);
  });

  it('shows the bracket with the team that has advanced', async () => {
    const cup = await startCup(server);
    await cup.enterResults('A-B 2-0');

    expect(await getTournamentText(cup)).toMatch(/Semi-finals Full time A 2 B 0 .* Final A To be decided/);
  });

  it('transfers under 50 kB, with every asset, for 64 teams in 32 groups', async () => {
    const names = Array.from({ length: 64 }, (_, index) => `Walthamstow Wanderers Veterans Team ${index}`);
    const settings = { format: 'mixed', teamCount: 64, groupsCount: 32 };
    const { organiser, path } = await startTournament(server, names, settings);
    const assets = ['page.css', 'football.css', 'tournament.css', 'live.js', 'icon.svg', 'icons.svg'];
    const fonts = ['inter-regular.woff2', 'inter-bold.woff2', 'barlow-condensed-bold.woff2'];
    const urls = [
      (await createPublicLink(organiser, path)).pagePath,
      ...[...assets, ...fonts].map(name => `/assets/${name}`),
    ];

    const responses = await Promise.all(
      urls.map(url => server.app.inject({ url, headers: { 'accept-encoding': 'gzip' } })),
    );

    expect(responses.filter(response => response.statusCode !== 200)).toEqual([]);
    expect(responses.reduce((sum, response) => sum + response.rawPayload.length, 0)).toBeLessThan(50_000);
  });
});
