import { once } from 'node:events';
import { parseArgs } from 'node:util';
import cors from 'cors';
import express from 'express';
import { createSmtpMailer } from '#src/adapters/smtpMailer.js';
import { createApp } from '#src/app.js';
import { API_VARIABLES, loadConfig } from '#src/config.js';
import { StartupError } from '#src/errors.js';
import { drainHttpServer, startHttpServer } from '#src/httpServer.js';
import { waitForShutdownSignal } from '#src/lifecycle.js';
import { createLogger } from '#src/logger.js';
import { getLocalUrl, getNetworkUrl } from './addresses.js';
import { createAdjustableClock } from './clock.js';
import { createDevRouter } from './devRoutes.js';
import { readDevEnvironment } from './environment.js';
import { createFakeIntegrations } from './fakes/integrations.js';
import { TEST_EMAILS, TEST_PASSWORD } from './seed/logins.js';
import { seedAccounts } from './seed/seedAccounts.js';
import { startSmtpSink } from './smtpSink.js';

const MAIL_FROM = 'Nokori <no-reply@example.com>';
const CORS_OPTIONS = { exposedHeaders: ['Content-Disposition', 'Retry-After'], maxAge: 600 };

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
}

function printNotification({ platform, token, title, body }) {
  console.log(`\nPush to ${platform} ${token}: ${title}\n${body}\n`);
}

/** Reads the variables and the flags (`--now <instant>`, `--no-seed`) of a dev server. */
export function loadDevOptions() {
  const { values: flags } = parseArgs({
    options: { now: { type: 'string' }, 'no-seed': { type: 'boolean' } },
  });
  if (flags.now !== undefined && Number.isNaN(Date.parse(flags.now))) {
    throw new StartupError(`--now must be an ISO 8601 instant, not "${flags.now}".`);
  }
  const environment = { LOG_LEVEL: 'warn', ...readDevEnvironment() };
  const config = { ...loadConfig(API_VARIABLES, environment), PUBLIC_URL: environment.PUBLIC_URL };
  return {
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock: createAdjustableClock(flags.now),
    shouldSeed: !flags['no-seed'],
  };
}

/**
 * Runs the real API and job handlers on the given storage, with fakes for outside services.
 * Resolves after a shutdown signal, or once the parent process that forked it has disconnected.
 */
export async function runDevServer({ shouldSeed, startJobs, ...baseDependencies }) {
  const smtpSink = await startSmtpSink(printMail);
  const dependencies = {
    ...baseDependencies,
    mailer: createSmtpMailer({ SMTP_URL: smtpSink.url, MAIL_FROM }),
    ...createFakeIntegrations({ ...baseDependencies, onNotification: printNotification }),
  };
  if (shouldSeed) await seedAccounts(dependencies);

  const app = express()
    .use(cors(CORS_OPTIONS))
    .use('/dev', createDevRouter(dependencies, smtpSink))
    .use(createApp(dependencies));
  const server = await startHttpServer(app, dependencies.config);
  const url = getLocalUrl(server.address());
  // With PORT=0 the address is known only now.
  dependencies.config.PUBLIC_URL ||= getNetworkUrl(server.address());
  const jobRunner = await startJobs(dependencies);

  const shutdownRequest = Promise.race([waitForShutdownSignal(), once(process, 'disconnect')]);
  console.log(`Nokori API: ${url}`);
  if (shouldSeed) {
    console.log(
      `Test logins: ${Object.values(TEST_EMAILS).join(', ')} (password: ${TEST_PASSWORD})`,
    );
  }
  process.send?.({ url });

  await shutdownRequest;
  await drainHttpServer(server);
  await jobRunner.stop();
  await smtpSink.close();
  if (process.connected) process.disconnect();
}
