import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll } from 'vitest';

export const runCommand = promisify(execFile);

/** Builds the server for the enclosing file, into a directory that holds only what docs/deployment.md lists. */
export function setUpRelease() {
  const release = { directory: '' };
  beforeAll(async () => {
    release.directory = await mkdtemp(join(tmpdir(), 'rondo-release-'));
    await runCommand('npm', ['run', 'build', '--', join(release.directory, 'dist')]);
    for (const path of ['package.json', 'migrations']) {
      await cp(path, join(release.directory, path), { recursive: true });
    }
    await symlink(resolve('node_modules'), join(release.directory, 'node_modules'));
  });
  afterAll(() => rm(release.directory, { recursive: true }));
  return release;
}
