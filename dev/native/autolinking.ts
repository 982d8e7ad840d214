import { existsSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../../frontend/package.json';
import { packageFolder, type Platform, run } from './project';

const hasNativeCode = (name: string) =>
  ['android', 'ios', 'apple'].some((folder) => existsSync(join(packageFolder(name), folder)));

/** Asks the same tool that settings.gradle and the Podfile do. */
async function ask<Answer>(command: string, platform: string): Promise<Answer> {
  const tool = join(packageFolder('expo'), 'bin/autolinking');
  return JSON.parse(await run(process.execPath, [tool, command, '--json', '--platform', platform]));
}

export async function checkAutolinking(platform: Platform) {
  const [{ dependencies }, { modules }] = await Promise.all([
    ask<{ dependencies: Record<string, { platforms: Record<Platform, unknown> }> }>(
      'react-native-config',
      platform,
    ),
    ask<{ modules: { packageName: string }[] }>('resolve', platform === 'ios' ? 'apple' : platform),
  ]);
  const isLinked = (name: string) =>
    dependencies[name]?.platforms[platform] || modules.some(({ packageName }) => packageName === name);

  const native = Object.keys(manifest.dependencies).filter(hasNativeCode);
  const unlinked = native.filter((name) => !isLinked(name));
  if (unlinked.length > 0) throw new Error(`${platform}: not autolinked: ${unlinked.join(', ')}`);
  return `${platform}: all ${native.length} native modules autolink`;
}
