import { accessSync, constants, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { SettingError } from '../config/settings';
import type { FileStore } from '../runtime';

export function createDiskFileStore(folder: string): FileStore {
  const root = resolve(folder);
  try {
    mkdirSync(root, { recursive: true, mode: 0o700 });
    accessSync(root, constants.W_OK);
  } catch {
    throw new SettingError('MEDIA_DIR is wrong: set it to a folder that the server may write in');
  }
  return { root };
}
