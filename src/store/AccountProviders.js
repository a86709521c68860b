import { useEffectiveSettings } from '../api/settings';
import { AppearanceProvider } from './AppearanceProvider';
import { usePreferences } from './PreferencesProvider';
import { useSession } from './SessionProvider';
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
export function AccountProviders({ children }) {
  const { appearance } = usePreferences();
  const { isSignedIn } = useSession();
  const Providers = isSignedIn ? SignedInProviders : AppearanceProvider;

  return <Providers appearance={appearance}>{children}</Providers>;
}
