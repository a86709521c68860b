import { DatabaseError, Pool, TypeOverrides, types } from 'pg';
import { ApiError } from '#src/errors.js';
import { createRepositories } from './index.js';

// Together they stay within the app's 15 s request timeout.
const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 9_000;
// PostgreSQL gives up first: a statement that only the client abandons keeps its connection slot.
const STATEMENT_TIMEOUT_MS = 8_000;
// Releases a user's lock when the host of the process that holds it has become unreachable.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// SQLSTATE prefixes that describe the state of the server, and not a fault in the statement:
// connection, read-only standby, authorization, missing database, resources, not ready, shutdown.
const OUTAGE_SQL_STATE = /^(08|25006|28|3D|53|55|57)/;

const statementNames = new Map();

/** Dates stay `YYYY-MM-DD` strings, and instants become ISO 8601 strings in UTC. */
function createTypeParsers() {
  const parseInstant = types.getTypeParser(types.builtins.TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, (text) => text);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => parseInstant(text).toISOString());
  return parsers;
}

function throwDatabaseError(error) {
  const isOutage = !(error instanceof DatabaseError) || OUTAGE_SQL_STATE.test(error.code);
  throw isOutage ? new ApiError('service_unavailable', { cause: error }) : error;
}

/** Returns `query(text, values)`, which prepares each text once per connection and gives rows. */
function createQuery(client) {
  return async (text, values) => {
    if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
    const statement = { name: statementNames.get(text), text, values };
    const { rows } = await client.query(statement).catch(throwDatabaseError);
    return rows;
  };
}

async function runInTransaction(pool, work) {
  const client = await pool.connect().catch(throwDatabaseError);
  let rollbackError;
  try {
    await client.query('BEGIN').catch(throwDatabaseError);
    const result = await work(createRepositories(createQuery(client)));
    await client.query('COMMIT').catch(throwDatabaseError);
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    // Given an error, the pool closes the connection instead of reusing it.
    client.release(rollbackError);
  }
}

async function runIfUnlocked(pool, lockName, work) {
  const client = await pool.connect().catch(throwDatabaseError);
  const query = createQuery(client);
  let unlockError;
  try {
    const [{ is_acquired }] = await query(
      'SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS is_acquired',
      [lockName],
    );
    return is_acquired ? await work(createRepositories(query)) : undefined;
  } finally {
    await query('SELECT pg_advisory_unlock_all()').catch((cause) => (unlockError = cause));
    client.release(unlockError);
  }
}

function createPool(logger, options) {
  const pool = new Pool(options);
  // An error event without a listener ends the process. The pool listens to idle clients only, so
  // each client has its own listener, and the pool's repeat of the event needs no second log line.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'PostgreSQL connection lost'));
  });
  pool.on('error', () => {});
  return pool;
}

/**
 * Opens the pool of graphile-worker, whose `stop()` resolves before it has recorded the last job's
 * result. Ending the pool would drop that query, so it lets the process exit once idle instead.
 */
export function createQueuePool(connectionString, logger) {
  return createPool(logger, { connectionString, allowExitOnIdle: true });
}

/**
 * Opens a connection pool. `repositories` run each call on its own, and `runInTransaction(work)`
 * hands `work` a set that shares one transaction. `runIfUnlocked(lockName, work)` hands it a set
 * whose connection holds an advisory lock outside any transaction, or skips `work` and gives
 * `undefined` when that lock is taken.
 */
export function createDatabase(connectionString, logger) {
  const pool = createPool(logger, {
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });

  return {
    pool,
    repositories: createRepositories(createQuery(pool)),
    runInTransaction: (work) => runInTransaction(pool, work),
    runIfUnlocked: (lockName, work) => runIfUnlocked(pool, lockName, work),
  };
}
