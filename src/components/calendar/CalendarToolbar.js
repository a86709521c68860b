import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsPremiumLocked } from '../../api/account';
import { SPACING } from '../../constants/spacing';
import { useToday } from '../../store/TodayProvider';
import { addMonths } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';
import { useIsNarrowWindow } from '../../utils/useIsNarrowWindow';
import { PeriodStepper, SegmentedControl, SplitRow } from '../ui';
import {
  isMonthInRange,
  MONTH_VIEW,
  MONTHS_PER_PAGE,
  TWO_MONTH_VIEW,
  VIEW_NAMES,
  YEAR_VIEW,
} from './pages';
import { PeriodPicker } from './PeriodPicker';

const VIEW_OPTIONS = [
  { value: MONTH_VIEW, icon: 'square' },
  { value: TWO_MONTH_VIEW, icon: 'book' },
  { value: YEAR_VIEW, icon: 'apps' },
];

function formatPageTitle({ startMonth, columns, isNarrow }, { formatDate, formatMonthRange }) {
  if (columns === YEAR_VIEW) return formatDate(startMonth, 'year');
  if (isNarrow) return formatDate(startMonth, 'shortYearMonth');
  if (columns === TWO_MONTH_VIEW) return formatMonthRange(startMonth, addMonths(startMonth, 1));
  return formatDate(startMonth, 'yearMonth');
}

/** The page's title between arrows, and the view switch. `onPageChange` gets a start month. */
export function CalendarToolbar({ startMonth, columns, onPageChange, onColumnsChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
  const isPremiumLocked = useIsPremiumLocked();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = formatPageTitle({ startMonth, columns, isNarrow }, useFormatters());
  const viewName = VIEW_NAMES[columns];

  function createArrowAction(label, pageCount) {
    const month = addMonths(startMonth, pageCount * MONTHS_PER_PAGE[columns]);
    return { label, disabled: !isMonthInRange(month, today), onPress: () => onPageChange(month) };
  }

  function handlePick(month) {
    setIsPickerOpen(false);
    onPageChange(month);
  }

  const viewSwitch = (
    <SegmentedControl
      compact
      label={t('calendar.viewSwitch')}
      options={VIEW_OPTIONS.map((option) => ({
        ...option,
        label: t(`calendar.views.${VIEW_NAMES[option.value]}.name`),
        locked: isPremiumLocked && option.value !== MONTH_VIEW,
      }))}
      value={columns}
      onChange={onColumnsChange}
    />
  );

  return (
    <View>
      <SplitRow trailing={viewSwitch} minContentWidth={140} style={styles.toolbar}>
        <View style={styles.stepper}>
          <PeriodStepper
            title={title}
            previous={createArrowAction(t(`calendar.views.${viewName}.previous`), -1)}
            next={createArrowAction(t(`calendar.views.${viewName}.next`), 1)}
            titleAction={{
              label: `${title}, ${t(`calendar.views.${viewName}.jump`)}`,
              onPress: () => setIsPickerOpen(true),
            }}
          />
        </View>
      </SplitRow>
      {isPickerOpen && (
        <PeriodPicker
          startMonth={startMonth}
          columns={columns}
          onPick={handlePick}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Tall enough for a title of two lines, so that the grid stays still from page to page.
  toolbar: { minHeight: 48, marginVertical: -SPACING.xxs },
  // Aligns the first arrow's glyph, rather than its touch target, with the cards.
  stepper: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
});
