import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = dirname(dirname(import.meta.dirname));
export const FRONTEND = join(ROOT, 'frontend');

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Not through `require.resolve`, since a package's exports may hide its package.json. */
export function packageFolder(name: string) {
  const folder = [FRONTEND, ROOT].map((base) => join(base, 'node_modules', name)).find(existsSync);
  if (!folder) throw new Error(`${name} is not installed. Run npm ci.`);
  return folder;
}

/** Runs a program in the app's folder and gives what it printed. */
export async function run(program: string, args: string[], settings: Record<string, string> = {}) {
  const options = { cwd: FRONTEND, env: { ...process.env, ...settings }, maxBuffer: Infinity };
  const { stdout } = await promisify(execFile)(program, args, options);
  return stdout;
}
