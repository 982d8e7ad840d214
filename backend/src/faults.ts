/** The code that PostgreSQL or the system gave an error, also through Sequelize's wrapping. */
export function errorCode(error: unknown): string | undefined {
  const { code, parent } = (error ?? {}) as { code?: unknown; parent?: unknown };
  return typeof code === 'string' ? code : parent ? errorCode(parent) : undefined;
}

/** An error for the log. Messages can quote what people wrote, so only its kind and place are kept. */
export function loggable(error: unknown): object {
  if (!(error instanceof Error)) return { error: typeof error };
  const frames = error.stack?.replace(error.message, '').split('\n');
  return {
    error: error.name,
    code: errorCode(error),
    stack: frames?.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
  };
}
