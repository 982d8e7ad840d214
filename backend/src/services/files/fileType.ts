import type { FileKind } from '@dagsro/contract';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const HEADER_BYTES = 16;

interface FileType {
  kind: FileKind;
  contentType: string;
  /** Matches the file's first bytes, decoded as latin1. */
  signature: RegExp;
}

/** Video is limited to the containers that both iOS and Android play. */
const FILE_TYPES: FileType[] = [
  { kind: 'image', contentType: 'image/jpeg', signature: /^\xff\xd8\xff/ },
  { kind: 'image', contentType: 'image/png', signature: /^\x89PNG/ },
  { kind: 'image', contentType: 'image/gif', signature: /^GIF8[79]a/ },
  { kind: 'image', contentType: 'image/webp', signature: /^RIFF.{4}WEBP/s },
  { kind: 'image', contentType: 'image/heif', signature: /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1|avif)/s },
  { kind: 'video', contentType: 'video/quicktime', signature: /^.{4}ftypqt/s },
  { kind: 'video', contentType: 'video/mp4', signature: /^.{4}ftyp(iso|mp4|avc1|3g|M4V|MSNV|XAVC|dash)/s },
  { kind: 'document', contentType: 'application/pdf', signature: /^(\xef\xbb\xbf)?\s*%PDF-/ },
];

/** Detects the type from the content, since a client's file name and content type are unreliable. */
export async function detectFileType(localPath: string): Promise<FileType | undefined> {
  const header = await buffer(createReadStream(localPath, { end: HEADER_BYTES - 1 }));
  return FILE_TYPES.find(({ signature }) => signature.test(header.toString('latin1')));
}
