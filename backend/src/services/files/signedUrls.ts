import { HOUR_MS, type DownloadQuery, type FileVariant } from '@dagsro/contract';
import { createHmac, timingSafeEqual } from 'node:crypto';
import { now, work } from '../../database/work';

function computeSignature(path: string, { variant, signInId, expires }: Omit<DownloadQuery, 'signature'>) {
  return createHmac('sha256', work().runtime.settings.signingSecret)
    .update(JSON.stringify([path, variant, signInId, expires]))
    .digest('base64url');
}

/** One to two hours ahead. It is rounded so that repeated requests return the same, cacheable URL. */
export function getUrlExpiry(): Date {
  return new Date((Math.floor(now().getTime() / HOUR_MS) + 2) * HOUR_MS);
}

export function signUrl(path: string, variant: FileVariant, signInId: string): string {
  const query = { variant, signInId, expires: String(getUrlExpiry().getTime()) };
  return `/media/${path}?${new URLSearchParams({ ...query, signature: computeSignature(path, query) })}`;
}

export function isSignedUrlValid(path: string, query: DownloadQuery): boolean {
  const actual = Buffer.from(query.signature);
  const expected = Buffer.from(computeSignature(path, query));
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic && now().getTime() < Number(query.expires);
}
