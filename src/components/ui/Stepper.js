import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Minus and plus buttons that keep `value` within `min` and `max`, around `valueText`. */
export function Stepper({
  label,
  value,
  valueText = String(value),
  showValue = true,
  min = 0,
  max = Infinity,
  step = 1,
  disabled = false,
  onChange,
}) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <IconButton
        variant="filled"
        icon="remove"
        label={t('ui.decrease', { label })}
        aria-valuetext={valueText}
        disabled={disabled || value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      {showValue && (
        <AppText variant="button" align="center" style={styles.value}>
          {valueText}
        </AppText>
      )}
      <IconButton
        variant="filled"
        icon="add"
        label={t('ui.increase', { label })}
        aria-valuetext={valueText}
        disabled={disabled || value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  value: { minWidth: SPACING.xxl },
});
