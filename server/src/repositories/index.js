import { createDeviceRepository } from './devices.js';
import { createEntryRepository } from './entries.js';
import { createGoogleAuthorizationRepository } from './googleAuthorizations.js';
import { createGoogleConnectionRepository } from './googleConnections.js';
import { createGoogleEventRepository } from './googleEvents.js';
import { createGrantRepository } from './grants.js';
import { createHealthRepository } from './health.js';
import { createHistoryRepository } from './history.js';
import { createJobRepository } from './jobs.js';
import { createNoteRepository } from './notes.js';
import { createPurchaseRepository } from './purchases.js';
import { createReminderRepository } from './reminders.js';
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
    devices: createDeviceRepository(query),
    entries: createEntryRepository(query),
    googleAuthorizations: createGoogleAuthorizationRepository(query),
    googleConnections: createGoogleConnectionRepository(query),
    googleEvents: createGoogleEventRepository(query),
    grants: createGrantRepository(query),
    health: createHealthRepository(query),
    history: createHistoryRepository(query),
    jobs: createJobRepository(query),
    notes: createNoteRepository(query),
    purchases: createPurchaseRepository(query),
    reminders: createReminderRepository(query),
    resetCodes: createResetCodeRepository(query),
    rules: createRuleRepository(query),
    sessions: createSessionRepository(query),
    settings: createSettingsRepository(query),
    users: createUserRepository(query),
  };
}
