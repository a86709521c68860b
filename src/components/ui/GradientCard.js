import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { BRAND_COLORS, GRADIENTS } from '../../constants/colors';
import { ThemeSurface, useStyles } from '../../store/AppearanceProvider';
import { AppPressable } from './AppPressable';

/** The navy header card, pressable when given `onPress`. Its children get the navy theme. */
export function GradientCard({ padded = true, style, children, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? AppPressable : View;
  return (
    <Container style={styles.container} {...containerProps}>
      <LinearGradient
        colors={GRADIENTS.card}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.gradient, padded && styles.padded, style]}
      >
        <ThemeSurface name="navy">{children}</ThemeSurface>
      </LinearGradient>
    </Container>
  );
}

const createStyles = ({ radius, shadows, spacing }) =>
  StyleSheet.create({
    container: {
      backgroundColor: BRAND_COLORS.navy,
      borderRadius: radius.headerCard,
      boxShadow: shadows.raised,
    },
    gradient: { borderRadius: radius.headerCard },
    padded: { padding: spacing.lg },
  });
