import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT_DIRECTORY = join(__dirname, '../..');

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function startApi(scriptArgs: string[]) {
  const port = await findFreePort();
  const args = ['--import', 'tsx', ...scriptArgs, '--port', String(port)];
  const child = spawn(process.execPath, args, { cwd: join(ROOT_DIRECTORY, 'server'), stdio: 'inherit' });
  const exit = once(child, 'exit');
  const url = `http://127.0.0.1:${port}`;

  while (!(await fetch(`${url}/health/ready`).catch(() => null))?.ok) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`The API exited during start-up with code ${child.exitCode}`);
    }
    await sleep(200);
  }
  return { url, stop: () => child.kill('SIGTERM') && exit };
}

/** Serves a production build, which loads much faster than the dev server's modules. */
async function startPreview() {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'rondo-preview-'));
  const config = {
    configFile: join(ROOT_DIRECTORY, 'dev/vite.config.mts'),
    logLevel: 'error',
    build: { outDir },
  } as const;
  await build(config);
  const server = await preview({ ...config, preview: { host: '127.0.0.1', port: await findFreePort() } });
  return {
    url: server.resolvedUrls!.local[0]!,
    stop: () => server.close().then(() => rm(outDir, { recursive: true })),
  };
}

/** Starts the server script in `scriptArgs`, and the preview. Returns the function that stops them. */
export async function startServers(scriptArgs: string[]) {
  const results = await Promise.allSettled([startApi(scriptArgs), startPreview()]);
  const stopServers = async () => {
    await Promise.all(results.map(result => result.status === 'fulfilled' && result.value.stop()));
  };
  const [api, preview] = results;
  if (api.status === 'rejected' || preview.status === 'rejected') {
    await stopServers();
    throw results.find(result => result.status === 'rejected')!.reason;
  }
  // Playwright's workers inherit the environment.
  process.env.RONDO_API_URL = api.value.url;
  process.env.RONDO_PREVIEW_URL = preview.value.url;
  return stopServers;
}
