import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createRateLimiter } from '#src/adapters/rateLimiter.js';
import { runProcess } from '#src/lifecycle.js';
import { loadDevOptions, runDevServer } from './devServer.js';
import { createMemoryDatabase } from './memory/database.js';
import { startMemoryJobRunner } from './memory/jobRunner.js';

await runProcess(async () => {
  const options = loadDevOptions();
  await runDevServer({
    ...options,
    ...createMemoryDatabase(),
    rateLimiter: createRateLimiter(options.config, (limits) => new RateLimiterMemory(limits)),
    startJobs: startMemoryJobRunner,
  });
});
