import { execSync } from 'node:child_process';

/** Builds the production bundle that `startServerProcess` runs. */
export default function buildServer() {
  execSync('npm run build', { stdio: 'pipe' });
}
