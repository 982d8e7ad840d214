import type { FileKind } from '@dagsro/contract';

export const DOCUMENT_TYPE = 'application/pdf';

export function fileKindOf(mimeType: string): FileKind {
  if (mimeType.startsWith('image/')) return 'image';
  if (mimeType.startsWith('video/')) return 'video';
  return 'document';
}
