import { createTemporaryDatabase } from '../../dev/databases';
import { createDevContext } from '../../dev/devContext';
import { createTestLogin } from '../../dev/testLogins';
import { createApiApp } from '../../src/app';

export interface VerificationApi {
  /** Sends an HTTP request as one signed-in player, and returns its JSON body. Throws on an error status. */
  sendRequest<Body>(method: 'GET' | 'POST' | 'PUT', path: string, body?: object): Promise<Body>;
  stop(): Promise<void>;
}

export interface Check {
  name: string;
  isSkipped?: boolean;
  /** Throws on a mismatch. */
  run(api: VerificationApi): Promise<void>;
}

/** Starts the API on a loopback port, with a temporary database. */
export async function startVerificationApi(): Promise<VerificationApi> {
  const temporaryDatabase = await createTemporaryDatabase();
  const context = createDevContext({ environment: { DATABASE_URL: temporaryDatabase.url } });
  const app = await createApiApp(context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const { token } = await createTestLogin(context);

  return {
    async sendRequest<Body>(method: string, path: string, body?: object): Promise<Body> {
      const response = await fetch(url + path, {
        method,
        headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) {
        throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
      }
      return JSON.parse(text || 'null') as Body;
    },
    async stop() {
      await app.close();
      await context.database.destroy();
      await temporaryDatabase.drop();
    },
  };
}
