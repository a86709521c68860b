import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRules } from '../../api/rules';
import { SPACING } from '../../constants/spacing';
import { useToday } from '../../store/TodayProvider';
import { isZeroAmount } from '../../utils/amounts';
import { countDaysBetween, getLastUsableDate } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';
import { findApplicableRuleSet } from '../rules/model/ruleSetList';
import { AppPressable, AppText, Button, Card, ProgressBar, SplitRow } from '../ui';

const EXPIRY_WARNING_DAYS = 365;

/** What is left of one grant or opening balance on `asOf`, and its last usable day. */
export function SourceCard({ sourceBalance, asOf, isToday, onPress }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const { source, granted, remaining } = sourceBalance;
  const lastUsableDate = getLastUsableDate(source.expires_on);
  const dayCount = countDaysBetween(today, lastUsableDate);
  const expiresWithinYear = dayCount >= 0 && dayCount <= EXPIRY_WARNING_DAYS;
  const isExpiring = isToday && expiresWithinYear && !isZeroAmount(remaining);

  function formatDeadline() {
    const date = formatDate(lastUsableDate);
    if (isZeroAmount(remaining)) return t('balance.source.usedUp', { date });
    if (!isExpiring) return t('balance.source.useBy', { date });
    if (dayCount === 0) return t('balance.source.lastDay');
    return t('balance.source.countdown', { date, count: dayCount });
  }

  const title = t(`balance.source.titles.${source.kind}`, { date: formatDate(source.date) });
  const figure = formatAmount(remaining);
  const figureVariant = remaining.minutes > 0 ? 'bodyStrong' : 'heading';
  const total = t('balance.source.total', { amount: formatAmount(granted, 'inline') });
  const deadline = formatDeadline();

  return (
    <Card style={styles.card}>
      <AppPressable
        label={[title, figure, total, deadline].join(', ')}
        onPress={onPress}
        style={styles.summary}
      >
        <SplitRow
          minContentWidth={120}
          trailing={<AppText variant={figureVariant}>{figure}</AppText>}
        >
          <AppText variant="bodyStrong">{title}</AppText>
        </SplitRow>
        <SplitRow
          trailing={
            <AppText variant="caption" color="textSecondary">
              {total}
            </AppText>
          }
        >
          <RemainingBar
            label={title}
            sourceBalance={sourceBalance}
            asOf={asOf}
            tone={isExpiring ? 'warning' : 'leave'}
          />
        </SplitRow>
        <AppText
          variant={isExpiring ? 'captionStrong' : 'caption'}
          color={isExpiring ? 'warning' : 'textSecondary'}
        >
          {deadline}
        </AppText>
      </AppPressable>
      {isExpiring && dayCount > 0 && (
        <Button
          compact
          variant="secondary"
          label={t('balance.source.planBreak')}
          onPress={() => navigation.navigate('Breaks', { to: lastUsableDate })}
        />
      )}
    </Card>
  );
}

function RemainingBar({ sourceBalance: { granted, remaining }, asOf, ...barProps }) {
  const ruleSet = findApplicableRuleSet(useRules().data.rule_sets, asOf);
  const toHours = ({ days, hours, minutes }) => days * ruleSet.daily_hours + hours + minutes / 60;
  return <ProgressBar value={toHours(remaining)} max={toHours(granted)} {...barProps} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { gap: SPACING.xs },
});
