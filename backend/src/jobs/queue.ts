import { select } from '../database/work';

/** Each job that a request can add, with what it needs to know. */
export interface Payloads {
  endExpiredMembership: { serviceId: string; userId: string };
  markCallMissed: { id: string };
  removeFileIfUnused: { path: string };
  disconnectUsers: { userIds: string[] };
  sendMail: { encryptedMail: string; expiresAt: string };
  topUpService: { serviceId: string };
}

/** Runs as the system in one transaction. If it throws, it is tried again later. */
export interface Job<Payload = never> {
  /** A crontab time, for a job that runs by itself. One server process runs each turn. */
  schedule?: string;
  run(payload: Payload): Promise<void>;
}

/** Adds a job in the open transaction, so it exists only if that commits. It replaces one with the same key. */
export async function enqueue<Name extends keyof Payloads>(
  name: Name,
  payload: Payloads[Name],
  { delayMs = 0, key = null }: { delayMs?: number; key?: string | null } = {},
): Promise<void> {
  await select('SELECT app.add_job($name, $payload, $delayMs, $key)', {
    name,
    payload: JSON.stringify(payload),
    delayMs,
    key,
  });
}
