// The browser preview: the phone's App, with a Device implemented on browser APIs.
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../frontend/App';
import { i18n } from '../../frontend/src/i18n';
import { createBrowserDevice } from './device/browserDevice';

// Enabled by default on phones. It hides inactive tabs from the accessibility tree.
enableScreens();
i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

createRoot(document.getElementById('root')!).render(
  <App device={createBrowserDevice(`${location.origin}/api`)} />,
);
