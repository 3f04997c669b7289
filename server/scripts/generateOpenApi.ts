import { writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { createTemporaryDatabase } from '../dev/databases';
import { createDevContext } from '../dev/devContext';
import { createApiApp } from '../src/app';
import type { ApiApp } from '../src/http/apiApp';
import { API_MODULES } from '../src/routes';

/** Describes Socket.IO's endpoint as a route, because the client generator omits schemas that no path references. */
function describeServerEvents(app: ApiApp): void {
  const eventSchemas = API_MODULES.flatMap(apiModule => Object.entries(apiModule.serverEventSchemas ?? {}));
  const schema = {
    operationId: 'openSocket',
    description: 'The Socket.IO endpoint. The response schema lists the payload of each event that the server emits.',
    response: { 200: z.object(Object.fromEntries(eventSchemas)).meta({ id: 'ServerEvents' }) },
  };
  app.get('/socket.io/', { schema }, () => ({}));
}

const temporaryDatabase = await createTemporaryDatabase();
const context = createDevContext({ environment: { DATABASE_URL: temporaryDatabase.url } });
const app = await createApiApp(context);
describeServerEvents(app);
try {
  await app.ready();
  await writeFile('openapi.json', `${JSON.stringify(app.swagger(), null, 2)}\n`);
} finally {
  await app.close();
  await context.database.destroy();
  await temporaryDatabase.drop();
}
