import { escapeIdentifier } from 'pg';
import { StartupError } from '#src/errors.js';
import { runWithClient } from '#src/schema.js';

const MAINTENANCE_DATABASE = 'postgres';
const INVALID_CATALOG_NAME = '3D000';

function createSetupError(error) {
  const cause = error.cause ?? error;
  return new StartupError(
    [
      `Cannot use PostgreSQL: ${cause.message || cause.code}.`,
      'Start PostgreSQL, and set DATABASE_URL (in the environment or server/.env) to a role that may',
      'create databases. server/.env.example shows the URL and how to create the role.',
    ].join('\n'),
  );
}

/** Returns `databaseUrl` with another database name. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs a statement such as CREATE DATABASE on the server of `databaseUrl`, and returns its rows. */
export async function runAdminStatement(databaseUrl, statement) {
  try {
    const adminUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE);
    const { rows } = await runWithClient(adminUrl, (client) => client.query(statement));
    return rows;
  } catch (error) {
    throw createSetupError(error);
  }
}

/** Creates the database of `databaseUrl` unless it exists. */
export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runWithClient(databaseUrl, () => {});
  } catch (error) {
    if (error.cause?.code !== INVALID_CATALOG_NAME) throw createSetupError(error);
    const name = escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
    await runAdminStatement(
      databaseUrl,
      `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}
