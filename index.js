import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './App';
import { adapters } from './src/adapters';
import { parseApiUrl } from './src/utils/apiUrl';

const apiUrl = parseApiUrl(Constants.expoConfig.extra.apiUrl, { isRelease: !__DEV__ });

function ProductionApp() {
  return <App adapters={adapters} apiUrl={apiUrl} />;
}

registerRootComponent(ProductionApp);
