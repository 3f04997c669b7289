import { parseArgs } from 'node:util';
import { stopOnTerminationSignal } from '../src/startServer';
import { createTemporaryDatabase, DatabaseUnreachableError, DEV_DATABASE_URL } from './databases';
import { SAMPLE_PLAYER_EMAIL } from './seed/players';
import { startDevServer } from './startDevServer';

const { values: flags } = parseArgs({
  options: {
    port: { type: 'string', default: '3000' },
    'temporary-database': { type: 'boolean', default: false },
    'skip-seed': { type: 'boolean', default: false },
  },
});

try {
  const temporaryDatabase = flags['temporary-database'] ? await createTemporaryDatabase() : undefined;
  const server = await startDevServer({
    databaseUrl: temporaryDatabase?.url ?? DEV_DATABASE_URL,
    port: Number(flags.port),
    shouldSeed: !flags['skip-seed'],
    onSignInCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  stopOnTerminationSignal({
    url: server.url,
    async stop() {
      await server.stop();
      await temporaryDatabase?.drop();
    },
  });
  console.log(`API ready at ${server.url}. Sign in as ${SAMPLE_PLAYER_EMAIL} or any address; the code appears here.`);
} catch (error) {
  console.error(error instanceof DatabaseUnreachableError ? error.message : error);
  process.exit(1);
}
