import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useFormatters } from '../../utils/useFormatters';
import { AppText, Badge, Card, Divider, GradientCard, ListRow, SplitRow } from '../ui';
import { hasOpeningBalance } from './model/ruleSetList';
import { useIsNarrowForFontScale } from './useIsNarrowForFontScale';
import { useRuleFormatters } from './useRuleFormatters';

const STATUS_STYLES = {
  past: { Container: Card, icon: 'document-text', tone: 'neutral' },
  current: { Container: GradientCard, icon: 'document-text', tone: 'accent' },
  upcoming: { Container: Card, icon: 'calendar', tone: 'violet' },
};

/** Returns the `[label, value]` pairs that the summary line leaves out. */
function useDetails(ruleSet) {
  const { t } = useTranslation();
  const { formatMonthDay, formatOpeningBalance } = useRuleFormatters();
  const { hourly_cap_days: capDays, common_grant_date: commonDate } = ruleSet;

  function formatHourlyCap() {
    if (capDays === null) return t('rules.limits.noCap');
    if (capDays === 0) return t('rules.list.noHourlyLeave');
    return t('rules.list.hourlyCap', { count: capDays });
  }

  return [
    commonDate && [t('rules.scheme.grantDate'), formatMonthDay(commonDate)],
    [t('rules.sections.limits.name'), formatHourlyCap()],
    [t('rules.limits.expiry'), t('rules.limits.expiryYears', { count: ruleSet.expiry_years })],
    hasOpeningBalance(ruleSet) && [t('rules.list.openingBalance'), formatOpeningBalance(ruleSet)],
  ].filter(Boolean);
}

/** One RuleSet in the list. `status` is `past`, `current` or `upcoming`. */
export function RuleSetCard({ ruleSet, status, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatSummary } = useRuleFormatters();
  const isNarrow = useIsNarrowForFontScale();
  const details = useDetails(ruleSet);
  const { Container, icon, tone } = STATUS_STYLES[status];
  const title = t('rules.list.from', { date: formatDate(ruleSet.effective_from) });
  const statusLabel = status === 'past' ? null : t(`rules.list.${status}`);
  const labelParts = [title, statusLabel, formatSummary(ruleSet), ...details.flat()];

  return (
    <Container padded={false} label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      <ListRow
        chevron
        icon={isNarrow ? undefined : icon}
        tone={tone}
        title={title}
        trailing={statusLabel && <Badge label={statusLabel} tone={tone} />}
      />
      <Divider inset />
      <View style={styles.details}>
        <AppText variant="bodyStrong">{formatSummary(ruleSet)}</AppText>
        {details.map(([label, value]) => (
          <SplitRow key={label} trailing={<AppText variant="footnote">{value}</AppText>}>
            <AppText variant="footnote" color="textSecondary">
              {label}
            </AppText>
          </SplitRow>
        ))}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xs, padding: SPACING.md, paddingBottom: SPACING.lg },
});
