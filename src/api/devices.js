import { apiClient } from './client';

/**
 * Registers this phone's push token, so that the server sends the user's reminders to it.
 * @param {string} token
 * @param {import('./schema').components['schemas']['Platform']} platform
 */
export function registerDevice(token, platform) {
  return apiClient.post('/devices', { token, platform });
}
