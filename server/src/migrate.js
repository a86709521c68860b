import { DATABASE_VARIABLES, loadConfig } from '#src/config.js';
import { runProcess } from '#src/lifecycle.js';
import { createLogger } from '#src/logger.js';
import { migrateDatabase } from '#src/schema.js';

await runProcess(async () => {
  const { DATABASE_URL } = loadConfig(DATABASE_VARIABLES);
  const logger = createLogger('info');
  const appliedMigrations = await migrateDatabase(DATABASE_URL, logger);
  logger.info({ appliedMigrations }, 'The database is up to date');
});
