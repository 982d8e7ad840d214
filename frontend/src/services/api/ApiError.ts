import {
  fieldProblems,
  nameProblem,
  REFUSALS,
  type Endpoint,
  type InputOf,
  type ParsedInputOf,
  type RefusalCode,
} from '@dagsro/contract';

export class ApiError extends Error {
  constructor(
    readonly code: RefusalCode | 'NO_CONNECTION',
    readonly fields: Record<string, string> = {},
  ) {
    super(code);
  }
}

/** True for a 4xx response, as opposed to a server or network failure. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code !== 'NO_CONNECTION' && REFUSALS[error.code].status < 500;
}

/** Parses `input` with the endpoint's schema. Throws the INVALID error that the server would return. */
export function validateInput<E extends Endpoint>(endpoint: E, input: InputOf<E>): ParsedInputOf<E> {
  const { data, error } = endpoint.input.safeParse(input, { error: nameProblem });
  if (error) throw new ApiError('INVALID', fieldProblems(error));
  return data as ParsedInputOf<E>;
}
