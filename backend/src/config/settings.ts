import { iceServer } from '@dagsro/contract';
import { z } from 'zod';

function parseJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return null;
  }
}

const environment = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .describe('an address such as postgres://user:password@host/dagsro'),
  HOST: z.union([z.ipv4(), z.ipv6()]).optional().describe('the IP address to listen on'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('a port number'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).describe('an address such as smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@').describe('the address that mail is sent from'),
  MEDIA_DIR: z.string().describe('the folder for uploaded files'),
  SIGNING_SECRET: z.string().min(32).describe('at least 32 random characters'),
  ICE_SERVERS: z
    .preprocess(parseJson, z.array(iceServer))
    .default([])
    .describe('JSON such as [{"urls":"turn:host","username":"name","credential":"secret"}]'),
  TRUSTED_PROXIES: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe('the number of proxies in front of the server'),
});

/** Stops the start with one line for the operator. */
export class SettingError extends Error {}

export function readSettings(variables: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(
    Object.keys(environment.shape).map((name) => [name, variables[name]?.trim() || undefined]),
  );
  const { data, error } = environment.safeParse(given);
  if (error) {
    const name = error.issues[0]?.path[0] as keyof typeof environment.shape;
    const fault = given[name] === undefined ? 'is missing' : 'is wrong';
    throw new SettingError(`${name} ${fault}: set it to ${environment.shape[name].description}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    mediaDir: data.MEDIA_DIR,
    signingSecret: data.SIGNING_SECRET,
    iceServers: data.ICE_SERVERS,
    trustedProxies: data.TRUSTED_PROXIES,
  };
}
export type Settings = ReturnType<typeof readSettings>;
