import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/spacing';
import { useStyles } from '../../store/AppearanceProvider';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { SplitRow } from './SplitRow';
import { useSwipeToDismiss } from './useSwipeToDismiss';

/**
 * A bottom sheet: the content of a route with `SHEET_SCREEN_OPTIONS`, or of a `SheetModal`. A press
 * outside or a swipe on the header calls `onClose`; the sheet stays until its owner removes it.
 */
export function Sheet({ title, subtitle, action, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { gesture, dragStyle } = useSwipeToDismiss(onClose);
  const safeAreaStyle = { marginTop: insets.top + SPACING.xxl, paddingBottom: insets.bottom };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={onClose}
      style={styles.container}
    >
      <AppPressable
        label={t('common.actions.close')}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[styles.panel, safeAreaStyle, dragStyle]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.grabber} />
            <SplitRow trailing={action}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="footnote" color="textSecondary">
                  {subtitle}
                </AppText>
              ) : null}
            </SplitRow>
          </View>
        </GestureDetector>
        <FormScrollView
          hasHeader
          hasFooter={Boolean(footer)}
          alwaysBounceVertical={false}
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </FormScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    container: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
    panel: {
      flexShrink: 1,
      backgroundColor: colors.card,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    grabber: {
      alignSelf: 'center',
      width: 48,
      height: 5,
      backgroundColor: colors.borderStrong,
      borderRadius: radius.pill,
    },
    body: { flexGrow: 0 },
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
    },
  });
