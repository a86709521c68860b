import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GRADIENTS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { ThemeSurface, useStyles } from '../../store/AppearanceProvider';
import { FormScrollView } from './FormScrollView';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

/**
 * The scaffold of a screen: safe areas, header, offline banner, scrolling content and a `footer`
 * pinned above the keyboard. Pass `scrollable={false}` when the content is a list of its own.
 */
export function Screen(layoutProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.page}>
      <ScreenLayout banner={<OfflineBanner style={styles.banner} />} {...layoutProps} />
    </View>
  );
}

/** A `Screen` on the navy gradient, for signed-out users; it has no offline banner. */
export function GradientScreen(layoutProps) {
  const styles = useStyles(createStyles);
  return (
    <LinearGradient colors={GRADIENTS.screen} style={styles.fill}>
      <StatusBar style="light" />
      <ThemeSurface name="navy">
        <ScreenLayout {...layoutProps} />
      </ThemeSurface>
    </LinearGradient>
  );
}

function ScreenLayout({
  title,
  onBack,
  action,
  banner,
  footer,
  onRefresh,
  scrollable = true,
  contentStyle,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasHeader = Boolean(title || onBack);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const refreshControl = useRefreshControl(onRefresh);
  const scrollPadding = { paddingBottom: SPACING.lg + (footer ? 0 : bottomInset) };

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[styles.fill, { paddingTop: Math.max(insets.top, SPACING.md) }]}
    >
      {hasHeader && <ScreenHeader title={title} onBack={onBack} action={action} />}
      {banner}
      {scrollable ? (
        <FormScrollView
          hasHeader={hasHeader}
          hasFooter={Boolean(footer)}
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, scrollPadding, contentStyle]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.content, styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, { marginBottom: bottomInset }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    page: { flex: 1, backgroundColor: colors.background },
    banner: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
    content: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
    },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  });
