import { act, render, userEvent } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FakeDatePicker } from '../../../../test/datePicker';
import { AdaptersProvider } from '../../../store/AdaptersProvider';
import { AppearanceProvider } from '../../../store/AppearanceProvider';

const ADAPTERS = { DatePicker: FakeDatePicker };

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <AdaptersProvider adapters={ADAPTERS}>
        <AppearanceProvider appearance="light">{children}</AppearanceProvider>
      </AdaptersProvider>
    </GestureHandlerRootView>
  );
}

/** Renders `element` with the providers that shared components need, and without a server. */
export async function renderComponent(element) {
  render(element, { wrapper: Providers });
  // Icons set state once their font has loaded.
  await act(async () => {});
  return { user: userEvent.setup() };
}
