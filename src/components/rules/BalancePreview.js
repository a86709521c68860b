import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useToday } from '../../store/TodayProvider';
import { getLastUsableDate } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';
import { AppText, Divider, ErrorBanner, GradientCard, SplitRow } from '../ui';

/** Returns what is held on `date` as `{ expiresOn, amount }`, in order of use. */
function listHeldAmounts({ grants, opening_balance_parts }, date) {
  const parts = opening_balance_parts.map(({ source, remaining }) => ({ ...source, remaining }));
  return [...parts, ...grants]
    .filter((source) => source.date <= date && date < source.expires_on)
    .map((source) => ({ expiresOn: source.expires_on, amount: source.remaining }));
}

/** Today's balance in the result of `query`, for rules that apply from `startDate`. */
export function BalancePreview({ query, startDate }) {
  const { t } = useTranslation();
  const { formatBalance } = useFormatters();
  const { data: preview, error, isPlaceholderData } = query;
  if (error && !preview) return <ErrorBanner error={error} onRetry={query.refetch} />;

  return (
    <GradientCard style={styles.card}>
      <View accessible role="status">
        <AppText variant="overline" color="textSecondary">
          {t('rules.preview.balance')}
        </AppText>
        <AppText variant="balance" color={preview && !isPlaceholderData ? 'text' : 'textMuted'}>
          {preview ? formatBalance(preview.balance) : '–'}
        </AppText>
        {!query.isEnabled && (
          <AppText variant="footnote" color="textSecondary">
            {t('rules.preview.incomplete')}
          </AppText>
        )}
      </View>
      {preview && <HeldAmounts preview={preview} startDate={startDate} />}
    </GradientCard>
  );
}

function HeldAmounts({ preview, startDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatAmount, formatDate } = useFormatters();
  const startsLater = startDate > today;
  const heldAmounts = listHeldAmounts(preview, startsLater ? startDate : today);

  return (
    <>
      {startsLater && (
        <AppText variant="footnote" color="textSecondary">
          {t('rules.preview.startsOn', { date: formatDate(startDate) })}
        </AppText>
      )}
      {heldAmounts.length > 0 && <Divider />}
      {heldAmounts.map(({ expiresOn, amount }, index) => (
        <View key={index} accessible role="listitem">
          <SplitRow trailing={<AppText variant="bodyStrong">{formatAmount(amount)}</AppText>}>
            <AppText variant="footnote" color="textSecondary">
              {t('rules.preview.useBy', { date: formatDate(getLastUsableDate(expiresOn)) })}
            </AppText>
          </SplitRow>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
