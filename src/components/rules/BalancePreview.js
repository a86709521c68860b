import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useToday } from '../../store/TodayProvider';
import { getLastUsableDate } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';
import { BalanceFigure } from '../balance/BalanceFigure';
import { AppText, Divider, ErrorBanner, GradientCard, SplitRow } from '../ui';

/**
 * Lists the grants valid on `date` after every part of the opening balance. An expired part
 * explains why the balance is lower than the figure entered.
 */
function listSources({ grants, opening_balance_parts }, date) {
  return [
    ...opening_balance_parts.map(({ source, remaining }) => ({ ...source, remaining })),
    ...grants.filter((grant) => grant.date <= date && date < grant.expires_on),
  ];
}

/** Today's balance in the result of `query`, for rules that apply from `startDate`. */
export function BalancePreview({ query, startDate }) {
  const { t } = useTranslation();
  const { formatBalance } = useFormatters();
  const { data: preview, error, isPlaceholderData } = query;
  if (error && !preview) return <ErrorBanner error={error} onRetry={query.refetch} />;

  const figure = preview ? formatBalance(preview.balance) : '–';
  return (
    <GradientCard style={styles.card}>
      <View accessible role="status" aria-label={`${t('rules.preview.balance')}, ${figure}`}>
        <AppText variant="overline" color="textSecondary">
          {t('rules.preview.balance')}
        </AppText>
        {preview ? (
          <BalanceFigure
            balance={preview.balance}
            color={isPlaceholderData ? 'textMuted' : 'text'}
          />
        ) : (
          <AppText variant="balance" color="textMuted">
            {figure}
          </AppText>
        )}
      </View>
      {!query.isEnabled && (
        <AppText variant="footnote" color="textSecondary">
          {t('rules.preview.incomplete')}
        </AppText>
      )}
      {preview && <SourceList preview={preview} startDate={startDate} />}
    </GradientCard>
  );
}

function SourceList({ preview, startDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useFormatters();
  const startsLater = startDate > today;
  const sources = listSources(preview, startsLater ? startDate : today);

  return (
    <>
      {startsLater && (
        <AppText variant="footnote" color="textSecondary">
          {t('rules.preview.startsOn', { date: formatDate(startDate) })}
        </AppText>
      )}
      {sources.length > 0 && <Divider />}
      {sources.map((source, index) => (
        <SourceRow key={index} source={source} isExpired={source.expires_on <= today} />
      ))}
    </>
  );
}

function SourceRow({ source, isExpired }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const amount = formatAmount(source.remaining);
  const date = formatDate(getLastUsableDate(source.expires_on));
  const validity = t(`rules.preview.${isExpired ? 'expired' : 'useBy'}`, { date });
  const amountText = (
    <AppText
      variant="bodyStrong"
      color={isExpired ? 'textMuted' : 'text'}
      style={isExpired && styles.expired}
    >
      {amount}
    </AppText>
  );

  return (
    <View accessible aria-label={`${amount}, ${validity}`}>
      <SplitRow trailing={amountText}>
        <AppText variant="footnote" color="textSecondary">
          {validity}
        </AppText>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  expired: { textDecorationLine: 'line-through' },
});
