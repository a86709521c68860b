import { createPostgresRateLimiter } from '#src/adapters/rateLimiter.js';
import { createSmtpMailer } from '#src/adapters/smtpMailer.js';
import { systemClock } from '#src/adapters/systemClock.js';
import { createIntegrations, PRODUCTION_ENDPOINTS } from '#src/integrations.js';
import { createLogger } from '#src/logger.js';
import { createDatabase } from '#src/repositories/database.js';

/** Builds the real adapters that the API and the worker share. `pool.end()` releases them. */
export function createProductionDependencies(config) {
  const logger = createLogger(config.LOG_LEVEL);
  const { pool, ...database } = createDatabase(config.DATABASE_URL, logger);
  const dependencies = {
    config,
    logger,
    ...database,
    rateLimiter: createPostgresRateLimiter(config, pool),
    clock: systemClock,
    mailer: createSmtpMailer(config),
    ...createIntegrations({ config, clock: systemClock, endpoints: PRODUCTION_ENDPOINTS }),
  };
  return { dependencies, pool };
}
