import express, { json } from 'express';
import helmet from 'helmet';
import { handleError } from '#src/middleware/errorHandler.js';
import { resolveLocale } from '#src/middleware/locale.js';
import { createRequestLogger } from '#src/middleware/requestLogger.js';
import { createRequestValidator, rejectInvalidText } from '#src/middleware/requestValidator.js';
import { createSessionResolver } from '#src/middleware/session.js';
import { createApiRouter } from '#src/routes/index.js';

const MAX_BODY_BYTES = 100 * 1024;

// A phone's HTTP cache would keep an account's data after sign-out.
function disableCaching(_req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  next();
}

/**
 * Creates the API. It holds no state and reaches the outside only through `dependencies`, which has
 * the fields that `createProductionDependencies` gives it.
 * `validateResponses` also checks every response against the OpenAPI file, at a cost in CPU.
 */
export function createApp(dependencies, { validateResponses = false } = {}) {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.disable('etag');

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(disableCaching);
  app.use(resolveLocale);
  app.use(createSessionResolver(dependencies));
  app.use(json({ limit: MAX_BODY_BYTES }));
  app.use(createRequestValidator({ validateResponses }));
  app.use(rejectInvalidText);
  app.use(createApiRouter(dependencies));
  app.use(handleError);
  return app;
}
