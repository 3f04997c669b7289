import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases';
import { startTestServer } from '../support/testServer';

async function startServerOnOwnDatabase() {
  const database = await createTemporaryDatabase();
  const server = await startTestServer({ environment: { DATABASE_URL: database.url, LOG_LEVEL: 'silent' } });
  onTestFinished(() => server.stop());
  return { database, client: server.createClient() };
}

describe('health routes', () => {
  it('reports ready while the database answers', async () => {
    const { database, client } = await startServerOnOwnDatabase();
    onTestFinished(() => database.drop());

    expect((await client.get('/health/ready')).status).toBe(200);
  });

  it('reports live but not ready without the database', async () => {
    const { database, client } = await startServerOnOwnDatabase();

    await database.drop();

    expect([(await client.get('/health/live')).status, (await client.get('/health/ready')).status]).toEqual([200, 503]);
  });
});
