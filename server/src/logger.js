import { pino } from 'pino';

/**
 * Serializes an error from an allowlist of fields. Other fields can hold user data: a PostgreSQL
 * error's `detail` quotes the row, and an HTTP client's error carries its request.
 */
export function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Creates the JSON logger, which writes to standard output unless given a `destination`. */
export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
