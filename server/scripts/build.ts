import { build } from 'esbuild';
import { cp } from 'node:fs/promises';
import packageJson from '../package.json' with { type: 'json' };

// Workspace packages are TypeScript source, so they are bundled. The rest load from node_modules.
const external = Object.entries(packageJson.dependencies)
  .filter(([, version]) => !version.startsWith('file:'))
  .map(([name]) => name);

const outputDirectory = process.argv[2] ?? 'dist';

await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts', 'src/moderate.ts'],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external,
});

// The web pages read these relative to their module, which in production is the bundle.
for (const directory of ['assets', 'templates']) {
  await cp(`src/routes/pages/${directory}`, `${outputDirectory}/${directory}`, { recursive: true });
}
