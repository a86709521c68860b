import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useRefresh } from '../api/refresh';
import { BestBreakCard } from '../components/breaks/BestBreakCard';
import { BalanceSection } from '../components/calendar/BalanceSection';
import { CalendarLegend } from '../components/calendar/CalendarLegend';
import { CalendarPager } from '../components/calendar/CalendarPager';
import { CalendarToolbar } from '../components/calendar/CalendarToolbar';
import { GridProvider } from '../components/calendar/GridProvider';
import { PageAgenda } from '../components/calendar/PageAgenda';
import { MONTH_VIEW } from '../components/calendar/pages';
import { TODAY_BUTTON_CLEARANCE, TodayButton } from '../components/calendar/TodayButton';
import { useCalendarPosition } from '../components/calendar/useCalendarPosition';
import { useColumns } from '../components/calendar/useColumns';
import { useDayActions } from '../components/calendar/useDayActions';
import { ReminderPrompt } from '../components/reminders/ReminderPrompt';
import { AppText, Screen } from '../components/ui';

/** The home screen: the balance above one month, two months or a year. */
export function CalendarScreen({ route }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const refresh = useRefresh();
  const { columns, selectColumns } = useColumns();
  const position = useCalendarPosition(route.params, columns);
  const { openDay, bookFullDay, confirmationDialog } = useDayActions();

  const page = { startMonth: position.startMonth, columns };
  const isCompact = columns !== MONTH_VIEW;
  // The captions in day cells cannot grow, so enlarged text gets the list in every view.
  const hasAgenda = isCompact || fontScale > 1;

  function reviewShortfall({ id, date }) {
    position.showDate(date);
    openDay({ date }, id);
  }

  return (
    <View style={styles.container}>
      <Screen onRefresh={refresh} contentStyle={!position.isTodayVisible && styles.clearance}>
        <BalanceSection compact={isCompact} onReviewShortfall={reviewShortfall} />
        <CalendarToolbar
          {...page}
          onPageChange={position.showPage}
          onColumnsChange={selectColumns}
        />
        <GridProvider columns={columns} onDayPress={openDay} onDayLongPress={bookFullDay}>
          <CalendarPager {...page} onChange={position.showPage} />
        </GridProvider>
        <CalendarLegend {...page} />
        <ReminderPrompt />
        {!isCompact && <BestBreakCard />}
        {hasAgenda ? (
          <PageAgenda {...page} onDayPress={openDay} />
        ) : (
          <AppText variant="caption" color="textMuted" align="center">
            {t('calendar.hint')}
          </AppText>
        )}
      </Screen>
      {!position.isTodayVisible && <TodayButton onPress={position.showToday} />}
      {confirmationDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  clearance: { paddingBottom: TODAY_BUTTON_CLEARANCE },
});
