import { type DestinationStream, type Level, type Logger, pino } from 'pino';

// Driver errors carry row values and mail envelopes in other properties, so only these are logged.
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
