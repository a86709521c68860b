import { FAKE_PLATFORM } from './platform';

/**
 * Creates a notifications adapter that needs no push service. `emitTap`, `emitDeviceToken` and
 * `setPermissionStatus` simulate the operating system.
 * @param {object} [options]
 * @param {'undetermined' | 'granted' | 'denied'} [options.permissionStatus]
 * @param {'granted' | 'denied'} [options.requestOutcome] The answer to the system prompt.
 * @param {object} [options.launchData] The data of the notification that launched the app.
 */
export function createFakeNotifications({
  permissionStatus = 'undetermined',
  requestOutcome = 'granted',
  launchData,
} = {}) {
  const tapListeners = new Set();
  const tokenListeners = new Set();
  let status = permissionStatus;
  let pendingTapData = launchData;

  return {
    platform: FAKE_PLATFORM,

    async getPermissionStatus() {
      return status;
    },

    async requestPermission() {
      if (status === 'undetermined') status = requestOutcome;
      return status;
    },

    async getDeviceToken() {
      return { token: `dev-device-token-${FAKE_PLATFORM}`, platform: FAKE_PLATFORM };
    },

    subscribeToDeviceToken(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (pendingTapData) listener(pendingTapData);
      pendingTapData = undefined;
      return () => tapListeners.delete(listener);
    },

    async createReminderChannel() {},
    async openSystemSettings() {},
    async clearDelivered() {},
    async deleteDeviceToken() {},

    emitTap(data) {
      tapListeners.forEach((listener) => listener(data));
    },

    emitDeviceToken(token) {
      tokenListeners.forEach((listener) => listener({ token, platform: FAKE_PLATFORM }));
    },

    setPermissionStatus(nextStatus) {
      status = nextStatus;
    },
  };
}
