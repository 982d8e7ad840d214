import { fileURLToPath } from 'node:url';
import type { InlineConfig, ProxyOptions } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export const createViteConfig = (): InlineConfig => ({
  configFile: false,
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [rnw()],
  logLevel: 'error',
});

/** Proxies `/api` on the preview's origin to `serverUrl`, so the server needs no CORS configuration. */
export const createApiProxy = (serverUrl: string): Record<string, ProxyOptions> => ({
  '/api/': { target: serverUrl, ws: true, rewrite: (path) => path.slice('/api'.length) },
});
