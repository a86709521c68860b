import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useFormatters } from '../../utils/useFormatters';
import { AppText, Banner } from '../ui';
import { CompensatoryDaysCard } from './CompensatoryDaysCard';
import { HourlyLeaveCard } from './HourlyLeaveCard';
import { MandatoryLeaveCard } from './MandatoryLeaveCard';
import { MonthlyUsageChart } from './MonthlyUsageChart';
import { YearSummaryCard } from './YearSummaryCard';

/** Every figure of one GrantYear. */
export function GrantYearStats({ grantYear }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const requirement = grantYear.mandatory_leave;

  return (
    <>
      <YearSummaryCard grantYear={grantYear} />
      <MonthlyUsageChart monthlyUsage={grantYear.monthly_usage} />
      <View style={styles.meters}>
        <HourlyLeaveCard hoursUsed={grantYear.hours_used} hoursCap={grantYear.hours_cap} />
        {requirement && (
          <MandatoryLeaveCard requirement={requirement} hasHourlyLeave={grantYear.hours_used > 0} />
        )}
      </View>
      {requirement?.recorded_since ? (
        <Banner
          message={t('stats.mandatory.recordedSince', {
            date: formatDate(requirement.recorded_since),
          })}
          detail={t('stats.mandatory.earlierLeave', { date: formatDate(requirement.start_date) })}
        />
      ) : null}
      <CompensatoryDaysCard grantYear={grantYear} />
      <View style={styles.footnotes}>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('stats.usageRateDefinition')}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('stats.disclaimer')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  meters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  footnotes: { gap: SPACING.sm, paddingHorizontal: SPACING.xxl },
});
