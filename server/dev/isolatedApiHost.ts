import { parseArgs } from 'node:util';
import Fastify from 'fastify';
import { stopOnTerminationSignal } from '../src/startServer';
import { createTemporaryDatabase } from './databases';
import { createDevContext } from './devContext';
import { seedEmptyDatabase } from './seed/seedDatabase';
import { startDevServer } from './startDevServer';

// Seeds one template database, then starts an API on a copy of it for each screenshot scene.

interface PortRoute {
  Params: { port: string };
}

async function seedTemplate(databaseUrl: string): Promise<void> {
  const context = createDevContext({ environment: { DATABASE_URL: databaseUrl } });
  await seedEmptyDatabase(context);
  // PostgreSQL copies only a database that has no connections.
  await context.database.destroy();
}

/** No phone records the seeded live matches, so they would otherwise appear out of contact in later scenes. */
async function refreshHeartbeats(databaseUrl: string): Promise<void> {
  const { database, clock } = createDevContext({ environment: { DATABASE_URL: databaseUrl } });
  await database.updateTable('matches').set({ lastHeartbeatAt: clock.now() }).where('status', '=', 'live').execute();
  await database.destroy();
}

/** Returns the function that stops the API and drops its database. */
async function startIsolatedApi(templateUrl: string, port: number): Promise<() => Promise<void>> {
  const database = await createTemporaryDatabase(templateUrl);
  await refreshHeartbeats(database.url);
  const server = await startDevServer({ databaseUrl: database.url, port, shouldSeed: false });
  return async () => {
    await server.stop();
    // A pool ends before its sockets close, and terminating one of them raises an unhandled error in this process.
    await database.drop({ force: false });
  };
}

const { values: flags } = parseArgs({ options: { port: { type: 'string' } } });
const template = await createTemporaryDatabase();
await seedTemplate(template.url);

const stopFunctionsByPort = new Map<string, () => Promise<void>>();
const host = Fastify();
host.get('/health/ready', () => ({}));
host.put<PortRoute>('/apis/:port', async ({ params }) => {
  stopFunctionsByPort.set(params.port, await startIsolatedApi(template.url, Number(params.port)));
  return {};
});
host.delete<PortRoute>('/apis/:port', async ({ params }) => {
  const stopApi = stopFunctionsByPort.get(params.port);
  stopFunctionsByPort.delete(params.port);
  await stopApi?.();
  return {};
});

stopOnTerminationSignal({
  url: await host.listen({ host: '127.0.0.1', port: Number(flags.port) }),
  async stop() {
    await host.close();
    await Promise.all([...stopFunctionsByPort.values()].map(stopApi => stopApi()));
    await template.drop();
  },
});
