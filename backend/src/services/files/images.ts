import { LIMITS, problem } from '@dagsro/contract';
import sharp from 'sharp';
import { invalid, Refusal } from '../../refusal';
import { convertHeicToJpeg } from './heic';

const MAX_FULL_EDGE = 4096;
const MAX_THUMBNAIL_EDGE = 640;
/** HEIC is decoded whole in memory, whereas sharp streams the other formats. */
const MAX_HEIC_MEGAPIXELS = 50;

// Each upload is read once, and the cache would keep its file open after deletion.
sharp.cache(false);

function rejectDamagedImage(): never {
  throw invalid({ file: 'damagedFile' });
}

/** sharp writes no metadata by default, which removes the GPS position. */
function encodeJpeg(source: string | Uint8Array, maxEdge: number, quality: number) {
  // The default, failOn 'warning', rejects intact photos from some Android cameras.
  return sharp(source, { failOn: 'truncated' })
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectDamagedImage);
}

/** Converts the image at `localPath` to two upright JPEGs without metadata. */
export async function convertImage(localPath: string) {
  const { width, height, compression } = await sharp(localPath, { limitInputPixels: false, failOn: 'none' })
    .metadata()
    .catch(rejectDamagedImage);
  const isHeic = compression === 'hevc';
  const maxMegapixels = isHeic ? MAX_HEIC_MEGAPIXELS : LIMITS.imageMegapixels;
  if (width * height > maxMegapixels * 1e6) {
    throw new Refusal('TOO_LARGE', { file: problem('tooManyMegapixels', maxMegapixels) });
  }

  const source = isHeic ? await convertHeicToJpeg(localPath).catch(rejectDamagedImage) : localPath;
  const full = await encodeJpeg(source, MAX_FULL_EDGE, 88);
  const thumbnail = await encodeJpeg(full.data, MAX_THUMBNAIL_EDGE, 78);
  return { full: full.data, thumbnail: thumbnail.data, width: full.info.width, height: full.info.height };
}
