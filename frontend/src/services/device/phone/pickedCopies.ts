// The pickers copy each chosen file into the app's storage and never delete it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import BlobUtil from 'react-native-blob-util';

/** Each copy has one storage key: this prefix followed by its path. */
const KEY_PREFIX = 'dagsro.pickedCopy:';
const FILE_SCHEME = 'file://';

/** Records `uri` for `removeCopies`, unless it is outside the app's storage, where it is the user's original. */
export async function recordCopy(uri: string): Promise<void> {
  const appDirectory = BlobUtil.fs.dirs.DocumentDir.replace(/[^/]+$/, '');
  // On iOS the same directory is also reachable under /private.
  if (!uri.startsWith(FILE_SCHEME) || !uri.includes(appDirectory)) return;
  await AsyncStorage.setItem(KEY_PREFIX + decodeURIComponent(uri.slice(FILE_SCHEME.length)), 'true');
}

export async function removeCopies(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  // The system may have deleted some of them already.
  await Promise.allSettled(keys.map((key) => BlobUtil.fs.unlink(key.slice(KEY_PREFIX.length))));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
