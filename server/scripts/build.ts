import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };

// Workspace packages are TypeScript source, so they are bundled. The rest load from node_modules.
const external = Object.entries(packageJson.dependencies)
  .filter(([, version]) => !version.startsWith('file:'))
  .map(([name]) => name);

await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts', 'src/moderate.ts'],
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external,
});
