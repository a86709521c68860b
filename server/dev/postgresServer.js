import { createPostgresRateLimiter } from '#src/adapters/rateLimiter.js';
import { startJobRunner } from '#src/jobs/runner.js';
import { runProcess } from '#src/lifecycle.js';
import { createDatabase, createQueuePool } from '#src/repositories/database.js';
import { migrateDatabase } from '#src/schema.js';
import { createDatabaseIfMissing } from './databaseAdmin.js';
import { loadDevOptions, runDevServer } from './devServer.js';
import { getDevDatabaseUrl } from './environment.js';

await runProcess(async () => {
  const options = loadDevOptions();
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, options.logger);

  const { pool, ...database } = createDatabase(databaseUrl, options.logger);
  const queuePool = createQueuePool(databaseUrl, options.logger);
  await runDevServer({
    ...options,
    ...database,
    rateLimiter: createPostgresRateLimiter(options.config, pool),
    startJobs: (dependencies) => startJobRunner(dependencies, queuePool),
  });
  await pool.end();
});
