import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { packageFolder, type Platform, ROOT, run } from './project';

/** A name that is reserved and never resolves. The bundle is only read, not run. */
const SERVER_URL = 'https://dagsro.invalid';
const HERMESC = `hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

/** With the arguments that Gradle and Xcode give. */
async function build(platform: Platform, bundle: string, folder: string) {
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.ts',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'assets-dest': join(folder, platform),
  };
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const cli = join(packageFolder('react-native'), 'cli.js');
  await run(process.execPath, [cli, 'bundle', ...args], { DAGSRO_SERVER_URL: SERVER_URL });
}

async function ownSources(bundle: string) {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(`${bundle}.map`, 'utf8'));
  return sources
    .map((source) => (source.startsWith(ROOT + sep) ? relative(ROOT, source) : source))
    .filter((source) => !source.includes('node_modules'));
}

/** The folders where an iPhone will look for pictures that Metro saved elsewhere. */
function missingAssetFolders(code: string, saved: string) {
  const folders = Array.from(code.matchAll(/"httpServerLocation": "(.+)"/g), ([, path = '']) => path);
  return [...new Set(folders)].filter((path) => !existsSync(join(saved, path.replaceAll('../', '_'))));
}

export async function checkReleaseBundle(platform: Platform, folder: string) {
  const bundle = join(folder, `${platform}.js`);
  await build(platform, bundle, folder);

  const sources = await ownSources(bundle);
  const strays = sources.filter((source) => /(^|\/)(dev|test)\//.test(source));
  if (strays.length > 0) throw new Error(`${platform}: the release holds ${strays.join(', ')}`);

  const code = await readFile(bundle, 'utf8');
  if (!code.includes(SERVER_URL)) throw new Error(`${platform}: the release lacks the server's address`);
  const missing = platform === 'ios' ? missingAssetFolders(code, join(folder, platform)) : [];
  if (missing.length > 0) throw new Error(`${platform}: the release lacks ${missing.join(', ')}`);

  const bytecode = join(folder, `${platform}.hbc`);
  const hermesc = join(packageFolder('hermes-compiler'), HERMESC);
  await run(hermesc, ['-O0', '-w', '-emit-binary', '-out', bytecode, bundle]);
  const megabytes = ((await stat(bytecode)).size / 1e6).toFixed(1);
  return `${platform}: the release compiles (${megabytes} MB), and none of its ${sources.length} own files is from dev/ or test/`;
}
