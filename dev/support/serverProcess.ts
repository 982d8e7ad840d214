import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_BUNDLE = fileURLToPath(new URL('../../backend/dist/server.js', import.meta.url));

/** As in `npm start` and the Dockerfile. */
const HEAP_LIMIT_FLAG = '--max-old-space-size=512';

const DEFAULT_SETTINGS = {
  NODE_ENV: 'production' as const,
  HOST: '127.0.0.1',
  PORT: '0',
  MAIL_FROM: 'server@process.example',
  SIGNING_SECRET: 'a signing secret for loopback processes only',
};

type RequiredSettings = Record<'DATABASE_URL' | 'MEDIA_DIR' | 'SMTP_URL', string>;

/** Runs the production build as a child process on loopback. Resolves once it is listening. */
export async function startServerProcess(
  settings: RequiredSettings & Record<string, string>,
  execArgv: string[] = [],
) {
  const child = fork(SERVER_BUNDLE, {
    env: { ...DEFAULT_SETTINGS, ...settings },
    execArgv: [HEAP_LIMIT_FLAG, ...execArgv],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const logLines: string[] = [];

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout!).on('line', (line) => {
      logLines.push(line);
      const entry = JSON.parse(line) as { port?: number };
      if (entry.port) resolve(entry.port);
    });
    child.once('exit', (exitCode) =>
      reject(new Error(`The server exited with code ${exitCode} before listening`)),
    );
  });

  return {
    child,
    port,
    url: `http://127.0.0.1:${port}`,
    logLines,
    /** Resolves to the exit code, which is null if `signal` killed the process. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}
