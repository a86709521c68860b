import { useTranslation } from 'react-i18next';

import { FormField, RowGroup, SectionHeader, SwitchRow } from '../../ui';
import { needsRoundingAnswer } from '../model/formValues';
import { parseHours } from '../model/hoursInput';
import { useRuleFormatters } from '../useRuleFormatters';
import { QuestionField } from './QuestionField';
import { StepperRow } from './StepperRow';

const MAX_CAP_DAYS = 5;

/** Hourly leave, its yearly cap (0 is off, null is no cap) and the rounding of the day length. */
export function HourlyLeaveFields({ form }) {
  const { t } = useTranslation();
  const capDays = form.values.hourly_cap_days;
  const changeCapDays = (days) => form.changeValues({ hourly_cap_days: days });

  return (
    <>
      <SectionHeader title={t('rules.sections.limits.name')} />
      <RowGroup>
        <SwitchRow
          icon="time"
          title={t('rules.limits.hourly')}
          subtitle={t('rules.limits.hourlyHint')}
          value={capDays !== 0}
          onChange={(isOn) => changeCapDays(isOn ? MAX_CAP_DAYS : 0)}
        />
        {capDays !== 0 && (
          <SwitchRow
            icon="infinite"
            title={t('rules.limits.noCap')}
            subtitle={t('rules.limits.noCapHint')}
            value={capDays === null}
            onChange={(isOn) => changeCapDays(isOn ? null : MAX_CAP_DAYS)}
          />
        )}
        {capDays > 0 && (
          <StepperRow
            icon="speedometer"
            title={t('rules.limits.cap')}
            value={capDays}
            valueText={t('rules.list.hourlyCap', { count: capDays })}
            min={1}
            max={MAX_CAP_DAYS}
            onChange={changeCapDays}
          />
        )}
      </RowGroup>
      {needsRoundingAnswer(form.values) && <RoundingQuestion form={form} />}
    </>
  );
}

function RoundingQuestion({ form }) {
  const { t } = useTranslation();
  const { formatDuration } = useRuleFormatters();
  const dailyHours = parseHours(form.values.daily_hours);
  const options = [
    {
      value: true,
      icon: 'briefcase',
      title: t('rules.rounding.roundedUp', { duration: formatDuration(Math.ceil(dailyHours)) }),
      subtitle: t('rules.rounding.roundedUpHint'),
    },
    {
      value: false,
      icon: 'library',
      title: t('rules.rounding.exact', { duration: formatDuration(dailyHours) }),
      subtitle: t('rules.rounding.exactHint'),
    },
  ];
  return (
    <FormField
      component={QuestionField}
      {...form.bindField('round_up_daily_hours')}
      question={t('rules.rounding.question')}
      options={options}
    />
  );
}
