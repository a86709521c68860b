import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { addMonths, getMonthEnd, getMonthStart, listDates } from '../../../utils/dates';
import { useFormatters } from '../../../utils/useFormatters';
import { Button, PeriodStepper, SheetModal } from '../../ui';
import { LEAP_YEAR, useRuleFormatters } from '../useRuleFormatters';
import { ToggleCell } from './ToggleCell';

const COLUMN_WIDTH = '14.28%';

const removeYear = (dateOrMonth) => dateOrMonth.slice('YYYY-'.length);

/**
 * Picks yearly dates (`MM-DD`). The system's picker always asks for a year, and takes one date.
 * It opens on the month of `initialDate`, and with `multiple` stays open until Done.
 */
export function MonthDaySheet({
  initialDate,
  selectedDates,
  disabledDate,
  multiple = false,
  onSelect,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatMonthDay } = useRuleFormatters();
  const [monthNumber, setMonthNumber] = useState(initialDate.split('-')[0]);
  const month = `${LEAP_YEAR}-${monthNumber}`;
  const monthDays = listDates(getMonthStart(month), getMonthEnd(month)).map(removeYear);
  const shiftMonth = (offset) => setMonthNumber(removeYear(addMonths(month, offset)));

  return (
    <SheetModal
      footer={multiple && <Button label={t('common.actions.done')} onPress={sheetProps.onClose} />}
      {...sheetProps}
    >
      <PeriodStepper
        outlined
        title={formatDate(month, 'month')}
        previous={{ label: t('rules.monthDay.previous'), onPress: () => shiftMonth(-1) }}
        next={{ label: t('rules.monthDay.next'), onPress: () => shiftMonth(1) }}
      />
      <View style={styles.grid}>
        {monthDays.map((monthDay, index) => (
          <View key={monthDay} style={styles.column}>
            <ToggleCell
              role={multiple ? 'checkbox' : 'radio'}
              label={formatMonthDay(monthDay)}
              text={index + 1}
              selected={selectedDates.includes(monthDay)}
              disabled={monthDay === disabledDate}
              onPress={() => onSelect(monthDay)}
            />
          </View>
        ))}
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xxs },
  column: { width: COLUMN_WIDTH, padding: SPACING.xxs },
});
