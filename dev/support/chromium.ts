import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // The address bar's popups are web pages, which take about a second of CPU to load in each new window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last --disable-features flag, so these repeat Playwright's defaults.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Playwright launch options for the system's Chromium, at CHROMIUM_PATH or on the PATH. */
export function getChromiumLaunchOptions() {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium was not found: put it on the PATH, or set CHROMIUM_PATH');
  return {
    executablePath,
    args: [
      `--disable-features=${DISABLED_FEATURES.join()}`,
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      // WebRTC between two pages on loopback, with a synthetic camera.
      '--use-fake-device-for-media-stream',
      '--allow-loopback-in-peer-connection',
    ],
  };
}
