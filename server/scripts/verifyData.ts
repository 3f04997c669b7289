import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { listMatchChecks } from './verification/matches';
import { listStandingsChecks } from './verification/standings';
import { startVerificationApi, type Check, type VerificationApi } from './verification/verificationApi';

const CHECK_LISTERS: Record<string, (fileContent: unknown) => Check[]> = {
  'matches.json': listMatchChecks,
  'standings.json': listStandingsChecks,
};

/** Prints each failure and the file's counts, and returns the number of failures. */
async function runChecks(api: VerificationApi, fileName: string, checks: Check[]): Promise<number> {
  const counts = { passed: 0, failed: 0, skipped: 0 };
  for (const check of checks) {
    if (check.isSkipped) {
      counts.skipped++;
      continue;
    }
    try {
      await check.run(api);
      counts.passed++;
    } catch (error) {
      counts.failed++;
      console.error(`FAILED ${check.name}: ${error instanceof Error ? error.message : String(error)}`);
    }
  }
  console.log(`${fileName}: ${counts.passed} passed, ${counts.failed} failed, ${counts.skipped} skipped`);
  return counts.failed;
}

// npm runs the script in server/, and sets INIT_CWD to the directory of the command line.
const directory = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '');
const files = Object.entries(CHECK_LISTERS).filter(([fileName]) => existsSync(join(directory, fileName)));
if (process.argv[2] === undefined || files.length === 0) {
  console.error(`Usage: npm run verify:data -- <directory with ${Object.keys(CHECK_LISTERS).join(' or ')}>`);
  process.exit(2);
}

const api = await startVerificationApi();
try {
  for (const [fileName, listChecks] of files) {
    const checks = listChecks(JSON.parse(await readFile(join(directory, fileName), 'utf8')));
    if ((await runChecks(api, fileName, checks)) > 0) {
      process.exitCode = 1;
    }
  }
} finally {
  await api.stop();
}
