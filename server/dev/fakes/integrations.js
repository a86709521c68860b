import { createTokenCipher } from '#src/adapters/googleCalendar/tokenCipher.js';
import { createFakeCalendarSync } from './calendarSync.js';
import { createFakePushGateway } from './pushGateway.js';
import { createFakeReceiptVerifier } from './receiptVerifier.js';

// Fixed, so that a connection in the dev database survives a restart.
const TOKEN_ENCRYPTION_KEY = Buffer.alloc(32, 'nokori-dev');

/** Creates the fake counterpart of each adapter that `createIntegrations` builds. */
export function createFakeIntegrations({ config, clock, onNotification }) {
  return {
    pushGateway: createFakePushGateway(onNotification),
    receiptVerifier: createFakeReceiptVerifier(clock),
    calendarSync: createFakeCalendarSync(config),
    tokenCipher: createTokenCipher(TOKEN_ENCRYPTION_KEY),
  };
}
