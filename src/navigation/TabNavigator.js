import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { DeviceRegistration } from '../components/reminders/DeviceRegistration';
import { CalendarSyncWatcher } from '../components/settings/CalendarSyncWatcher';
import { CalendarScreen } from '../screens/CalendarScreen';
import { ListScreen } from '../screens/ListScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatsScreen } from '../screens/StatsScreen';
import { ThemeSurface } from '../store/AppearanceProvider';
import { OfflinePrefetcher } from './OfflinePrefetcher';
import { TabBar } from './TabBar';
import { useReminderTaps } from './useReminderTaps';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return (
    <ThemeSurface name="navy">
      <TabBar {...props} />
    </ThemeSurface>
  );
}

/** The four main screens. They stay mounted under every other, so app-wide listeners live here. */
export function TabNavigator() {
  const { t } = useTranslation();
  useReminderTaps();

  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen
          name="Calendar"
          component={CalendarScreen}
          options={{ title: t('common.tabs.calendar') }}
        />
        <Tab.Screen name="List" component={ListScreen} options={{ title: t('common.tabs.list') }} />
        <Tab.Screen
          name="Stats"
          component={StatsScreen}
          options={{ title: t('common.tabs.stats') }}
        />
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={{ title: t('common.tabs.settings') }}
        />
      </Tab.Navigator>
      <DeviceRegistration />
      <CalendarSyncWatcher />
      <OfflinePrefetcher />
    </>
  );
}
