import Constants from 'expo-constants';

import { clock } from '../src/adapters/clock';
import { createId } from '../src/adapters/createId';
import { DatePicker } from '../src/adapters/DatePicker';
import { sharing } from '../src/adapters/sharing';
import { tokenStorage } from '../src/adapters/tokenStorage';
import { createFakeBilling } from './fakes/billing';
import { createFakeGoogleAuthorization } from './fakes/googleAuthorization';
import { createFakeNotifications } from './fakes/notifications';

/** Returns the adapters for Expo Go, and the host that served the bundle. */
export function createPhoneEnvironment() {
  return {
    apiHost: new URL(`http://${Constants.expoConfig.hostUri}`).hostname,
    adapters: {
      clock,
      createId,
      DatePicker,
      sharing,
      tokenStorage,
      billing: createFakeBilling({ createId }),
      googleAuthorization: createFakeGoogleAuthorization(),
      notifications: createFakeNotifications(),
    },
  };
}
