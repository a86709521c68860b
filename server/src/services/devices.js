import { randomUUID } from 'node:crypto';
import { ApiError } from '#src/errors.js';
import { assertWithinLimit } from './records.js';
import { runUserWrite } from './userWrite.js';

/** Makes `token` the push token of the session, in place of the one that the session had. */
export async function registerDevice(dependencies, { userId, sessionId }, { token, platform }) {
  if (!dependencies.pushGateway.platforms.includes(platform)) {
    throw new ApiError('feature_unavailable');
  }

  await runUserWrite(dependencies, userId, async ({ repositories, now }) => {
    const devices = await repositories.devices.listDevices(userId);
    const otherDevices = devices.filter((device) => device.token !== token);
    const replacedDevice = otherDevices.find((device) => device.session_id === sessionId);
    if (replacedDevice) {
      // It is the same phone, which has had the old token's reminders.
      const tokens = { fromToken: replacedDevice.token, toToken: token };
      await repositories.reminders.copyDeliveries(userId, tokens);
      await repositories.devices.deleteDevice(replacedDevice.token);
    } else {
      assertWithinLimit('devices', otherDevices.length + 1);
    }

    await repositories.devices.upsertDevice(userId, {
      id: randomUUID(),
      session_id: sessionId,
      token,
      platform,
      last_seen: now.toISOString(),
    });
    const isNewToken = otherDevices.length === devices.length;
    if (isNewToken) await repositories.reminders.setNextCheck(userId, now.toISOString());
  });
}
