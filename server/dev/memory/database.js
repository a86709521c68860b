import {
  createResetCodeRepository,
  createSessionRepository,
  createSettingsRepository,
  createUserRepository,
} from './accountRepositories.js';
import { createJobRepository } from './jobRepository.js';
import {
  createEntryRepository,
  createGrantRepository,
  createHistoryRepository,
  createNoteRepository,
  createRuleRepository,
} from './recordRepositories.js';

function createRepositories(tables) {
  return {
    entries: createEntryRepository(tables),
    grants: createGrantRepository(tables),
    health: { checkConnection: async () => {} },
    history: createHistoryRepository(tables),
    jobs: createJobRepository(tables),
    notes: createNoteRepository(tables),
    resetCodes: createResetCodeRepository(tables),
    rules: createRuleRepository(tables),
    sessions: createSessionRepository(tables),
    settings: createSettingsRepository(tables),
    users: createUserRepository(tables),
  };
}

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

/**
 * Creates `{ repositories, runInTransaction }` over plain arrays. Transactions run one at a time,
 * each on a snapshot that replaces the committed state only if `work` succeeds.
 */
export function createMemoryDatabase() {
  let committedTables = {};
  let lastTransaction = Promise.resolve();

  function runInTransaction(work) {
    const transaction = lastTransaction.then(async () => {
      const tables = { ...committedTables };
      const result = await work(createRepositories(tables));
      committedTables = tables;
      return result;
    });
    lastTransaction = Promise.allSettled([transaction]);
    return transaction;
  }

  // As in PostgreSQL, a call outside a transaction is a transaction of its own.
  const repositories = mapValues(createRepositories({}), (repository, name) =>
    mapValues(repository, (_method, methodName) => {
      return (...args) => runInTransaction((scoped) => scoped[name][methodName](...args));
    }),
  );
  return { repositories, runInTransaction };
}
