import { useTranslation } from 'react-i18next';

import { isZeroAmount } from '../../utils/amounts';
import { useFormatters } from '../../utils/useFormatters';
import { AppText, GradientCard } from '../ui';
import { BalanceFigure } from './BalanceFigure';

/** The balance of a BalanceBreakdown and how it is made up. `isStale` greys the figure out. */
export function BalanceSummaryCard({ breakdown, isToday, isStale }) {
  const { t } = useTranslation();
  const { formatAmount, formatBalance, formatDate } = useFormatters();
  const { balance } = breakdown;
  const dateKind = isToday ? 'today' : 'otherDate';
  const values = {
    date: formatDate(balance.as_of),
    held: formatAmount(breakdown.held_amount, 'inline'),
    reserved: formatAmount(balance.reserved_amount, 'inline'),
  };

  const title = t(`balance.summary.${dateKind}.title`, values);
  const figure = formatBalance(balance);
  const caption = isZeroAmount(balance.reserved_amount)
    ? t(`balance.summary.${dateKind}.withoutBookings`, values)
    : t(`balance.summary.${dateKind}.withBookings`, values);

  return (
    <GradientCard accessible aria-label={[title, figure, caption].join(', ')}>
      <AppText variant="overline" color="textSecondary">
        {title}
      </AppText>
      <BalanceFigure balance={balance} color={isStale ? 'textMuted' : 'text'} />
      <AppText variant="footnote" color="textSecondary">
        {caption}
      </AppText>
    </GradientCard>
  );
}
