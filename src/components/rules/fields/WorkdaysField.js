import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { useFormatters } from '../../../utils/useFormatters';
import { Field } from '../../ui';
import { WEEKDAYS_FROM_MONDAY } from '../useRuleFormatters';
import { ToggleCell } from './ToggleCell';

const MIN_CELL_WIDTH = 32;

/** Seven checkboxes, one for each day of the week. `value` holds weekday numbers. */
export function WorkdaysField({ label, value, error, onChange }) {
  const { fontScale } = useWindowDimensions();
  const { formatWeekday } = useFormatters();

  function toggleWeekday(weekday) {
    const otherWeekdays = value.filter((other) => other !== weekday);
    onChange(value.includes(weekday) ? otherWeekdays : [...value, weekday].sort());
  }

  return (
    <Field label={label} error={error}>
      <View role="group" aria-label={label} style={styles.row}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <ToggleCell
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'long')}
            text={formatWeekday(weekday)}
            selected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={{ flexGrow: 1, flexBasis: MIN_CELL_WIDTH * fontScale }}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
