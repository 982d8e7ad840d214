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
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

  void persistSlices(store).then(sessionManager.restoreSession);
  return { store, sessionManager };
}
