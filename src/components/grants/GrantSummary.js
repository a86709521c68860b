import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../store/AppearanceProvider';
import { useToday } from '../../store/TodayProvider';
import { getLastUsableDate } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';
import { FigureRow } from '../balance/FigureRow';
import { Banner, ProgressBar } from '../ui';

/** What a stored grant gave, what is left of it and until when, or why it does not count. */
export function GrantSummary({ grant }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDays } = useFormatters();
  const styles = useStyles(createStyles);
  const today = useToday();

  if (!grant.expires_on) {
    return (
      <Banner
        variant="warning"
        message={t('grants.notCounted.message')}
        detail={t('grants.notCounted.detail')}
      />
    );
  }

  const isExpired = grant.expires_on <= today;
  const remainingLabel = isExpired ? t('grants.summary.expired') : t('grants.summary.remaining');
  return (
    <View style={styles.panel}>
      <FigureRow label={t('grants.summary.granted')} value={formatDays(grant.days)} />
      <FigureRow
        label={t('grants.summary.lastUsableDate')}
        value={formatDate(getLastUsableDate(grant.expires_on), 'weekdayDate')}
      />
      <FigureRow label={remainingLabel} value={formatAmount(grant.remaining)} />
      <ProgressBar
        label={remainingLabel}
        value={grant.remaining_days}
        max={grant.days}
        tone={isExpired ? 'danger' : 'leave'}
      />
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    panel: {
      gap: spacing.sm,
      padding: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.button,
    },
  });
