import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases';
import { createDevContext, type DevContextOptions } from '../../dev/devContext';
import { createTestLogin, type TestProfile } from '../../dev/testLogins';
import { createApiApp } from '../../src/app';
import { runDueJobs } from '../../src/jobs/worker';
import { connectSocket } from './sockets';

/** Starts the API on a free port. Its database is new, unless `environment.DATABASE_URL` names another server's. */
export async function startTestServer(options: Partial<DevContextOptions> = {}) {
  const ownDatabase = options.environment?.DATABASE_URL
    ? undefined
    : await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const context = createDevContext({
    ...options,
    environment: { DATABASE_URL: ownDatabase?.url, ...options.environment },
  });
  const app = await createApiApp(context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const sockets = [];

  /** Returns an HTTP and socket client; without `token` it is signed out. */
  function createClient(token?: string) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};

    async function sendRequest(method, path: string, body?: unknown) {
      const response = await app.inject({ method, url: path, headers, payload: body });
      const isJson = response.headers['content-type']?.includes('json') && response.body !== '';
      return { status: response.statusCode, headers: response.headers, body: isJson ? response.json() : response.body };
    }

    return {
      headers,
      sendRequest,
      get: (path: string) => sendRequest('GET', path),
      post: (path: string, body?: unknown) => sendRequest('POST', path, body),
      put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
      patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
      delete: (path: string, body?: unknown) => sendRequest('DELETE', path, body),
      async connect() {
        const socket = await connectSocket(url, token);
        sockets.push(socket);
        return socket;
      },
    };
  }

  return {
    url,
    app,
    context,
    database: context.database,
    clock: context.clock,
    gateways: context.gateways,
    createClient,
    /** Returns the new player's account fields and token, together with their client's methods. */
    async createPlayer(profile?: TestProfile) {
      const login = await createTestLogin(context, profile);
      return { ...login, ...createClient(login.token) };
    },
    /** No worker runs in tests, so jobs wait until this is called. */
    runJobs: () => runDueJobs(context),
    async stop() {
      sockets.forEach(socket => socket.disconnect());
      await app.close();
      await context.database.destroy();
      await ownDatabase?.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestPlayer = Awaited<ReturnType<TestServer['createPlayer']>>;

/** Runs one server for the enclosing file or `describe`. The returned object is filled before the first test. */
export function setUpTestServer(options?: Partial<DevContextOptions>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
