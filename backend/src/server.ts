import { productionParts } from './adapters/productionParts';
import { startServer } from './app';
import { readSettings, SettingError } from './config/settings';

try {
  const settings = readSettings(process.env);
  const parts = productionParts(settings);
  const server = await startServer(parts, { host: settings.host, port: settings.port });
  parts.log.info('Dagsro is listening', { port: server.port });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop().then(() => process.exit()));
  }
} catch (error) {
  if (!(error instanceof SettingError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
