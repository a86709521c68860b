import * as Notifications from 'expo-notifications';

import { notifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addPushTokenListener: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test.each([
  [{ granted: true, canAskAgain: true, status: 'granted' }, 'granted'],
  [{ granted: false, canAskAgain: false, status: 'denied' }, 'denied'],
  [{ granted: false, canAskAgain: true, status: 'undetermined' }, 'undetermined'],
  // Android 13 and later report `denied` before the first prompt.
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
])('the permission %j has the status %s', async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await notifications.getPermissionStatus()).toBe(expected);
});

test('the tap that launched the app is delivered to the first subscriber only', () => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = Notifications;
  const content = { data: { date: '2027-05-20' } };
  getLastNotificationResponse.mockReturnValue({ notification: { request: { content } } });
  clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReset());
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ date: '2027-05-20' }]]);
});

test('a token that is emitted again is delivered once', () => {
  const listener = jest.fn();
  notifications.subscribeToDeviceToken(listener);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

  ['first', 'first', 'second'].forEach((data) => emitToken({ data, type: 'ios' }));

  expect(listener.mock.calls.map(([{ token }]) => token)).toEqual(['first', 'second']);
});
