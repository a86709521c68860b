// A worker entry with the production adapters, a fixed clock, and Google's services at MOCK_URL.
import { createAdjustableClock } from '#dev/clock.js';
import { loadConfig } from '#src/config.js';
import { createProductionDependencies } from '#src/dependencies.js';
import { createIntegrations } from '#src/integrations.js';
import { startJobRunner } from '#src/jobs/runner.js';
import { createQueuePool } from '#src/repositories/database.js';
import { buildMockOptions } from '#test/adapters/support/mockOptions.js';
import { NOW } from '#test/support/fixtures.js';

const config = loadConfig();
const clock = createAdjustableClock(NOW);
const { dependencies } = createProductionDependencies(config);
const integrations = createIntegrations({
  config,
  clock,
  ...buildMockOptions(process.env.MOCK_URL),
});
const queuePool = createQueuePool(config.DATABASE_URL, dependencies.logger);

await startJobRunner({ ...dependencies, ...integrations, clock }, queuePool);
