import { createEntryRepository } from './entries.js';
import { createGrantRepository } from './grants.js';
import { createHealthRepository } from './health.js';
import { createHistoryRepository } from './history.js';
import { createJobRepository } from './jobs.js';
import { createNoteRepository } from './notes.js';
import { createResetCodeRepository } from './resetCodes.js';
import { createRuleRepository } from './rules.js';
import { createSessionRepository } from './sessions.js';
import { createSettingsRepository } from './settings.js';
import { createUserRepository } from './users.js';

/**
 * Creates every repository on one `query(text, values)` function. Records use the column names,
 * with dates and instants as ISO strings. A lookup that finds nothing gives `undefined`.
 */
export function createRepositories(query) {
  return {
    entries: createEntryRepository(query),
    grants: createGrantRepository(query),
    health: createHealthRepository(query),
    history: createHistoryRepository(query),
    jobs: createJobRepository(query),
    notes: createNoteRepository(query),
    resetCodes: createResetCodeRepository(query),
    rules: createRuleRepository(query),
    sessions: createSessionRepository(query),
    settings: createSettingsRepository(query),
    users: createUserRepository(query),
  };
}
