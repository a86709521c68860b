/** What became of a notification. Only `TOKEN_GONE` and `REFUSED` say anything about the token. */
export const PushOutcome = Object.freeze({
  SENT: 'sent',
  /** The provider says that the token will never work again. */
  TOKEN_GONE: 'token_gone',
  /** The provider rejected the token, which a wrong server setting can also cause. */
  REFUSED: 'refused',
  /** An outage, throttling, or a fault in our own credentials or request. */
  RETRY: 'retry',
});

/**
 * @typedef {object} Notification
 * @property {string} token
 * @property {'ios' | 'android'} platform
 * @property {string} title
 * @property {string} body
 * @property {object} data Passed to the app when the notification is tapped.
 * @property {string} [collapseId] A notification replaces an earlier one with the same id.
 * @property {Date} [expiresAt] The provider discards it if the phone is unreachable until then.
 *
 * @typedef {{ outcome: string, reason?: string, retryAfterSeconds?: number }} PushResult
 */

/** Creates the `PushGateway` over `sendersByPlatform`, which holds the configured senders only. */
export function createPushGateway(sendersByPlatform) {
  return {
    platforms: Object.keys(sendersByPlatform),

    /** @type {(notification: Notification) => Promise<PushResult>} */
    async sendNotification({ platform, ...notification }) {
      const sender = sendersByPlatform[platform];
      if (!sender) return { outcome: PushOutcome.RETRY, reason: 'PlatformNotConfigured' };
      return sender.sendNotification(notification);
    },

    close() {
      for (const sender of Object.values(sendersByPlatform)) sender.close?.();
    },
  };
}
