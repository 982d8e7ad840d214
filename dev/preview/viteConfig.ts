import { fileURLToPath } from 'node:url';
import type { InlineConfig, Plugin, ProxyOptions } from 'vite';
import { rnw } from 'vite-plugin-rnw';

/**
 * With `__DEV__` set, the `expo` package opens WebSockets to Metro at /hot and /message. Vite never answers them,
 * and Chromium queues the app's own WebSocket behind those handshakes until they time out.
 */
const disableMetroClient: Plugin = {
  name: 'disable-metro-client',
  config: () => ({ optimizeDeps: { rolldownOptions: { transform: { define: { __DEV__: 'false' } } } } }),
};

export const createViteConfig = (): InlineConfig => ({
  configFile: false,
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [rnw(), disableMetroClient],
  logLevel: 'error',
});

/** Proxies `/api` on the preview's origin to `serverUrl`, so the server needs no CORS configuration. */
export const createApiProxy = (serverUrl: string): Record<string, ProxyOptions> => ({
  '/api/': { target: serverUrl, ws: true, rewrite: (path) => path.slice('/api'.length) },
});
