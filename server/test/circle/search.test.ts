import { sql } from 'kysely';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
let viewer;

async function searchNames(parameters) {
  const { body } = await viewer.get(`/players?${new URLSearchParams(parameters)}`);
  return body.items.map(player => player.displayName);
}

beforeAll(async () => {
  viewer = await server.createPlayer({ displayName: 'Rafa Silva' });
  await server.createPlayer({ displayName: 'Zoë Müller', country: 'DE', city: 'Munich', position: 'GK' });
  await server.createPlayer({ displayName: 'Liam O’Brien' });
  await server.createPlayer({ displayName: 'Иван Петров', city: 'Leeds' });
  const availablePlayer = await server.createPlayer({ displayName: 'Eli Stone' });
  await availablePlayer.patch('/me', { lookingForGame: true });
});

describe('player search', () => {
  it.each([
    ['zoe', 'Zoë Müller'],
    ['  MULL ', 'Zoë Müller'],
    ['muller z', 'Zoë Müller'],
    ["o'brien", 'Liam O’Brien'],
    ['петр', 'Иван Петров'],
  ])('finds "%s" as %s', async (query, expectedName) => {
    expect(await searchNames({ query })).toEqual([expectedName]);
  });

  it.each(["x' | !y", 'x\\:*', '<->', '⚽', 'x\0'])('treats %j as plain text', async query => {
    expect(await searchNames({ query })).toEqual([]);
  });

  it('filters by any spelling of a city', async () => {
    expect(await searchNames({ country: 'DE', city: 'münchen' })).toEqual(['Zoë Müller']);
  });

  it('filters by position', async () => {
    expect(await searchNames({ position: 'GK' })).toEqual(['Zoë Müller']);
  });

  it('filters by looking for a game', async () => {
    expect(await searchNames({ lookingForGame: 'true' })).toEqual(['Eli Stone']);
  });

  it('pages through the viewer’s city and then everyone else', async () => {
    const names = [];
    let cursor = '';
    do {
      const { body } = await viewer.get(`/players?limit=1${cursor && `&cursor=${cursor}`}`);
      names.push(...body.items.map(player => player.displayName));
      cursor = body.nextCursor;
    } while (cursor);

    expect(names).toEqual(['Eli Stone', 'Liam O’Brien', 'Zoë Müller', 'Иван Петров']);
  });

  it('pages through matches that lie on both sides of 1,000 other names', async () => {
    await sql`
      INSERT INTO users (display_name, search_name, country, city_name, city_key, position)
      SELECT name, name, 'FR', 'Lyon', 'FR:lyon', 'MID'
      FROM unnest('{aa quill,ab quill,ac quill,zz quill}'::text[] || array_fill('mm'::text, '{1000}')) AS name
    `.execute(server.database);
    onTestFinished(() => server.database.deleteFrom('users').where('country', '=', 'FR').execute());
    const { body } = await viewer.get('/players?query=quil&limit=2');

    expect(body.items.map(player => player.displayName)).toEqual(['aa quill', 'ab quill']);
    expect(await searchNames({ query: 'quil', limit: 2, cursor: body.nextCursor })).toEqual(['ac quill', 'zz quill']);
  });

  it('returns no email address or birth year', async () => {
    const { body } = await viewer.get('/players?query=eli');

    expect(JSON.stringify(body)).not.toMatch(/email|birthYear/);
  });

  it('pages past a name that normalisation makes far longer', async () => {
    const displayName = '\ufdfa'.repeat(40);
    await Promise.all([1, 2].map(() => server.createPlayer({ displayName, city: 'York' })));
    const { nextCursor } = (await viewer.get('/players?city=York&limit=1')).body;

    expect(await searchNames({ city: 'York', cursor: nextCursor })).toEqual([displayName]);
  });
});
