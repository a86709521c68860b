import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useToday } from '../../store/TodayProvider';
import { useFormatters } from '../../utils/useFormatters';
import { AppText, Card, ErrorBanner, SectionHeader, Skeleton, SkeletonGroup } from '../ui';
import { useIsNarrowForFontScale } from './useIsNarrowForFontScale';

const GRANT_COUNT = 3;
const CARD_HEIGHT = 74;

/** The coming grants in the result of `query`, a `useRulesPreview`. */
export function NextGrants({ query }) {
  const { t } = useTranslation();
  if (!query.isEnabled) return null;

  return (
    <>
      <SectionHeader title={t('rules.preview.nextGrants')} />
      {query.isPending && (
        <SkeletonGroup>
          <Skeleton height={CARD_HEIGHT} radius="card" />
        </SkeletonGroup>
      )}
      {query.data ? (
        <GrantColumns grants={query.data.grants} isOutdated={query.isPlaceholderData} />
      ) : (
        <ErrorBanner error={query.error} onRetry={query.refetch} />
      )}
    </>
  );
}

function GrantColumns({ grants, isOutdated }) {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useIsNarrowForFontScale();
  const { formatDate, formatDays } = useFormatters();
  const nextGrants = grants.filter((grant) => grant.date > today).slice(0, GRANT_COUNT);

  return (
    <Card style={styles.card}>
      {nextGrants.map(({ id, date, days }) => (
        <View
          key={id}
          accessible
          aria-label={`${formatDays(days)}, ${formatDate(date)}`}
          style={styles.column}
        >
          <AppText variant="heading" color={isOutdated ? 'textMuted' : 'text'}>
            {formatDays(days)}
          </AppText>
          <AppText variant={isNarrow ? 'small' : 'caption'} color="textSecondary">
            {formatDate(date)}
          </AppText>
        </View>
      ))}
      {nextGrants.length === 0 && (
        <AppText variant="footnote" color="textSecondary">
          {t('rules.preview.noUpcomingGrants')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  column: { alignItems: 'center' },
});
