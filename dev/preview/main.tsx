// The browser preview: the phone's App, with a Device implemented on browser APIs.
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../frontend/App';
import { i18n } from '../../frontend/src/i18n';
import type { Device } from '../../frontend/src/services/device/types';
import { createBrowserDevice } from './device/browserDevice';
import { applySystemSettings, type SystemSettings } from './systemSettings';

declare global {
  interface Window {
    /** Set by a browser test's init script to replace device services with test doubles. */
    deviceOverrides?: Partial<Device>;
    /** Called by the accessibility tests, or from the browser's console. */
    emulateSystemSettings(settings: SystemSettings): void;
  }
}

// Enabled by default on phones. It hides inactive tabs from the accessibility tree.
enableScreens();
i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

const device = { ...createBrowserDevice(`${location.origin}/api`), ...window.deviceOverrides };

const root = createRoot(document.getElementById('root')!);
const renderApp = () => root.render(<App device={device} />);

window.emulateSystemSettings = (settings) =>
  flushSync(() => {
    applySystemSettings(device, settings);
    renderApp();
  });

renderApp();
