import { randomUUID } from 'node:crypto';

import { createFakeBilling } from '../dev/fakes/billing';
import { createFakeGoogleAuthorization } from '../dev/fakes/googleAuthorization';
import { createFakeNotifications } from '../dev/fakes/notifications';
import { FakeDatePicker } from './datePicker';
import { clock } from './server';

function createId() {
  return randomUUID();
}

function createFakeTokenStorage(initialCredentials) {
  let credentials = initialCredentials;

  return {
    loadCredentials: async () => credentials,
    async saveCredentials(nextCredentials) {
      credentials = nextCredentials;
    },
    async deleteCredentials() {
      credentials = null;
    },
  };
}

function createFakeSharing() {
  const sharedFiles = [];

  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
    async deleteSharedFiles() {
      sharedFiles.length = 0;
    },
  };
}

/**
 * Creates a phone: its language, fake adapters and storage, which all outlive a run of the app.
 * With `account`, it is signed in. `billing`, `googleAuthorization` and `notifications` are the
 * options of those fakes.
 */
export function createPhone({
  account,
  language = 'en',
  billing,
  googleAuthorization,
  notifications,
} = {}) {
  const credentials = account ? { token: account.token, userId: account.user.id } : null;

  return {
    language,
    storageEntries: [],
    adapters: {
      clock,
      createId,
      DatePicker: FakeDatePicker,
      sharing: createFakeSharing(),
      tokenStorage: createFakeTokenStorage(credentials),
      billing: createFakeBilling({ createId, ...billing }),
      googleAuthorization: createFakeGoogleAuthorization(googleAuthorization),
      notifications: createFakeNotifications(notifications),
    },
  };
}
