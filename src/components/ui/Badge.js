import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';
import { useTheme } from '../../store/AppearanceProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A small status pill, tinted by `tone` when one is given. */
export function Badge({ label, icon, tone, style }) {
  const { colors, tones } = useTheme();
  const { tint, text } = tone ? tones[tone] : { tint: colors.control, text: colors.text };
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {icon ? <Icon name={icon} size={12} color={text} /> : null}
        <AppText variant="small" color={text}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the pill as wide as its label in a parent that stretches its children.
  container: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    minHeight: SPACING.xxl,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
