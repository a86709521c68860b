import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useRules } from '../api/rules';
import { DoubleTapGuard, SHEET_SCREEN_OPTIONS } from '../components/ui';
import { BalanceScreen } from '../screens/BalanceScreen';
import { BreaksScreen } from '../screens/BreaksScreen';
import { CalendarColorsScreen } from '../screens/CalendarColorsScreen';
import { DayEditorScreen } from '../screens/DayEditorScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { GoogleCalendarScreen } from '../screens/GoogleCalendarScreen';
import { GrantEditorScreen } from '../screens/GrantEditorScreen';
import { LaunchScreen } from '../screens/LaunchScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PremiumScreen } from '../screens/PremiumScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { RuleSetEditorScreen } from '../screens/RuleSetEditorScreen';
import { RulesScreen } from '../screens/RulesScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TimeZoneScreen } from '../screens/TimeZoneScreen';
import { useTheme } from '../store/AppearanceProvider';
import { useSession } from '../store/SessionProvider';
import { navigationRef } from './navigationRef';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

const signedOutScreens = <Stack.Screen name="SignIn" component={SignInScreen} />;

const onboardingScreens = <Stack.Screen name="Onboarding" component={OnboardingScreen} />;

const mainScreens = (
  <>
    {/* It opens at launch and not after a tap, so it has no DoubleTapGuard. */}
    <Stack.Screen name="Tabs" component={TabNavigator} layout={({ children }) => children} />
    <Stack.Screen name="Balance" component={BalanceScreen} />
    <Stack.Screen name="Breaks" component={BreaksScreen} />
    <Stack.Screen name="Rules" component={RulesScreen} />
    <Stack.Screen name="RuleSetEditor" component={RuleSetEditorScreen} />
    <Stack.Screen name="Premium" component={PremiumScreen} />
    <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
    <Stack.Group screenOptions={SHEET_SCREEN_OPTIONS}>
      <Stack.Screen name="DayEditor" component={DayEditorScreen} />
      <Stack.Screen name="GrantEditor" component={GrantEditorScreen} />
      <Stack.Screen name="CalendarColors" component={CalendarColorsScreen} />
      <Stack.Screen name="GoogleCalendar" component={GoogleCalendarScreen} />
    </Stack.Group>
  </>
);

/** Chooses the screens for the session, and opens `resetLink` above whichever they are. */
export function RootNavigator(resetLinkProps) {
  const { isSignedIn } = useSession();

  if (isSignedIn) return <SignedInNavigator {...resetLinkProps} />;
  return <StackNavigator screens={signedOutScreens} {...resetLinkProps} />;
}

function SignedInNavigator(resetLinkProps) {
  const rulesQuery = useRules();

  if (!rulesQuery.data) return <LaunchScreen rulesQuery={rulesQuery} />;
  const screens = rulesQuery.data.rule_sets.length > 0 ? mainScreens : onboardingScreens;
  return <StackNavigator screens={screens} {...resetLinkProps} />;
}

function StackNavigator({ screens, resetLink, onResetLinkClosed }) {
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && resetLink) navigationRef.navigate('ResetPassword', resetLink);
  }, [isReady, resetLink]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenLayout={({ children }) => <DoubleTapGuard>{children}</DoubleTapGuard>}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          // A detached screen has no size, so its FlashList would mount every row.
          detachPreviousScreen: false,
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        {screens}
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen
          name="ResetPassword"
          component={ResetPasswordScreen}
          listeners={{ beforeRemove: onResetLinkClosed }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme() {
  const { colors, isDark } = useTheme();

  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { accent: primary, background, border, card, text } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, border, card, text },
    };
  }, [colors, isDark]);
}

const styles = StyleSheet.create({ card: { flex: 1 } });
