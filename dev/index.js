import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App';
import { createPhoneEnvironment } from './phoneEnvironment';
import { createPreviewEnvironment } from './preview/previewEnvironment';

const DEFAULT_API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 3000;

const {
  adapters,
  apiHost,
  apiPort = DEFAULT_API_PORT,
} = Platform.OS === 'web' ? createPreviewEnvironment() : createPhoneEnvironment();

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${apiHost}:${apiPort}`;

function DevApp() {
  return <App adapters={adapters} apiUrl={apiUrl} />;
}

registerRootComponent(DevApp);
