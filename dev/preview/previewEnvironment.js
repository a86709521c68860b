import { clock } from '../../src/adapters/clock';
import { createId } from '../../src/adapters/createId';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createFakeBilling } from '../fakes/billing';
import { createFakeClock } from '../fakes/clock';
import { createFakeGoogleAuthorization } from '../fakes/googleAuthorization';
import { createFakeNotifications } from '../fakes/notifications';
import { PreviewDatePicker } from './PreviewDatePicker';
import { previewSharing } from './previewSharing';
import { previewTokenStorage } from './previewTokenStorage';

/**
 * Returns the adapters for the browser preview, and the host that served the page.
 * The query string configures the fakes, as in `/?permission=denied&purchase=pending`.
 */
export function createPreviewEnvironment() {
  const options = Object.fromEntries(new URLSearchParams(window.location.search));
  // Opens any screen from the browser's console: navigationRef.navigate('Premium').
  window.navigationRef = navigationRef;

  return {
    apiHost: window.location.hostname,
    apiPort: options.apiPort,
    adapters: {
      clock: options.now ? createFakeClock(options.now) : clock,
      createId,
      DatePicker: PreviewDatePicker,
      sharing: previewSharing,
      tokenStorage: previewTokenStorage,
      billing: createFakeBilling({
        createId,
        isAvailable: options.store !== 'unavailable',
        purchaseOutcome: options.purchase,
        ownedReceipt: options.receipt,
      }),
      googleAuthorization: createFakeGoogleAuthorization({ outcome: options.google }),
      notifications: createFakeNotifications({
        permissionStatus: options.permission,
        requestOutcome: options.permissionRequest,
        launchData: options.notification && JSON.parse(options.notification),
      }),
    },
  };
}
