import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { Client } from 'pg';
import { StartupError } from '#src/errors.js';
import { createWorkerLogger } from '#src/workerLogger.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../migrations');
const MIGRATIONS_TABLE = 'pgmigrations';
const CONNECTION_TIMEOUT_MS = 5_000;
const UNDEFINED_TABLE = '42P01';

/** Runs `work` on a connection of its own. A failure to connect is a StartupError. */
export async function runWithClient(connectionString, work) {
  let client;
  try {
    client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    await client.connect();
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL: ${error.message || error.code}. ` +
        'Check that it is running, and set DATABASE_URL to its address.',
      { cause: error },
    );
  }
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Applies the pending SQL migrations and graphile-worker's own, and returns the former's names. */
export async function migrateDatabase(connectionString, logger) {
  const migrations = await runWithClient(connectionString, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    }),
  );
  await runMigrations({ connectionString, logger: createWorkerLogger(logger) });
  return migrations.map((migration) => migration.name);
}

async function listAppliedMigrations(client) {
  try {
    const { rows } = await client.query(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return rows.map((row) => row.name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) return [];
    throw error;
  }
}

/** Throws a StartupError unless the database is reachable and has every migration. */
export async function assertDatabaseMigrated(connectionString) {
  const appliedNames = await runWithClient(connectionString, listAppliedMigrations);
  const pendingFiles = (await readdir(MIGRATIONS_DIRECTORY)).filter(
    (fileName) => fileName.endsWith('.sql') && !appliedNames.includes(path.parse(fileName).name),
  );
  if (pendingFiles.length > 0) {
    throw new StartupError(
      `The database lacks the migrations ${pendingFiles.join(', ')}. Run "npm run migrate".`,
    );
  }
}
