// Bundles the entries with the contract, so that the server needs only its own dependencies to run.
import { build } from 'esbuild';
import { readFileSync, rmSync } from 'node:fs';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/server.ts', 'src/admin.ts', 'src/services/files/heicWorker.js'],
  // The server loads the worker from its own directory.
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Sequelize knows a model by its class name.
  keepNames: true,
  external: Object.keys(dependencies),
});
