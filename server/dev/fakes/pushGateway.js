import { PushOutcome } from '#src/adapters/push/pushGateway.js';

/** Creates a `PushGateway` that records each notification and passes it to `onNotification`. */
export function createFakePushGateway(onNotification) {
  const notifications = [];
  return {
    platforms: ['ios', 'android'],
    notifications,

    async sendNotification(notification) {
      notifications.push(notification);
      onNotification?.(notification);
      return { outcome: PushOutcome.SENT };
    },
  };
}
