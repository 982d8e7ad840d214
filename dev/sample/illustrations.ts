import type { PictureKey } from '@dagsro/contract';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { OPENMOJI_CODES } from '../pictures/codes';
import { uploadSvg } from '../support/uploadFile';
import type { Actor, World } from '../support/world';

const require = createRequire(import.meta.url);

/** Uploads a bundled picture on a pastel background, and returns the image's path. */
export async function uploadIllustration(
  world: World,
  uploader: Actor,
  picture: PictureKey,
): Promise<string> {
  const code = OPENMOJI_CODES[picture];
  const drawing = await readFile(require.resolve(`openmoji/color/svg/${code}.svg`), 'utf8');
  const hue = (parseInt(code, 16) * 47) % 360;
  return uploadSvg(
    world,
    uploader,
    `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="640">
      <rect width="960" height="640" fill="hsl(${hue}, 70%, 88%)"/>
      <circle cx="120" cy="560" r="240" fill="hsl(${hue + 30}, 70%, 80%)"/>
      <circle cx="860" cy="90" r="190" fill="hsl(${hue + 60}, 70%, 82%)"/>
      <circle cx="480" cy="320" r="220" fill="white" opacity="0.7"/>
      <svg x="300" y="140" width="360" height="360">${drawing}</svg>
    </svg>`,
  );
}
