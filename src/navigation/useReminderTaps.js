import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '../store/AdaptersProvider';

function openReminder(navigation, { kind, date }) {
  if (kind === 'leave') navigation.popTo('Tabs', { screen: 'Calendar', params: { date } });
  if (kind === 'expiry') navigation.navigate('Breaks', { to: date });
  if (kind === 'grant') navigation.navigate('Balance');
}

/** Opens the screen that a tapped reminder is about, also when the tap launched the app. */
export function useReminderTaps() {
  const navigation = useNavigation();
  const { notifications } = useAdapters();

  useEffect(
    () => notifications.subscribeToTaps((data) => openReminder(navigation, data ?? {})),
    [navigation, notifications],
  );
}
