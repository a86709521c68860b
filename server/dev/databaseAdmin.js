import { escapeIdentifier } from 'pg';
import { StartupError } from '#src/errors.js';
import { runWithClient } from '#src/schema.js';

const MAINTENANCE_DATABASE = 'postgres';
const INVALID_CATALOG_NAME = '3D000';
const SETUP_INSTRUCTIONS = `Check that it is running, and set DATABASE_URL to a role that may create databases.
To create such a role, run this in the repository root:

  sudo -u postgres psql -c "CREATE ROLE nokori LOGIN CREATEDB PASSWORD 'nokori'"
  echo 'DATABASE_URL=postgres://nokori:nokori@localhost:5432/nokori_dev' >> server/.env`;

function describeFailure({ code, message }, databaseUrl) {
  // pg reports a missing password as a fault in its SASL exchange.
  if (!message.includes('client password must be')) return message || code;
  const { host, username } = new URL(databaseUrl);
  return `the server at ${host} asks for a password for the user "${username}", and none is set`;
}

function createSetupError(error, databaseUrl) {
  return new StartupError(
    `Cannot use PostgreSQL: ${describeFailure(error.cause ?? error, databaseUrl)}.\n${SETUP_INSTRUCTIONS}`,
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
    throw createSetupError(error, databaseUrl);
  }
}

/** Creates the database of `databaseUrl` unless it exists. */
export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runWithClient(databaseUrl, () => {});
  } catch (error) {
    if (error.cause?.code !== INVALID_CATALOG_NAME) throw createSetupError(error, databaseUrl);
    const name = escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
    await runAdminStatement(
      databaseUrl,
      `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}
