import {
  fieldProblems,
  nameProblem,
  PROBLEMS,
  readProblem,
  REFUSALS,
  type FieldProblems,
  type RefusalCode,
} from '@dagsro/contract';
import type { z } from 'zod';

/** Thrown to say no. It rolls the transaction back and becomes the reply. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly fields?: FieldProblems,
  ) {
    super(fields ? describe(fields) : REFUSALS[code].message);
  }
}

export const invalid = (fields: FieldProblems) => new Refusal('INVALID', fields);

/** Returns `input` as parsed by `schema`, or throws INVALID with a problem for each field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: nameProblem });
  if (!result.success) throw invalid(fieldProblems(result.error));
  return result.data;
}

/** The value, or the answer for a row that is gone or that the caller may not see. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal('NOT_FOUND');
  return value;
}

function describe(fields: FieldProblems): string {
  const sentences = Object.entries(fields).map(([path, problem]) => {
    const { name, limit } = readProblem(problem);
    return `${path}: ${PROBLEMS[name].replace('{{limit}}', limit)}`;
  });
  return sentences.slice(0, 10).join('; ');
}
