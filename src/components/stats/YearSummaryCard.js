import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStyles } from '../../store/AppearanceProvider';
import { isZeroAmount } from '../../utils/amounts';
import { useFormatters } from '../../utils/useFormatters';
import { FigureRow } from '../balance/FigureRow';
import { GradientCard } from '../ui';
import { UsageRing } from './UsageRing';

const MIN_FIGURES_WIDTH = 140;

/** A GrantYear's usage rate, and the figures that add up to what remains of it. */
export function YearSummaryCard({ grantYear }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles(createStyles);

  function getFigureProps(field, aheadAmount) {
    const figure = { label: t(`stats.figures.${field}`), value: formatAmount(grantYear[field]) };
    if (!aheadAmount || isZeroAmount(aheadAmount)) return figure;
    const amount = formatAmount(aheadAmount, 'inline');
    return { ...figure, caption: t(`stats.ahead.${field}`, { amount }) };
  }

  return (
    <GradientCard style={styles.card}>
      <View style={styles.overview}>
        <UsageRing rate={grantYear.usage_rate} />
        <View style={[styles.figures, { flexBasis: MIN_FIGURES_WIDTH * fontScale }]}>
          <FigureRow {...getFigureProps('carried_over')} />
          <FigureRow {...getFigureProps('granted', grantYear.granted_ahead)} />
          <FigureRow {...getFigureProps('taken', grantYear.taken_ahead)} />
          <FigureRow {...getFigureProps('expired')} />
        </View>
      </View>
      <TotalsPanel>
        <FigureRow {...getFigureProps('remaining')} />
        {!isZeroAmount(grantYear.expiring) && (
          <FigureRow valueColor="warning" {...getFigureProps('expiring')} />
        )}
      </TotalsPanel>
    </GradientCard>
  );
}

function TotalsPanel({ children }) {
  const styles = useStyles(createStyles);
  return <View style={styles.totals}>{children}</View>;
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    overview: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
    },
    figures: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
    totals: {
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      backgroundColor: colors.field,
      borderRadius: radius.chip,
    },
  });
