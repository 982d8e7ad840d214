import type { FileVariant, ServerEvents } from '@dagsro/contract';
import type { Readable } from 'node:stream';
import type { Pool } from 'pg';
import type { Sequelize } from 'sequelize';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Caller } from './caller';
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

/** A temporary directory for one upload, until it is committed or discarded. */
export interface StagingArea {
  getLocalPath(variant: FileVariant): string;
  write(variant: FileVariant, content: Readable): Promise<void>;
  /** Atomically stores the written variants as the file `path`. */
  commit(path: string): Promise<void>;
  /** Does nothing after `commit`. */
  discard(): Promise<void>;
}

export interface FileStore {
  createStagingArea(): Promise<StagingArea>;
  removeStagingAreas(minAgeMs: number): Promise<void>;
  /** The directory of the file `path`, with one entry for each variant. */
  getDirectory(path: string): string;
  removeFile(path: string): Promise<void>;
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

/** A client can send any arguments, so they are unknown until validated. */
type UnvalidatedEvents = Record<string, (payload: unknown, acknowledge: unknown) => void>;

interface SocketData {
  handshakeCaller: Caller;
  /** The call that this socket last started or accepted. */
  callId?: string;
}

export type ClientSocket = Socket<UnvalidatedEvents, ServerEvents, DefaultEventsMap, SocketData>;

export interface Runtime extends Parts {
  /** Its connections are under the row rules. */
  sequelize: Sequelize;
  /** For the libraries that keep tables of their own: jobs and attempt limits. */
  libraryPool: Pool;
  adapterPool: Pool;
  io: Server<UnvalidatedEvents, ServerEvents, DefaultEventsMap, SocketData>;
}
