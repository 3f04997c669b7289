import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { DEV_ENVIRONMENT } from '../../../dev/devContext';
import { connectSocket } from '../../support/sockets';

function createClient(url: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson ? await response.json() : await response.text() };
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    async connect() {
      const socket = await connectSocket(url, token);
      onTestFinished(() => void socket.disconnect());
      return socket;
    },
  };
}

/** Runs the production build in `releaseDirectory` as a child process, until the end of the test. */
export async function startServerProcess(releaseDirectory: string, environment: Record<string, string>) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: releaseDirectory,
    env: { ...DEV_ENVIRONMENT, PORT: '0', LOG_LEVEL: 'info', DATABASE_POOL_SIZE: '5', ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const outputLines: string[] = [];

  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(() => stop('SIGKILL'));

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        outputLines.push(line);
        const address = /listening at (http:[^"]+)/.exec(line)?.[1];
        if (address) {
          resolve(address);
        }
      });
    }
    void exitCode.then(code => reject(new Error(`The server exited with code ${code}:\n${outputLines.join('\n')}`)));
  });

  return {
    url,
    getOutput: () => outputLines.join('\n'),
    /** Sends `signal`, and resolves to the exit code. */
    stop,
    /** Returns a client of this process, signed in as `login` if that is given. */
    createClient: (login?: { token: string }) => ({ ...login, ...createClient(url, login?.token) }),
  };
}
