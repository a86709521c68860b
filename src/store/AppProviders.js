import { useEffectiveSettings } from '../api/settings';
import { AdaptersProvider } from './AdaptersProvider';
import { AppearanceProvider } from './AppearanceProvider';
import { PreferencesProvider, usePreferences } from './PreferencesProvider';
import { SessionProvider, useSession } from './SessionProvider';
import { TodayProvider } from './TodayProvider';
import { useAccountLocaleSync } from './useAccountLocaleSync';

function SignedInProviders({ appearance, children }) {
  const { color_sat: saturday, color_sun: sunday, color_leave: leave } = useEffectiveSettings();
  useAccountLocaleSync();

  return (
    <AppearanceProvider appearance={appearance} calendarColors={{ saturday, sunday, leave }}>
      <TodayProvider>{children}</TodayProvider>
    </AppearanceProvider>
  );
}

/** Provides what depends on the account: the theme with its colours, and today in its time zone. */
function AccountProviders({ children }) {
  const { appearance } = usePreferences();
  const { isSignedIn } = useSession();
  const Providers = isSignedIn ? SignedInProviders : AppearanceProvider;

  return <Providers appearance={appearance}>{children}</Providers>;
}

/** Provides all of the app's state. Renders its children once the stored state is restored. */
export function AppProviders({ adapters, apiUrl, children }) {
  return (
    <AdaptersProvider adapters={adapters}>
      <PreferencesProvider>
        <SessionProvider apiUrl={apiUrl}>
          <AccountProviders>{children}</AccountProviders>
        </SessionProvider>
      </PreferencesProvider>
    </AdaptersProvider>
  );
}
