import { expect } from '@playwright/test';

export const SAMPLE_PLAYER_EMAIL = 'rafa.silva@rondo.example';

export function getApiUrl() {
  return process.env.RONDO_API_URL!;
}

/** Each method returns the response's JSON body, and throws for a status other than 2xx. */
function createApiClient(token?: string) {
  const bindMethod = (method: string) => async (path: string, body?: object) => {
    const response = await fetch(getApiUrl() + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text === '' ? null : JSON.parse(text);
  };
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

export const publicApi = createApiClient();

export interface PlayerProfile {
  /** An existing address, such as a seeded player's, signs in as that player. */
  email?: string;
  displayName?: string;
  country?: string;
  city?: string;
  position?: 'GK' | 'DEF' | 'MID' | 'FWD';
}

/** Returns an account with its token and an API client. */
export async function createPlayer(profile: PlayerProfile = {}) {
  const account: Required<PlayerProfile> & { id: string; token: string } = await publicApi.post('/dev/logins', profile);
  return { ...account, ...createApiClient(account.token) };
}

export type Player = Awaited<ReturnType<typeof createPlayer>>;

/** Waits for the mail to reach the local SMTP inbox. */
export async function readSignInCode(email: string): Promise<string> {
  const fetchCode = async () => (await publicApi.get(`/dev/inbox?email=${encodeURIComponent(email)}`)).code;
  await expect.poll(fetchCode).not.toBeNull();
  return fetchCode();
}
