import type { FileVariant } from '@dagsro/contract';
import { accessSync, constants, createWriteStream, mkdirSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { SettingError } from '../config/settings';
import type { FileStore } from '../runtime';

const removeDirectory = (directory: string) => rm(directory, { recursive: true, force: true, maxRetries: 3 });

/** Stores each file as the directory `<kind>/<id>`, so that one atomic rename commits all its variants. */
export function createDiskFileStore(mediaDirectory: string): FileStore {
  const root = resolve(mediaDirectory);
  const stagingRoot = join(root, 'staging');
  try {
    mkdirSync(stagingRoot, { recursive: true, mode: 0o700 });
    accessSync(root, constants.W_OK);
  } catch {
    throw new SettingError('MEDIA_DIR is wrong: set it to a writable directory');
  }

  const getDirectory = (path: string) => join(root, path);

  return {
    getDirectory,
    removeFile: (path) => removeDirectory(getDirectory(path)),

    async createStagingArea() {
      const directory = await mkdtemp(join(stagingRoot, 'upload-'));
      const getLocalPath = (variant: FileVariant) => join(directory, variant);
      return {
        getLocalPath,
        write: (variant, content) =>
          pipeline(content, createWriteStream(getLocalPath(variant), { flush: true })),
        async commit(path) {
          const destination = getDirectory(path);
          await mkdir(dirname(destination), { recursive: true });
          // An earlier attempt may have been committed here before its transaction failed.
          await removeDirectory(destination);
          await rename(directory, destination);
        },
        discard: () => removeDirectory(directory),
      };
    },

    async removeStagingAreas(minAgeMs) {
      for (const name of await readdir(stagingRoot)) {
        const directory = join(stagingRoot, name);
        // A running upload can finish between readdir and stat.
        const stats = await stat(directory).catch(() => null);
        if (stats && Date.now() - stats.mtimeMs > minAgeMs) await removeDirectory(directory);
      }
    },
  };
}
