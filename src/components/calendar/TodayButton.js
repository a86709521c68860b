import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/spacing';
import { useStyles } from '../../store/AppearanceProvider';
import { Button, raiseToasts } from '../ui';

/** The bottom padding that lets content scroll clear of the button. */
export const TODAY_BUTTON_CLEARANCE = SIZES.touchTarget + SPACING.xl + SPACING.md;

/** The floating button that returns to the current month. */
export function TodayButton({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  useFocusEffect(useCallback(() => raiseToasts(SIZES.touchTarget + SPACING.md), []));

  return (
    <Button
      compact
      icon="today-outline"
      label={t('calendar.today')}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const createStyles = ({ colors, radius, shadows, spacing }) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.xl,
      // The ring separates the button from a primary button that scrolls beneath it.
      borderWidth: 2,
      borderColor: colors.background,
      borderRadius: radius.pill,
      boxShadow: shadows.raised,
    },
  });
