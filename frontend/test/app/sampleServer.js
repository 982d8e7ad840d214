import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const BACKEND_DIRECTORY = join(__dirname, '../../../backend');

/** Starts the real server with the sample data. Resolves to its `url`, `now`, `password` and `stop`. */
export async function startSampleServer() {
  const child = fork('test/support/sampleServerEntry.ts', {
    cwd: BACKEND_DIRECTORY,
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const details = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`The sample server exited with code ${exitCode}`)));
  });

  async function stop() {
    child.disconnect();
    await exited;
  }

  return { ...details, stop };
}
