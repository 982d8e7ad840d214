import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PICTURE_KEYS, type PictureKey } from '@dagsro/contract';
import sharp from 'sharp';
import { OPENMOJI_CODES } from './codes';

const ASSETS = fileURLToPath(new URL('../../frontend/src/assets/pictures', import.meta.url));
const PNG_FOLDER = join(ASSETS, 'png');
const NOTICE = '// Written by `npm run pictures`. Do not edit.';

/** The largest picture is 260 points wide, and phones have up to 3 pixels to a point. */
const PIXELS = 780;

/** Android resource names hold only small letters, digits and underscores. */
function fileName(key: PictureKey): string {
  return `${key.replace(/[A-Z]/g, '_$&').toLowerCase()}.png`;
}

async function draw(key: PictureKey): Promise<void> {
  const drawing = fileURLToPath(import.meta.resolve(`openmoji/color/svg/${OPENMOJI_CODES[key]}.svg`));
  await sharp(drawing)
    .resize(PIXELS)
    .png({ palette: true, quality: 90, dither: 0, compressionLevel: 9 })
    .toFile(join(PNG_FOLDER, fileName(key)));
}

function writeModule(path: string, lines: string[]): Promise<void> {
  return writeFile(path, [NOTICE, ...lines, ''].join('\n'));
}

await rm(PNG_FOLDER, { recursive: true, force: true });
await mkdir(PNG_FOLDER);
await Promise.all(PICTURE_KEYS.map(draw));
await writeModule(
  join(PNG_FOLDER, 'index.ts'),
  PICTURE_KEYS.map((key) => `export { default as ${key} } from './${fileName(key)}';`),
);
await writeModule(join(ASSETS, 'images.ts'), [
  "import type { PictureKey } from '@dagsro/contract';",
  "import * as images from './png';",
  '',
  'export const PICTURE_IMAGES: Record<PictureKey, number | string> = images;',
]);
console.log(`Drew ${PICTURE_KEYS.length} pictures.`);
