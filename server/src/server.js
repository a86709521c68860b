import { createApp } from '#src/app.js';
import { loadConfig } from '#src/config.js';
import { createProductionDependencies } from '#src/dependencies.js';
import { drainHttpServer, startHttpServer } from '#src/httpServer.js';
import { runProcess, waitForShutdownSignal } from '#src/lifecycle.js';
import { assertDatabaseMigrated } from '#src/schema.js';

await runProcess(async () => {
  const config = loadConfig();
  await assertDatabaseMigrated(config.DATABASE_URL);
  const { dependencies, pool } = createProductionDependencies(config);
  const server = await startHttpServer(createApp(dependencies), config);
  const shutdownSignal = waitForShutdownSignal();
  dependencies.logger.info({ port: server.address().port }, 'API listening');

  dependencies.logger.info({ signal: await shutdownSignal }, 'API draining');
  await drainHttpServer(server);
  await pool.end();
});
