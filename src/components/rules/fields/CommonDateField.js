import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, ListRow, RowGroup, SwitchRow } from '../../ui';
import { useRuleFormatters } from '../useRuleFormatters';
import { MonthDaySheet } from './MonthDaySheet';

const FISCAL_YEAR_START = '04-01';
const LEAP_DAY = '02-29';

/** The date (`MM-DD`) on which an employer grants to everyone, or null for none. */
export function CommonDateField({ value, error, onChange }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useRuleFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field error={error}>
      <RowGroup>
        <SwitchRow
          icon="people"
          title={t('rules.scheme.commonDate')}
          subtitle={t('rules.scheme.commonDateHint')}
          value={value !== null}
          onChange={(isOn) => onChange(isOn ? FISCAL_YEAR_START : null)}
        />
        {value !== null && (
          <ListRow
            chevron
            icon="calendar"
            title={t('rules.scheme.grantDate')}
            value={formatMonthDay(value)}
            onPress={() => setIsOpen(true)}
          />
        )}
      </RowGroup>
      {isOpen && (
        <MonthDaySheet
          title={t('rules.scheme.grantDate')}
          subtitle={t('rules.scheme.grantDateHint')}
          initialDate={value}
          selectedDates={[value]}
          disabledDate={LEAP_DAY}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
