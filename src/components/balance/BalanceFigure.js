import { StyleSheet } from 'react-native';

import { useFormatters } from '../../utils/useFormatters';
import { useIsNarrowWindow } from '../../utils/useIsNarrowWindow';
import { AppText } from '../ui';

/** What remains in a Balance, as the large figure of a header card, on one line. */
export function BalanceFigure({ balance, color }) {
  const { formatBalance } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  return (
    <AppText
      variant="balance"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[isNarrow && styles.narrow, balance.remaining_minutes > 0 && styles.withMinutes]}
    >
      {formatBalance(balance)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  narrow: { fontSize: 30 },
  withMinutes: { fontSize: 26 },
});
