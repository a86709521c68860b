import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../store/AppearanceProvider';
import { useIsNarrowWindow } from '../../utils/useIsNarrowWindow';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * A period's `title` between two arrows. `previous`, `next` and the optional `titleAction` are
 * `{ label, onPress, disabled? }`. `outlined` draws it as a small bordered control.
 */
export function PeriodStepper({ title, previous, next, titleAction, outlined = false }) {
  const styles = useStyles(createStyles);
  const headingVariant = useIsNarrowWindow() ? 'button' : 'heading';
  const TitleContainer = titleAction ? AppPressable : View;
  return (
    <View style={[styles.row, outlined && styles.outlined]}>
      <IconButton variant="plain" icon="chevron-back" style={styles.arrow} {...previous} />
      <TitleContainer style={styles.title} {...titleAction}>
        <AppText aria-live="polite" variant={outlined ? 'label' : headingVariant} align="center">
          {title}
        </AppText>
      </TitleContainer>
      <IconButton variant="plain" icon="chevron-forward" style={styles.arrow} {...next} />
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%' },
    outlined: {
      justifyContent: 'space-between',
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.input,
    },
    // The title overlaps the arrows' padding; the arrows stay on top and keep their full target.
    arrow: { zIndex: 1 },
    title: { flexShrink: 1, justifyContent: 'center', marginHorizontal: -spacing.sm },
  });
