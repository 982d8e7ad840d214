import type { ServerEvents } from '@dagsro/contract';
import type { Pool } from 'pg';
import type { Sequelize } from 'sequelize';
import type { Server } from 'socket.io';
import type { Settings } from './config/settings';

export interface Clock {
  now(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface FileStore {
  /** The folder that holds the files. */
  root: string;
}

/** Takes no token, code, signed URL or personal text. */
export interface Log {
  info(message: string, details?: object): void;
  error(message: string, details?: object): void;
}

/** What an entry hands to the server. */
export interface Parts {
  settings: Pick<Settings, 'databaseUrl' | 'signingSecret' | 'iceServers' | 'trustedProxies'>;
  clock: Clock;
  mailer: Mailer;
  files: FileStore;
  log: Log;
}

export interface Runtime extends Parts {
  /** Its connections are under the row rules. */
  sequelize: Sequelize;
  /** For the libraries that keep tables of their own: jobs, attempt limits and the socket adapter. */
  libraryPool: Pool;
  io: Server<Record<string, never>, ServerEvents>;
}
