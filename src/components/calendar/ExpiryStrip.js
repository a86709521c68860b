import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../store/AppearanceProvider';
import { useToday } from '../../store/TodayProvider';
import { countDaysBetween, getLastUsableDate } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';
import { AppPressable, AppText, Icon } from '../ui';

// Early enough to agree a break with a manager before the first reminder, at 30 days.
const WARNING_DAY_COUNT = 60;
const DAYS_PER_YEAR = 365;

function isWithinYear(date, today) {
  return countDaysBetween(today, date) < DAYS_PER_YEAR;
}

function getExpiryStatus({ expires_on, amount }, today) {
  const lastDate = getLastUsableDate(expires_on);
  const remainingDayCount = countDaysBetween(today, lastDate);
  return {
    amount,
    lastDate,
    remainingDayCount,
    isNear: remainingDayCount <= WARNING_DAY_COUNT,
    // The planner spends only full days, and looks at most a year ahead.
    isPlannable: amount.days >= 1 && isWithinYear(lastDate, today),
  };
}

/**
 * The next expiry and the next grant of a Balance, for the foot of the header card. It becomes a
 * warning when the expiry is near; with `warningOnly` it is hidden until then.
 */
export function ExpiryStrip({ balance: { next_expiry, next_grant }, warningOnly }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDays } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  // A balance cached before the expiry may still be on screen after it.
  const expiry = next_expiry?.expires_on > today ? getExpiryStatus(next_expiry, today) : null;

  const isVisible = warningOnly ? expiry?.isNear : expiry || next_grant;
  if (!isVisible) return null;

  const formatUpcomingDate = (date) =>
    formatDate(date, isWithinYear(date, today) ? 'monthDay' : 'date');
  const expiryText =
    expiry &&
    t('calendar.header.expiry', {
      amount: formatAmount(expiry.amount, 'inline'),
      date: formatUpcomingDate(expiry.lastDate),
    });
  const grantText =
    next_grant &&
    t('calendar.header.nextGrant', {
      amount: formatDays(next_grant.days),
      date: formatUpcomingDate(next_grant.date),
    });

  function openDetails() {
    if (expiry?.isPlannable) navigation.navigate('Breaks', { to: expiry.lastDate });
    else navigation.navigate('Balance');
  }

  return (
    <Strip
      icon={expiry ? 'hourglass' : 'add-circle'}
      iconColor={expiry ? 'warning' : 'accent'}
      text={expiryText ?? t('calendar.header.nextGrantTitle')}
      warningText={expiry?.isNear ? formatWarning(expiry, t) : null}
      grantText={warningOnly ? null : grantText}
      onPress={openDetails}
    />
  );
}

function formatWarning({ remainingDayCount: count }, t) {
  return count === 0 ? t('calendar.header.lastDay') : t('calendar.header.daysLeft', { count });
}

function Strip({ icon, iconColor, text, warningText, grantText, onPress }) {
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const warningColor = warningText ? tones.warning.onFill : undefined;

  return (
    <AppPressable
      label={[text, warningText, grantText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.strip, warningText && styles.warningStrip]}>
        <Icon name={warningText ? 'warning' : icon} size={16} color={warningColor ?? iconColor} />
        <View style={styles.texts}>
          <AppText
            variant={warningText ? 'label' : 'captionStrong'}
            color={warningColor}
            style={warningText && styles.warningTitle}
          >
            {text}
          </AppText>
          {warningText && (
            <AppText variant="captionStrong" color={warningColor}>
              {warningText}
            </AppText>
          )}
          {grantText && (
            <AppText variant="captionStrong" color={warningColor ?? 'accent'}>
              {grantText}
            </AppText>
          )}
        </View>
        {warningText && <Icon name="chevron-forward" size={16} color={warningColor} />}
      </View>
    </AppPressable>
  );
}

const createStyles = ({ colors, radius, spacing, tones }) =>
  StyleSheet.create({
    target: { marginTop: -spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
    strip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm + spacing.xxs,
      backgroundColor: colors.field,
      borderRadius: radius.input,
    },
    warningStrip: { backgroundColor: tones.warning.fill },
    warningTitle: { width: '100%' },
    texts: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      rowGap: spacing.xxs,
    },
  });
