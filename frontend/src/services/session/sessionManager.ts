import { api, type RefusalCode, type ReplyOf } from '@dagsro/contract';
import { Image } from 'expo-image';
import { i18n } from '../../i18n';
import type { AppStore } from '../../store';
import { corruptionFlagChanged, phaseChanged, signedOut } from '../../store/auth';
import { biometricUnlockDisabled, biometricUnlockEnabled } from '../../store/biometricUnlock';
import { clearPersistedQueries, persistQueries } from '../api/queryPersistence';
import type { Device } from '../device/types';
import { openSession } from './session';

/** After this timeout the app signs out locally without the server's confirmation. */
const SIGN_OUT_TIMEOUT_MS = 2_000;

type SignInReply = ReplyOf<typeof api.auth.signIn>;
export type SessionManager = ReturnType<typeof createSessionManager>;

/** Owns the current session and replaces it on sign-in and sign-out, so no data crosses between users. */
export function createSessionManager(device: Device, store: AppStore) {
  const listeners = new Set<() => void>();
  let session = openSession(device, null, store, handleRefusal);

  function replaceSession(token: string | null): void {
    session.close();
    session = openSession(device, token, store, handleRefusal);
    listeners.forEach((listener) => listener());
  }

  function handleRefusal(code: RefusalCode): void {
    if (code === 'SIGNED_OUT') void endSession({ byServer: true });
    if (code === 'PASSWORD_CHANGE_REQUIRED') store.dispatch(phaseChanged('mustChangePassword'));
  }

  function completeSignIn(): void {
    store.dispatch(phaseChanged('signedIn'));
    session.socket.connect();
  }

  async function activateSession({ token, mustChangePassword }: SignInReply): Promise<void> {
    // The app was stopped while the token was being read or saved.
    if (session.signal.aborted) return;
    store.dispatch(phaseChanged('starting'));
    replaceSession(token);
    await persistQueries(session.queryClient, session.signal, () =>
      store.dispatch(corruptionFlagChanged(true)),
    );
    if (session.signal.aborted) return;
    if (mustChangePassword) store.dispatch(phaseChanged('mustChangePassword'));
    else completeSignIn();
  }

  /** Uses allSettled so that one failure does not leave the other data on the device. */
  async function clearUserData(): Promise<void> {
    await Promise.allSettled([
      device.tokens.clear(),
      clearPersistedQueries(),
      device.reminders.replaceAll([]),
      device.push.unregister(),
      device.pickers.removeCopies(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  }

  async function endSession({ byServer }: { byServer: boolean }): Promise<void> {
    store.dispatch(signedOut({ byServer }));
    replaceSession(null);
    device.speech.stop();
    await clearUserData();
  }

  function requireToken(): string {
    if (session.token === null) throw new Error('The current session has no token');
    return session.token;
  }

  /** Android runs a biometric check to encrypt `token`, and rejects if it is cancelled. */
  function saveLockedToken(token: string): Promise<void> {
    return device.tokens.save(token, {
      title: i18n.t('biometrics.title'),
      cancel: i18n.t('controls.cancel'),
    });
  }

  return {
    getSession: () => session,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Resumes the session of the keychain's token, if there is one and any biometric check passes. */
    async restoreSession(): Promise<void> {
      const token = await device.tokens.read({
        title: i18n.t('auth.unlock'),
        cancel: i18n.t('auth.usePassword'),
      });
      if (token) await activateSession({ token, mustChangePassword: false });
      else store.dispatch(phaseChanged(store.getState().biometricUnlock.email ? 'locked' : 'signedOut'));
    },

    /** Resumes the locked user's session, with their saved data, after they have signed in by password. */
    async unlockSession(reply: SignInReply): Promise<void> {
      // If the keychain rejects the token it stays in memory only, so the next start is locked too.
      await saveLockedToken(reply.token).catch(() => undefined);
      await activateSession(reply);
    },

    async enableBiometricUnlock(email: string): Promise<void> {
      await saveLockedToken(requireToken());
      store.dispatch(biometricUnlockEnabled(email));
    },

    async disableBiometricUnlock(): Promise<void> {
      await device.tokens.save(requireToken());
      store.dispatch(biometricUnlockDisabled());
    },

    /** Clears the previous user's data and starts a session with the token in `reply`. */
    async startSession(reply: SignInReply): Promise<void> {
      store.dispatch(signedOut({ byServer: false }));
      await clearUserData();
      await device.tokens.save(reply.token);
      await activateSession(reply);
    },

    completeSignIn,

    async signOut(): Promise<void> {
      const { method, path } = api.auth.signOut;
      await session.client
        .request({ method, url: path, timeout: SIGN_OUT_TIMEOUT_MS })
        .catch(() => undefined);
      await endSession({ byServer: false });
    },
  };
}
