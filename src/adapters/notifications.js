import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const REMINDER_CHANNEL_ID = 'reminders';

// Without a handler, a reminder that arrives while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** `denied` means that only the system settings can grant the permission. */
function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toDeviceToken({ data, type }) {
  return { token: data, platform: type };
}

/** Push notifications. Each `subscribeTo…` method returns the function that unsubscribes. */
export const notifications = {
  /** The platform whose push service delivers to this phone. */
  platform: Platform.OS,

  /** @returns {Promise<'undetermined' | 'granted' | 'denied'>} */
  async getPermissionStatus() {
    return toPermissionStatus(await Notifications.getPermissionsAsync());
  },

  /** Shows the system prompt and resolves to the new status. */
  async requestPermission() {
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  /** Creates or renames the Android channel. Android shows no prompt until a channel exists. */
  async createReminderChannel(name) {
    await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },

  /** Resolves to the APNs or FCM token as `{ token, platform }`. */
  async getDeviceToken() {
    return toDeviceToken(await Notifications.getDevicePushTokenAsync());
  },

  /** Calls `listener` with each new token. */
  subscribeToDeviceToken(listener) {
    let previousToken;
    // Both platforms also emit the unchanged token after every `getDeviceToken`.
    const subscription = Notifications.addPushTokenListener((pushToken) => {
      if (pushToken.data !== previousToken) listener(toDeviceToken(pushToken));
      previousToken = pushToken.data;
    });
    return () => subscription.remove();
  },

  /** Calls `listener` with the data of each tapped notification, including one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  openSystemSettings() {
    return Linking.openSettings();
  },

  clearDelivered() {
    return Notifications.dismissAllNotificationsAsync();
  },

  /** Stops delivery to this phone, also when the server could not be told of a sign-out. */
  deleteDeviceToken() {
    return Notifications.unregisterForNotificationsAsync();
  },
};
