import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../store/AppearanceProvider';
import { Card } from './Card';

/** A horizontal rule. `inset` aligns it with a `ListRow`'s content; `hidden` keeps its space. */
export function Divider({ inset = false, hidden = false }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.divider, inset && styles.inset, hidden && styles.hidden]} />;
}

/** A card of rows with a divider between each two children. */
export function RowGroup({ children }) {
  return (
    <Card padded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's slice of a `RowGroup`, for virtualized lists that render each row separately. */
export function RowGroupItem({ first, last, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.item, first && styles.firstItem, last && styles.lastItem]}>
      {!first && <Divider inset />}
      {children}
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: colors.border },
    inset: { marginHorizontal: spacing.md },
    hidden: { opacity: 0 },
    item: {
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    firstItem: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastItem: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  });
