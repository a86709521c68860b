// Events that the phone's operating system sends to the app.
import { act } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

function captureListeners(emitter) {
  const listeners = new Set();
  emitter.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => act(async () => listeners.forEach((listener) => listener(event)));
}

const emitAppState = captureListeners(AppState);
const emitLink = captureListeners(Linking);

/** Sends the app to the background and brings it back. */
export async function returnToForeground() {
  await emitAppState('background');
  await emitAppState('active');
}

/** Opens `url` in the running app. */
export function openLink(url) {
  return emitLink({ url });
}
