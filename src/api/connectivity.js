import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const OFFLINE_PROBE_INTERVAL_MS = 3000;

function handleNetworkChange({ isConnected, isInternetReachable }) {
  const isOnline = isConnected && isInternetReachable;
  // NetInfo reports null while its probe is in flight; the last known state holds until then.
  if (typeof isOnline === 'boolean') onlineManager.setOnline(isOnline);
}

function handleAppStateChange(appState) {
  const isActive = appState === 'active';
  // iOS sends no network events to an app in the background.
  if (isActive) checkConnectivity();
  focusManager.setFocused(isActive);
}

/**
 * Tells react-query whether the API is reachable and whether the app is in the foreground.
 * Returns the function that stops monitoring.
 */
export function monitorConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    useNativeReachability: false,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(handleNetworkChange);
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

/** Probes the API now instead of at the next interval. */
export function checkConnectivity() {
  NetInfo.refresh();
}

/** Ends the offline state after a successful request, without waiting for the next probe. */
export function reportApiReachable() {
  onlineManager.setOnline(true);
}

/** Probes the API at once after a failed request, which alone does not prove an outage. */
export function reportApiUnreachable() {
  if (onlineManager.isOnline()) checkConnectivity();
}

/** Returns whether the API is reachable. Editing is disabled while it is not. */
export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
