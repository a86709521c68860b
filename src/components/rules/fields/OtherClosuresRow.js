import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui';
import { useRuleFormatters } from '../useRuleFormatters';
import { MonthDaySheet } from './MonthDaySheet';

const MAX_LISTED_DATE_COUNT = 4;
const OBON_DATE = '08-13';

/** Lists `otherDates`, and opens a sheet that edits all of the closure dates in `value`. */
export function OtherClosuresRow({ value, otherDates, onChange }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useRuleFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function formatOtherDates() {
    if (otherDates.length === 0) return t('rules.pattern.otherClosuresHint');
    const listedDates = [...otherDates].sort().slice(0, MAX_LISTED_DATE_COUNT);
    const dates = listedDates.map(formatMonthDay).join(t('rules.listSeparator'));
    const count = otherDates.length - listedDates.length;
    return count > 0 ? t('rules.pattern.moreDates', { dates, count }) : dates;
  }

  function toggleDate(date) {
    onChange(value.includes(date) ? value.filter((other) => other !== date) : [...value, date]);
  }

  return (
    <>
      <ListRow
        icon="business"
        title={t('rules.pattern.otherClosures')}
        subtitle={formatOtherDates()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MonthDaySheet
          multiple
          title={t('rules.pattern.otherClosures')}
          subtitle={t('rules.pattern.closureSheetHint')}
          initialDate={otherDates[0] ?? OBON_DATE}
          selectedDates={value}
          onSelect={toggleDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
