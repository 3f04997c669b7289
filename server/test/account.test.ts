import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSession } from '../src/routes/auth/sessionService';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();

const PROFILE = {
  displayName: 'Rafa Silva',
  location: { country: 'GB', city: 'London' },
  position: 'MID',
  birthYear: 1995,
  acceptsTerms: true,
};

async function createSignUpClient() {
  const signUpEmail = `${randomUUID()}@rondo.example`;
  return server.createClient(await createSession(server.database, { signUpEmail }, new Date()));
}

async function postProfile(changes) {
  return (await createSignUpClient()).post('/me', { ...PROFILE, ...changes });
}

describe('creating a profile', () => {
  it('starts the player at a rating of 1000', async () => {
    expect((await postProfile({})).body).toMatchObject({ displayName: 'Rafa Silva', city: 'London', rating: 1000 });
  });

  it('is required before other routes answer', async () => {
    const client = await createSignUpClient();

    expect(await client.get('/me')).toMatchObject({ status: 403, body: { code: 'PROFILE_REQUIRED' } });
  });

  it('returns the same account when the request is repeated', async () => {
    const client = await createSignUpClient();

    const [first, second] = [await client.post('/me', PROFILE), await client.post('/me', PROFILE)];

    expect(second.body.id).toBe(first.body.id);
  });

  it('keeps a name in any script and removes extra spaces', async () => {
    expect((await postProfile({ displayName: '  손  흥민 ' })).body.displayName).toBe('손 흥민');
  });

  it('refuses a blank name', async () => {
    expect((await postProfile({ displayName: '   ' })).body.details.fields[0].path).toBe('displayName');
  });

  it('refuses a person under 16', async () => {
    const response = await postProfile({ birthYear: new Date().getUTCFullYear() - 15 });

    expect(response).toMatchObject({ status: 400, body: { code: 'BELOW_MINIMUM_AGE' } });
  });

  it('requires acceptance of the terms', async () => {
    expect((await postProfile({ acceptsTerms: false })).status).toBe(400);
  });

  it('refuses an unknown country', async () => {
    expect((await postProfile({ location: { country: 'QQ', city: 'London' } })).body.code).toBe('COUNTRY_UNKNOWN');
  });
});

describe('editing a profile', () => {
  it('changes only the given fields', async () => {
    const player = await server.createPlayer({ displayName: 'Tom Reid' });

    const response = await player.patch('/me', { lookingForGame: true });

    expect(response.body).toMatchObject({ displayName: 'Tom Reid', lookingForGame: true });
  });

  it('ignores fields that a player cannot set', async () => {
    const player = await server.createPlayer();

    expect((await player.patch('/me', { rating: 2000 })).body.rating).toBe(1000);
  });
});
