import {
  createResetCodeRepository,
  createSessionRepository,
  createSettingsRepository,
  createUserRepository,
} from './accountRepositories.js';
import {
  createGoogleAuthorizationRepository,
  createGoogleConnectionRepository,
  createGoogleEventRepository,
} from './googleRepositories.js';
import { createJobRepository } from './jobRepository.js';
import { createPurchaseRepository } from './purchaseRepository.js';
import {
  createEntryRepository,
  createGrantRepository,
  createHistoryRepository,
  createNoteRepository,
  createRuleRepository,
} from './recordRepositories.js';
import { createDeviceRepository, createReminderRepository } from './reminderRepositories.js';

function createRepositories(tables) {
  return {
    devices: createDeviceRepository(tables),
    entries: createEntryRepository(tables),
    googleAuthorizations: createGoogleAuthorizationRepository(tables),
    googleConnections: createGoogleConnectionRepository(tables),
    googleEvents: createGoogleEventRepository(tables),
    grants: createGrantRepository(tables),
    health: { checkConnection: async () => {} },
    history: createHistoryRepository(tables),
    jobs: createJobRepository(tables),
    notes: createNoteRepository(tables),
    purchases: createPurchaseRepository(tables),
    reminders: createReminderRepository(tables),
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
 * Creates `{ repositories, runInTransaction, runIfUnlocked }` over plain arrays. Transactions run
 * one at a time, each on a snapshot that replaces the committed state only if `work` succeeds.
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
      return (...args) =>
        runInTransaction((transactionRepositories) =>
          transactionRepositories[name][methodName](...args),
        );
    }),
  );

  const heldLockNames = new Set();
  async function runIfUnlocked(lockName, work) {
    if (heldLockNames.has(lockName)) return undefined;
    heldLockNames.add(lockName);
    try {
      return await work(repositories);
    } finally {
      heldLockNames.delete(lockName);
    }
  }

  return { repositories, runInTransaction, runIfUnlocked };
}
