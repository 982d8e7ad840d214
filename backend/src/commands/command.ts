import { parseArgs } from 'node:util';
import type { z } from 'zod';

/** Stops a command with one line for the operator. */
export class CommandError extends Error {}

/**
 * Validates `args` before any connection is opened. The returned function runs as the system in one transaction,
 * and resolves to the line to print.
 */
export type Command = (args: string[]) => () => Promise<string>;

type FlagTypes = Record<string, { type: 'boolean' | 'string' }>;

function parseFlags(args: string[], options: FlagTypes) {
  try {
    return parseArgs({ args, options }).values;
  } catch (error) {
    const [firstSentence] = (error as Error).message.split(/\.\s/);
    const flags = Object.keys(options).map((name) => `--${name}`);
    throw new CommandError(`${firstSentence}: use ${flags.join(', ')}, and quote values with spaces`);
  }
}

/** Parses `--name value` options with `schema`, whose descriptions state the expected values. */
export function readOptions<Shape extends Record<string, z.ZodType>>(
  args: string[],
  schema: z.ZodObject<Shape>,
  booleanNames: string[] = [],
) {
  const options: FlagTypes = {};
  for (const name of Object.keys(schema.shape)) {
    options[name] = { type: booleanNames.includes(name) ? 'boolean' : 'string' };
  }
  const values = parseFlags(args, options);
  const { data, error } = schema.safeParse(values);
  if (!error) return data;
  const name = String(error.issues[0]?.path[0]);
  const reason = values[name] === undefined ? 'is missing' : `cannot be ${JSON.stringify(values[name])}`;
  throw new CommandError(`--${name} ${reason}: set it to ${schema.shape[name]?.description}`);
}
