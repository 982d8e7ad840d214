// The operator's entry: `npm run admin -- COMMAND [OPTIONS]`.
import { productionParts } from './adapters/productionParts';
import { openRuntime } from './app';
import { CommandError } from './commands/command';
import { createService } from './commands/createService';
import { requirePasswordChange } from './commands/requirePasswordChange';
import { readSettings, SettingError } from './config/settings';
import { asSystem, beginWork } from './database/work';

const COMMANDS = new Map([
  ['create-service', createService],
  ['require-password-change', requirePasswordChange],
]);

async function runCommand([name = '', ...args]: string[]): Promise<string> {
  const command = COMMANDS.get(name);
  if (!command) throw new CommandError(`Unknown command "${name}": use ${[...COMMANDS.keys()].join(' or ')}`);
  const applyCommand = command(args);
  const runtime = await openRuntime(productionParts(readSettings(process.env)));
  return beginWork(runtime, null, () => asSystem(applyCommand));
}

// Exits explicitly, since the runtime's connections would keep the process alive.
try {
  const summary = await runCommand(process.argv.slice(2));
  process.stdout.write(`${summary}\n`, () => process.exit(0));
} catch (error) {
  if (!(error instanceof CommandError || error instanceof SettingError)) throw error;
  process.stderr.write(`${error.message.replace(/\s+/g, ' ')}\n`, () => process.exit(1));
}
