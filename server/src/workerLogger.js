import { Logger } from 'graphile-worker';

/** Adapts the logger for graphile-worker, dropping its metadata, which holds job payloads. */
export function createWorkerLogger(logger) {
  return new Logger(() => (level, message) => {
    logger[level === 'warning' ? 'warn' : level](message);
  });
}
