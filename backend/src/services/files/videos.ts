// MP4 and QuickTime files are trees of boxes. Each box starts with its size and a four-character type.
import { open, type FileHandle } from 'node:fs/promises';
import { invalid } from '../../refusal';

const MAX_BOXES_PER_LEVEL = 100;
const METADATA_BOX_TYPES = ['udta', 'meta'];
const ZERO_CHUNK = Buffer.alloc(2 ** 16);

interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

async function readBox(file: FileHandle, start: number, parentEnd: number): Promise<Box> {
  const { buffer: header } = await file.read(Buffer.alloc(16), { position: start });
  const declaredSize = header.readUInt32BE(0);
  // Size 1 means that a 64-bit size follows the type. Size 0 means that the box extends to the end.
  const hasLargeSize = declaredSize === 1;
  const size = hasLargeSize ? Number(header.readBigUInt64BE(8)) : declaredSize || parentEnd - start;
  const contentStart = start + (hasLargeSize ? 16 : 8);
  const end = start + size;
  if (end < contentStart || end > parentEnd) throw invalid({ file: 'damagedFile' });
  return { type: header.toString('latin1', 4, 8), start, contentStart, end };
}

async function* readBoxes(file: FileHandle, start: number, end: number): AsyncGenerator<Box> {
  let offset = start;
  for (let index = 0; index < MAX_BOXES_PER_LEVEL && offset + 8 <= end; index += 1) {
    const box = await readBox(file, offset, end);
    yield box;
    offset = box.end;
  }
}

/** Returns the `moov` box, once the media data in `mdat` is known to be complete too. */
async function findMovieBox(file: FileHandle): Promise<Box> {
  const boxesByType = new Map<string, Box>();
  for await (const box of readBoxes(file, 0, (await file.stat()).size)) {
    const movieBox = boxesByType.set(box.type, box).get('moov');
    if (movieBox && boxesByType.has('mdat')) return movieBox;
  }
  throw invalid({ file: 'damagedFile' });
}

/** Turns `box` into zeroed padding of the same size, so that the file's offsets stay valid. */
async function eraseBox(file: FileHandle, { start, contentStart, end }: Box): Promise<void> {
  await file.write('free', start + 4, 'latin1');
  for (let offset = contentStart; offset < end; offset += ZERO_CHUNK.length) {
    await file.write(ZERO_CHUNK, 0, Math.min(ZERO_CHUNK.length, end - offset), offset);
  }
}

/** Erases, in place, the metadata boxes in which phones record a video's GPS position. */
export async function stripVideoMetadata(localPath: string): Promise<void> {
  const file = await open(localPath, 'r+');
  try {
    const { contentStart, end } = await findMovieBox(file);
    for await (const box of readBoxes(file, contentStart, end)) {
      if (METADATA_BOX_TYPES.includes(box.type)) await eraseBox(file, box);
    }
  } finally {
    await file.close();
  }
}
