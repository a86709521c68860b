import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useToday } from '../../store/TodayProvider';
import { addMonths } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';
import { Chip, PeriodStepper, SheetModal } from '../ui';
import { getStartMonth, isMonthInRange, VIEW_NAMES, YEAR_VIEW } from './pages';

const OPTION_COUNT = 12;
const EARLIER_YEAR_COUNT = 7;

/** A sheet of twelve months, or in the year view twelve years. `onPick` gets a start month. */
export function PeriodPicker({ startMonth, columns, onPick, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isYearView = columns === YEAR_VIEW;
  const monthsPerOption = isYearView ? 12 : 1;
  const [firstOption, setFirstOption] = useState(
    isYearView
      ? addMonths(startMonth, -EARLIER_YEAR_COUNT * monthsPerOption)
      : getStartMonth(startMonth, YEAR_VIEW),
  );
  const getOption = (index) => addMonths(firstOption, index * monthsPerOption);
  const options = Array.from({ length: OPTION_COUNT }, (_, index) => getOption(index));
  const firstYear = formatDate(firstOption, 'year');
  const lastYear = formatDate(options.at(-1), 'year');

  return (
    <SheetModal title={t(`calendar.views.${VIEW_NAMES[columns]}.jump`)} onClose={onClose}>
      <PeriodStepper
        outlined
        title={isYearView ? t('calendar.picker.yearRange', { firstYear, lastYear }) : firstYear}
        previous={{
          label: t('calendar.picker.earlier'),
          disabled: !isMonthInRange(getOption(-1), today),
          onPress: () => setFirstOption(getOption(-OPTION_COUNT)),
        }}
        next={{
          label: t('calendar.picker.later'),
          disabled: !isMonthInRange(getOption(OPTION_COUNT), today),
          onPress: () => setFirstOption(getOption(OPTION_COUNT)),
        }}
      />
      <View role="radiogroup" style={styles.options}>
        {options.map((month) => (
          <Chip
            key={month}
            label={formatDate(month, isYearView ? 'year' : 'shortMonth')}
            selected={month === startMonth}
            disabled={!isMonthInRange(month, today)}
            onPress={() => onPick(month)}
            style={styles.option}
          />
        ))}
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  option: { flexBasis: '30%', flexGrow: 1 },
});
