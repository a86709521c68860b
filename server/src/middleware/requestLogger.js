import { pinoHttp } from 'pino-http';
import { serializeError } from '#src/logger.js';

/** Logs each request's method, path and status. Headers, queries and bodies can hold secrets. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (req) => ({ id: req.id, method: req.method, path: req.originalUrl.split(/[?#]/)[0] }),
      res: (res) => ({ status: res.statusCode, userId: res.req.user?.id }),
      err: serializeError,
    },
    customLogLevel: (_req, res) => (res.statusCode >= 500 ? 'error' : 'info'),
  });
}
