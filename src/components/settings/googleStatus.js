/** The icon and tone of each status of Google Calendar sync, and whether a connection is stored. */
export const GOOGLE_STATUSES = {
  unavailable: { icon: 'cloud-offline', tone: 'neutral', isConnected: false },
  disconnected: { icon: 'sync', tone: 'accent', isConnected: false },
  syncing: { icon: 'sync', tone: 'accent', isConnected: true },
  synced: { icon: 'cloud-done', tone: 'success', isConnected: true },
  failed: { icon: 'warning', tone: 'warning', isConnected: true },
  reconnect_required: { icon: 'unlink', tone: 'danger', isConnected: true },
  paused: { icon: 'pause', tone: 'neutral', isConnected: true },
};
