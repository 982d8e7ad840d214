// The preview as a production build, for the browser tests and the benchmark.
import { mkdtemp } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';
import { createApiProxy, createViteConfig } from './viteConfig';

/** Resolves to the temporary output directory. */
export async function buildPreview(): Promise<string> {
  const outDir = await mkdtemp(join(tmpdir(), 'dagsro-preview-'));
  await build({
    ...createViteConfig(),
    build: { outDir, assetsInlineLimit: 0, reportCompressedSize: false },
  });
  return outDir;
}

export async function servePreview(outDir: string, serverUrl: string) {
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0, proxy: createApiProxy(serverUrl) },
  });
  return {
    url: `http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
