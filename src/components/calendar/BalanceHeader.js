import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { useIsRecalculating } from '../../api/mutations';
import { SPACING } from '../../constants/spacing';
import { isZeroAmount } from '../../utils/amounts';
import { useFormatters } from '../../utils/useFormatters';
import { useIsNarrowWindow } from '../../utils/useIsNarrowWindow';
import { BalanceFigure } from '../balance/BalanceFigure';
import { AppPressable, AppText, Badge, GradientCard, Icon, SplitRow } from '../ui';
import { ExpiryStrip } from './ExpiryStrip';

/** The navy card with the remaining leave. `compact` puts the figure on the title's line. */
export const BalanceHeader = memo(function BalanceHeader({ balance, compact }) {
  const { t } = useTranslation();
  const { formatAmount, formatBalance } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isRecalculating = useIsRecalculating();
  const compactVariant = useIsNarrowWindow() ? 'heading' : 'title';

  const title = t('calendar.header.title');
  const figure = formatBalance(balance);
  const reservedText = isZeroAmount(balance.reserved_amount)
    ? null
    : t('calendar.header.reserved', { amount: formatAmount(balance.reserved_amount, 'inline') });
  const figureColor = isRecalculating || !isOnline ? 'textMuted' : 'text';
  const titleTrailing = compact ? (
    <AppText
      variant={balance.remaining_minutes > 0 ? 'button' : compactVariant}
      color={figureColor}
    >
      {figure}
    </AppText>
  ) : (
    reservedText && <Badge label={reservedText} />
  );

  return (
    <GradientCard padded={false}>
      <AppPressable
        label={[title, figure, reservedText].filter(Boolean).join(', ')}
        aria-busy={isRecalculating}
        onPress={() => navigation.navigate('Balance')}
        style={styles.summary}
      >
        <SplitRow trailing={titleTrailing} minContentWidth={110} style={styles.titleRow}>
          <AppText variant="overline" color="textSecondary">
            {title}
          </AppText>
        </SplitRow>
        {!compact && (
          <View style={styles.figureRow}>
            <BalanceFigure balance={balance} color={figureColor} />
            <Icon name="chevron-forward" size={18} color="outline" />
          </View>
        )}
      </AppPressable>
      <ExpiryStrip balance={balance} warningOnly={compact} />
    </GradientCard>
  );
});

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleRow: { minHeight: SPACING.xxl + SPACING.xs },
  figureRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
