import { loadConfig } from '#src/config.js';
import { createProductionDependencies } from '#src/dependencies.js';
import { startJobRunner } from '#src/jobs/runner.js';
import { runProcess, waitForShutdownSignal } from '#src/lifecycle.js';
import { assertDatabaseMigrated } from '#src/schema.js';

await runProcess(async () => {
  const config = loadConfig();
  await assertDatabaseMigrated(config.DATABASE_URL);
  const { dependencies, pool } = createProductionDependencies(config);
  const shutdownSignal = waitForShutdownSignal();
  const runner = startJobRunner(dependencies, config.DATABASE_URL);

  dependencies.logger.info({ signal: await shutdownSignal }, 'Worker draining');
  await runner.stop();
  dependencies.pushGateway.close();
  await pool.end();
});
