import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/spacing';
import { useFormatters } from '../../utils/useFormatters';
import { AppText, Badge, Button, Card, Icon, IconButton, SplitRow } from '../ui';
import { DayStrip } from './DayStrip';
import { useBreakFormatters } from './useBreakFormatters';

/** One break: its length, its cost in leave and its `days`, with Book and Dismiss until booked. */
export function BreakCard({ longBreak, days, isBooked, booking, onDismiss }) {
  const { t } = useTranslation();
  const { formatHolidayName } = useFormatters();
  const { formatBreakRange, formatLastUsableDate } = useBreakFormatters();
  const range = formatBreakRange(longBreak);
  const cost = t('breaks.break.leaveDays', { count: longBreak.leave_dates.length });
  const holidayNames = days
    .filter((day) => day.holiday)
    .map((day) => formatHolidayName(day.holiday));

  const actions = isBooked ? (
    <Badge tone="success" icon="checkmark" label={t('breaks.break.booked')} />
  ) : (
    <>
      <IconButton
        variant="plain"
        icon="close"
        label={t('breaks.break.dismissLabel', { range })}
        disabled={booking.pendingBreaks.length > 0}
        onPress={onDismiss}
      />
      <Button
        compact
        variant="secondary"
        label={t('breaks.break.book')}
        aria-label={t('breaks.break.bookLabel', { range })}
        pending={booking.pendingBreaks.includes(longBreak)}
        disabled={!booking.canBook}
        onPress={() => booking.bookBreaks([longBreak])}
      />
    </>
  );

  return (
    <Card>
      <SplitRow minContentWidth={110} trailing={<View style={styles.actions}>{actions}</View>}>
        <AppText role="heading" variant="heading">
          {t('breaks.break.title', { dayCount: longBreak.day_count })}
        </AppText>
        <View style={styles.summary}>
          <AppText variant="caption" color="textSecondary">
            {range}
          </AppText>
          <AppText variant="captionStrong" color="leave">
            {cost}
          </AppText>
        </View>
      </SplitRow>
      <DayStrip days={days} />
      {holidayNames.length > 0 && (
        <BreakNote icon="flag" iconColor="sunday" color="textSecondary">
          {holidayNames.join(t('breaks.break.listSeparator'))}
        </BreakNote>
      )}
      {longBreak.expires_on && (
        <BreakNote icon="hourglass" color="warning">
          {t('breaks.break.expiring', { date: formatLastUsableDate(longBreak.expires_on) })}
        </BreakNote>
      )}
    </Card>
  );
}

function BreakNote({ icon, color, iconColor = color, children }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={12} color={iconColor} style={styles.noteIcon} />
      <AppText variant="caption" color={color}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  // The badge is as tall as the buttons that it replaces, so booking moves no other card.
  actions: { flexDirection: 'row', alignItems: 'center', minHeight: SIZES.touchTarget },
  note: { flexDirection: 'row', gap: SPACING.sm },
  noteIcon: { marginTop: SPACING.xxs },
});
