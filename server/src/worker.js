import { loadConfig } from '#src/config.js';
import { createProductionDependencies } from '#src/dependencies.js';
import { startJobRunner } from '#src/jobs/runner.js';
import { runProcess, waitForShutdownSignal } from '#src/lifecycle.js';
import { createQueuePool } from '#src/repositories/database.js';
import { assertDatabaseMigrated } from '#src/schema.js';

await runProcess(async () => {
  const config = loadConfig();
  await assertDatabaseMigrated(config.DATABASE_URL);
  const { dependencies, pool } = createProductionDependencies(config);
  const shutdownSignal = waitForShutdownSignal();
  const queuePool = createQueuePool(config.DATABASE_URL, dependencies.logger);
  const runner = await startJobRunner(dependencies, queuePool);

  shutdownSignal.then((signal) => {
    dependencies.logger.info({ signal }, 'Worker draining');
    return runner.stop();
  });
  await runner.promise;
  dependencies.pushGateway.close();
  await pool.end();
});
