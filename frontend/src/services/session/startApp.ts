import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { i18n, languageOf } from '../../i18n';
import { createStore } from '../../store';
import { persistSlices } from '../../store/persistence';
import type { Device } from '../device/types';
import { createSessionManager } from './sessionManager';

/** Creates the store and the session manager, and restores their persisted state. */
export function startApp(device: Device) {
  const store = createStore();
  const sessionManager = createSessionManager(device, store);

  function syncLanguage(): void {
    const language = store.getState().appearance.language ?? languageOf(device.info.locale);
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }
  syncLanguage();
  store.subscribe(syncLanguage);
  // A previous start can have stopped in the background.
  focusManager.setFocused(true);
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  function stopApp(): void {
    appStateSubscription.remove();
    sessionManager.getSession().close();
  }

  void persistSlices(store).then(sessionManager.restoreSession);
  return { store, sessionManager, stopApp };
}
