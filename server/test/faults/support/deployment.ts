import { inject, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/databases';
import { createDevContext } from '../../../dev/devContext';
import { startMailInbox } from '../../../dev/mailInbox';
import { createTestLogin } from '../../../dev/testLogins';
import { createDatabaseFaults } from '../../support/databaseFaults';
import { startServerProcess } from './serverProcess';

/** Creates a database and an SMTP inbox for one test, with four players, on which it can start server processes. */
export async function createDeployment(release: { directory: string }) {
  const database = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const inbox = await startMailInbox();
  const context = createDevContext({
    environment: { DATABASE_URL: database.url, DATABASE_POOL_SIZE: '2', LOG_LEVEL: 'silent' },
  });
  onTestFinished(async () => {
    await Promise.all([inbox.stop(), context.database.destroy()]);
    await database.drop();
  });

  return {
    inbox,
    clock: context.clock,
    database: context.database,
    faults: await createDatabaseFaults(database.url),
    logins: await Promise.all(Array.from({ length: 4 }, () => createTestLogin(context))),
    startProcess: () => startServerProcess(release.directory, { DATABASE_URL: database.url, SMTP_URL: inbox.smtpUrl }),
  };
}
