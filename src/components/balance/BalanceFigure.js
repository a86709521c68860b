import { StyleSheet } from 'react-native';

import { useFormatters } from '../../utils/useFormatters';
import { AppText } from '../ui';

/** What remains in a Balance, as the large figure of a header card, on one line. */
export function BalanceFigure({ balance, color }) {
  const { formatBalance } = useFormatters();
  return (
    <AppText
      variant="balance"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={balance.remaining_minutes > 0 && styles.withMinutes}
    >
      {formatBalance(balance)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  withMinutes: { fontSize: 26 },
});
