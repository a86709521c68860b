import { useTranslation } from 'react-i18next';

import { FormField, RowGroup, SectionHeader, SwitchRow, TextField } from '../../ui';
import { NEW_YEAR_CLOSURE_DATES } from '../model/presets';
import { setNewYearClosure } from '../model/schemeSelection';
import { FieldCard } from './FieldCard';
import { OtherClosuresRow } from './OtherClosuresRow';
import { WorkdaysField } from './WorkdaysField';

/** Daily hours, workdays, public holidays and closure dates. */
export function PatternFields({ form }) {
  const { t } = useTranslation();
  const { closure_dates: closureDates, works_public_holidays: worksHolidays } = form.values;
  const isClosedForNewYear = NEW_YEAR_CLOSURE_DATES.every((date) => closureDates.includes(date));
  const changeClosureDates = (dates) => form.changeValues({ closure_dates: dates });

  return (
    <>
      <FieldCard>
        <FormField
          component={TextField}
          {...form.bindField('daily_hours')}
          label={t('rules.pattern.dailyHours')}
          hint={t('rules.pattern.dailyHoursHint')}
          icon="time-outline"
          suffix={t('rules.units.hours')}
          // The decimal pad has no colon.
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          autoCorrect={false}
          selectTextOnFocus
        />
        <FormField
          component={WorkdaysField}
          {...form.bindField('workdays')}
          label={t('rules.pattern.workdays')}
        />
      </FieldCard>
      <SectionHeader title={t('rules.pattern.daysOff')} />
      <RowGroup>
        <SwitchRow
          icon="flag"
          title={t('rules.pattern.worksHolidays')}
          subtitle={t('rules.pattern.worksHolidaysHint')}
          value={worksHolidays}
          onChange={(isOn) => form.changeValues({ works_public_holidays: isOn })}
        />
        <SwitchRow
          icon="snow"
          title={t('rules.pattern.newYear')}
          subtitle={t('rules.pattern.newYearDates')}
          value={isClosedForNewYear}
          onChange={(isOn) => changeClosureDates(setNewYearClosure(closureDates, isOn))}
        />
        <OtherClosuresRow
          value={closureDates}
          otherDates={isClosedForNewYear ? setNewYearClosure(closureDates, false) : closureDates}
          onChange={changeClosureDates}
        />
      </RowGroup>
    </>
  );
}
