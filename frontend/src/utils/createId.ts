import { randomUUID } from 'expo-crypto';

/** Create requests carry a client-generated id, which makes a double tap or a retry idempotent. */
export const createId = (): string => randomUUID();
