import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const workers = readdirSync('server/src', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.worker.ts'))
  .map((file) => path.join('server/src', file));

rmSync('server/dist', { recursive: true, force: true });
await build({
  entryPoints: ['server/src/cli.ts', ...workers],
  outdir: 'server/dist',
  // One flat folder, so that each worker is found beside whichever chunk starts it.
  entryNames: '[name]',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20.19',
  external: Object.keys(manifest.dependencies),
  logLevel: 'warning',
});
