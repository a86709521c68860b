import { StyleSheet, View } from 'react-native';

import { ThemeSurface, useStyles } from '../../store/AppearanceProvider';
import { AppPressable } from './AppPressable';

/** A rounded card, pressable when given `onPress`. It keeps the page theme on a navy screen. */
export function Card(props) {
  return (
    <ThemeSurface name="page">
      <CardContainer {...props} />
    </ThemeSurface>
  );
}

function CardContainer({ padded = true, style, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? AppPressable : View;
  return <Container style={[styles.card, padded && styles.padded, style]} {...containerProps} />;
}

const createStyles = ({ colors, radius, shadows, spacing }) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      boxShadow: shadows.card,
    },
    padded: { gap: spacing.sm, padding: spacing.lg },
  });
