import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { useIsRecalculating } from '../../api/mutations';
import { SPACING } from '../../constants/spacing';
import { TYPOGRAPHY } from '../../constants/typography';
import { isZeroAmount } from '../../utils/amounts';
import { useFormatters } from '../../utils/useFormatters';
import { AppPressable, AppText, Badge, GradientCard, Icon, SplitRow } from '../ui';
import { ExpiryStrip } from './ExpiryStrip';
import { getWidthScale } from './gridMetrics';

const MINUTES_FIGURE_SCALE = 0.88;

/** The navy card with the remaining leave. `compact` puts the figure on the title's line. */
export const BalanceHeader = memo(function BalanceHeader({ balance, compact }) {
  const { t } = useTranslation();
  const { formatAmount, formatBalance } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isRecalculating = useIsRecalculating();

  const title = t('calendar.header.title');
  const figure = formatBalance(balance);
  const reservedText = isZeroAmount(balance.reserved_amount)
    ? null
    : t('calendar.header.reserved', { amount: formatAmount(balance.reserved_amount, 'inline') });
  const figureElement = (
    <BalanceFigure
      variant={compact ? 'title' : 'balance'}
      hasMinutes={balance.remaining_minutes > 0}
      isStale={isRecalculating || !isOnline}
    >
      {figure}
    </BalanceFigure>
  );

  return (
    <GradientCard padded={false}>
      <AppPressable
        label={[title, figure, reservedText].filter(Boolean).join(', ')}
        aria-busy={isRecalculating}
        onPress={() => navigation.navigate('Balance')}
        style={styles.summary}
      >
        <SplitRow
          trailing={compact ? figureElement : reservedText && <Badge label={reservedText} />}
          minContentWidth={110}
          style={styles.titleRow}
        >
          <AppText variant="overline" color="textSecondary">
            {title}
          </AppText>
        </SplitRow>
        {!compact && (
          <View style={styles.figureRow}>
            {figureElement}
            <Icon name="chevron-forward" size={18} color="outline" />
          </View>
        )}
      </AppPressable>
      <ExpiryStrip balance={balance} warningOnly={compact} />
    </GradientCard>
  );
});

/** Shrinks on a narrow window and for a balance with minutes, so that it stays on one line. */
function BalanceFigure({ variant, hasMinutes, isStale, children }) {
  const { width } = useWindowDimensions();
  const scale = getWidthScale(width) * (hasMinutes ? MINUTES_FIGURE_SCALE : 1);

  return (
    <AppText
      variant={variant}
      color={isStale ? 'textMuted' : 'text'}
      style={{ fontSize: TYPOGRAPHY[variant].fontSize * scale }}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleRow: { minHeight: SPACING.xxl + SPACING.xs },
  figureRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
