// Proves what can be proved of the phone builds without Android's or Apple's SDK.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAutolinking } from './autolinking';
import { PLATFORMS } from './project';
import { checkReleaseBundle } from './releaseBundle';

const folder = await mkdtemp(join(tmpdir(), 'dagsro-native-'));
const results = await Promise.allSettled(
  PLATFORMS.flatMap((platform) => [checkAutolinking(platform), checkReleaseBundle(platform, folder)]),
);
await rm(folder, { recursive: true });

for (const result of results) {
  if (result.status === 'fulfilled') {
    console.log(result.value);
  } else {
    console.error(String(result.reason));
    process.exitCode = 1;
  }
}
