/** Bundles the API with the workspace's packages. Those from npm stay where they are installed. */
import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../../../package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/cli.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies),
});
