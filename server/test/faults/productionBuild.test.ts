import { readdir, readFile } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import { expect, inject, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases';
import { startMailInbox } from '../../dev/mailInbox';
import packageJson from '../../package.json';
import { createDeployment } from './support/deployment';
import { runCommand, setUpRelease } from './support/release';
import { startServerProcess } from './support/serverProcess';

const EMAIL = 'rafa@rondo.example';
const PROFILE = {
  displayName: 'Rafa Silva',
  location: { country: 'GB', city: 'London' },
  position: 'FWD',
  birthYear: 1995,
  acceptsTerms: true,
};

const release = setUpRelease();

async function createEmptyDatabase() {
  const database = await createTemporaryDatabase(new URL('/template0', inject('templateDatabaseUrl')).href);
  onTestFinished(() => database.drop());
  return database.url;
}

function runScript(name: string, environment: Record<string, string>, ...args: string[]) {
  return runCommand('npm', ['run', name, ...args], {
    cwd: release.directory,
    env: { PATH: process.env.PATH, npm_config_update_notifier: 'false', ...environment },
  });
}

async function readBuildFiles(extension: string) {
  const directory = join(release.directory, 'dist');
  const names = (await readdir(directory)).filter(name => name.endsWith(extension));
  return Promise.all(names.map(name => readFile(join(directory, name), 'utf8')));
}

it('migrates an empty database, starts, and signs a user up with a code sent by SMTP', async () => {
  const DATABASE_URL = await createEmptyDatabase();
  const inbox = await startMailInbox();
  onTestFinished(() => inbox.stop());
  await runScript('migrate', { DATABASE_URL });
  const server = await startServerProcess(release.directory, { DATABASE_URL, SMTP_URL: inbox.smtpUrl });

  await server.createClient().post('/auth/codes', { email: EMAIL });
  await expect.poll(() => inbox.getLatestCode(EMAIL)).toMatch(/^\d{6}$/);
  const session = await server.createClient().post('/auth/session', { email: EMAIL, code: inbox.getLatestCode(EMAIL) });

  expect(await server.createClient(session.body).post('/me', PROFILE)).toMatchObject({ body: { email: EMAIL } });
});

it('migrates once when two migration commands run at the same time', async () => {
  const DATABASE_URL = await createEmptyDatabase();

  await Promise.all([runScript('migrate', { DATABASE_URL }), runScript('migrate', { DATABASE_URL })]);

  expect((await runScript('moderate', { DATABASE_URL }, 'reports')).stdout).toContain('No open reports');
});

it('refuses to start without its configuration, and names the variable', async () => {
  await expect(runScript('start', {})).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('APP_SECRET: is required'),
  });
});

it('serves the web pages and their assets', async () => {
  const client = (await (await createDeployment(release)).startProcess()).createClient();

  const responses = await Promise.all(['/privacy', '/assets/page.css', '/assets/preview.jpg'].map(client.get));

  expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
});

it('has no test login', async () => {
  const server = await (await createDeployment(release)).startProcess();

  expect((await server.createClient().post('/dev/logins', {})).status).toBe(404);
});

it('is built from src/ and the shared packages alone', async () => {
  const sourcePaths = (await readBuildFiles('.map'))
    .flatMap(sourceMap => JSON.parse(sourceMap).sources)
    .map(source => relative('.', resolve(release.directory, 'dist', source)));

  expect(sourcePaths).toContain('src/main.ts');
  expect(sourcePaths.filter(path => !/^(src|\.\.\/packages\/[\w-]+\/src)\//.test(path))).toEqual([]);
});

it('imports only production dependencies', async () => {
  const packageNames = (await readBuildFiles('.js'))
    .flatMap(code => [...code.matchAll(/^(?:import .*|\}) from "(?!node:)((?:@[^/]+\/)?[^/"]+)/gm)])
    .map(match => match[1]);

  expect(packageNames).toContain('fastify');
  expect(Object.keys(packageJson.dependencies)).toEqual(expect.arrayContaining(packageNames));
});
