import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach } from 'vitest';
import { createAdjustableClock } from '#dev/clock.js';
import { createFakeIntegrations } from '#dev/fakes/integrations.js';
import { startSmtpSink } from '#dev/smtpSink.js';
import { createPostgresRateLimiter } from '#src/adapters/rateLimiter.js';
import { createSmtpMailer } from '#src/adapters/smtpMailer.js';
import { createApp } from '#src/app.js';
import { drainHttpServer, startHttpServer } from '#src/httpServer.js';
import { createTaskList } from '#src/jobs/tasks.js';
import { createLogger } from '#src/logger.js';
import { createDatabase } from '#src/repositories/database.js';
import { createWorkerLogger } from '#src/workerLogger.js';
import { createClient, signUpUser } from './client.js';
import { createTestDatabase } from './database.js';
import { NOW } from './fixtures.js';

const TEST_CONFIG = {
  HOST: '127.0.0.1',
  PORT: 0,
  PUBLIC_URL: 'https://api.example.com',
  MAIL_FROM: 'Nokori <no-reply@example.com>',
  TRUST_PROXY: 0,
  TRIAL_DAYS: 90,
  AUTH_RATE_LIMIT: 100_000,
  API_RATE_LIMIT: 100_000,
};

/**
 * Starts the API on a database of its own, with every response checked against the OpenAPI file.
 * Call it at the top level of a test file. The clock returns to `NOW` before each test.
 * `config` overrides variables, and any other option replaces the dependency of that name.
 */
export async function startTestApi({ config: configOverrides, ...dependencyOverrides } = {}) {
  const database = await createTestDatabase();
  const smtpSink = await startSmtpSink();
  const config = { ...TEST_CONFIG, SMTP_URL: smtpSink.url, ...configOverrides };
  const logLines = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  const { pool, ...storage } = createDatabase(database.url, logger);
  const clock = createAdjustableClock(NOW);
  const dependencies = {
    config,
    logger,
    ...storage,
    rateLimiter: createPostgresRateLimiter(config, pool),
    clock,
    mailer: createSmtpMailer(config),
    ...createFakeIntegrations({ config, clock }),
    ...dependencyOverrides,
  };
  const server = await startHttpServer(
    createApp(dependencies, { validateResponses: true }),
    config,
  );
  const url = `http://${config.HOST}:${server.address().port}`;

  beforeEach(() => {
    dependencies.clock.setNow(NOW);
    smtpSink.messages.length = 0;
    logLines.length = 0;
  });

  afterAll(async () => {
    await drainHttpServer(server);
    await Promise.all([pool.end(), smtpSink.close()]);
  });

  return {
    url,
    database,
    pool,
    dependencies,
    clock: dependencies.clock,
    logLines,
    mailMessages: smtpSink.messages,
    anonymous: createClient(url),
    signUpUser: (options) => signUpUser(url, options),
    /** Runs the queued jobs that are due, with the real worker, until none is left. */
    runJobs: () =>
      runOnce({
        connectionString: database.url,
        taskList: createTaskList(dependencies),
        logger: createWorkerLogger(logger),
        noHandleSignals: true,
        // Only with batching does graphile-worker wait until each job's result is recorded.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      }),
  };
}
