import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBalance } from '../../api/balance';
import { SPACING } from '../../constants/spacing';
import { usePreferences } from '../../store/PreferencesProvider';
import { useToday } from '../../store/TodayProvider';
import { isZeroAmount } from '../../utils/amounts';
import { countDaysBetween } from '../../utils/dates';
import { Button, Card, ListRow } from '../ui';
import { useReminderPermission } from './useReminderPermission';

const EXPIRY_WINDOW_DAYS = 180;

function hasUpcomingReminder({ reserved_amount: reservedAmount, next_expiry: expiry }, today) {
  if (!isZeroAmount(reservedAmount)) return true;
  return expiry !== null && countDaysBetween(today, expiry.expires_on) <= EXPIRY_WINDOW_DAYS;
}

/**
 * A card that explains reminders before the system asks for permission. It appears once leave is
 * booked ahead or close to expiry, and never again on this phone after either answer.
 */
export function ReminderPrompt() {
  const { t } = useTranslation();
  const today = useToday();
  const { data: balance } = useBalance();
  const { status, requestPermission } = useReminderPermission();
  const { isReminderPromptAnswered, updatePreferences } = usePreferences();

  if (isReminderPromptAnswered || status !== 'undetermined') return null;
  if (!balance || !hasUpcomingReminder(balance, today)) return null;
  return (
    <Card padded={false}>
      <ListRow
        icon="notifications"
        title={t('reminders.prompt.title')}
        subtitle={t('reminders.prompt.message')}
      />
      <View style={styles.actions}>
        <Button
          compact
          variant="secondary"
          label={t('reminders.prompt.decline')}
          onPress={() => updatePreferences({ isReminderPromptAnswered: true })}
          style={styles.action}
        />
        <Button
          compact
          label={t('reminders.allow')}
          onPress={requestPermission}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  action: { flexGrow: 1 },
});
