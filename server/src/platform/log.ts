import { pino, type DestinationStream, type Logger } from 'pino';

/** Libraries hang rows, headers and tokens on their errors, so only known fields are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, code, constraint, cause } = error as Error & Record<string, unknown>;
  return { name, message, code, constraint, stack, cause: cause ? describeError(cause) : undefined };
}

/** One JSON object a line, by default on standard output. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
}
