import { Router } from 'express';
import { addAccountRoutes } from './account.js';
import { addAuthRoutes } from './auth.js';
import { addBillingRoutes } from './billing.js';
import { addBreakRoutes } from './breaks.js';
import { addCapabilityRoutes } from './capabilities.js';
import { addDeviceRoutes } from './devices.js';
import { addEntryRoutes } from './entries.js';
import { addGoogleCalendarRoutes } from './googleCalendar.js';
import { addGrantRoutes } from './grants.js';
import { addHealthRoutes } from './health.js';
import { addHolidayRoutes } from './holidays.js';
import { addLedgerRoutes } from './ledger.js';
import { addNoteRoutes } from './notes.js';
import { addRuleRoutes } from './rules.js';
import { addSettingsRoutes } from './settings.js';

/** Creates the router of every operation. Its requests have already passed validation. */
export function createApiRouter(dependencies) {
  const router = Router();
  addAccountRoutes(router, dependencies);
  addAuthRoutes(router, dependencies);
  addBillingRoutes(router, dependencies);
  addBreakRoutes(router, dependencies);
  addCapabilityRoutes(router, dependencies);
  addDeviceRoutes(router, dependencies);
  addEntryRoutes(router, dependencies);
  addGoogleCalendarRoutes(router, dependencies);
  addGrantRoutes(router, dependencies);
  addHealthRoutes(router, dependencies);
  addHolidayRoutes(router);
  addLedgerRoutes(router, dependencies);
  addNoteRoutes(router, dependencies);
  addRuleRoutes(router, dependencies);
  addSettingsRoutes(router, dependencies);
  return router;
}
