import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { CalendarScreen } from '../screens/CalendarScreen';
import { ListScreen } from '../screens/ListScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatsScreen } from '../screens/StatsScreen';
import { ThemeSurface } from '../store/AppearanceProvider';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return (
    <ThemeSurface name="navy">
      <TabBar {...props} />
    </ThemeSurface>
  );
}

/** The four main screens. */
export function TabNavigator() {
  const { t } = useTranslation();

  return (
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
  );
}
