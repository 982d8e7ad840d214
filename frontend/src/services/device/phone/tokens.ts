import { Platform, Settings } from 'react-native';
import * as Keychain from 'react-native-keychain';
import type { TokenStore } from '../types';

// Android keeps using an entry's first key, so one entry could not go from open to locked.
const OPEN = { service: 'dk.dagsro.token', storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH };
const LOCKED = {
  service: 'dk.dagsro.lockedToken',
  storage: Keychain.STORAGE_TYPE.AES_GCM,
  accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
};

// The iOS keychain outlives an uninstall. This mark does not, so a new install starts signed out.
const SAVED_BY_THIS_INSTALL = 'tokenSaved';
const keychainOutlivesApp = Platform.OS === 'ios';

const remove = ({ service }: { service: string }) => Keychain.resetGenericPassword({ service });

async function clear() {
  await Promise.all([remove(OPEN), remove(LOCKED)]);
}

export const tokens: TokenStore = {
  async read(authenticationPrompt) {
    try {
      if (keychainOutlivesApp && !Settings.get(SAVED_BY_THIS_INSTALL)) await clear();
      const entry =
        (await Keychain.getGenericPassword({ ...LOCKED, authenticationPrompt })) ||
        (await Keychain.getGenericPassword({ ...OPEN }));
      return entry ? entry.password : null;
    } catch {
      // A cancelled check, or a key lost with a change of biometrics: the password still signs in.
      return null;
    }
  },

  async save(token, lock) {
    const [entry, other] = lock ? [LOCKED, OPEN] : [OPEN, LOCKED];
    // Removing the entry also removes its key, which may no longer be usable.
    await remove(entry);
    await Keychain.setGenericPassword('token', token, {
      ...entry,
      accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      authenticationPrompt: lock,
    });
    if (keychainOutlivesApp) Settings.set({ [SAVED_BY_THIS_INSTALL]: true });
    // Last, so that cancelling the check while turning the lock on leaves the user signed in.
    await remove(other);
  },

  clear,
  canUseBiometrics: async () => Boolean(await Keychain.getSupportedBiometryType()),
};
