import { useTranslation } from 'react-i18next';

import { AppText, RowGroup, SectionHeader, SwitchRow } from '../../ui';
import { useRuleFormatters } from '../useRuleFormatters';
import { StepperRow } from './StepperRow';

const MAX_EXPIRY_YEARS = 10;
const MAX_MANDATORY_DAYS = 365;

/** How long leave lasts, and how much of it must be taken each year. */
export function ExpiryFields({ form: { values, changeValues } }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useRuleFormatters();

  return (
    <>
      <SectionHeader title={t('rules.limits.expiryHeading')} />
      <RowGroup>
        <StepperRow
          icon="hourglass"
          title={t('rules.limits.expiry')}
          value={values.expiry_years}
          valueText={t('rules.limits.expiryYears', { count: values.expiry_years })}
          min={1}
          max={MAX_EXPIRY_YEARS}
          onChange={(years) => changeValues({ expiry_years: years })}
        />
        {values.common_grant_date !== null && (
          <SwitchRow
            icon="people"
            title={t('rules.limits.commonExpiry')}
            subtitle={t('rules.limits.commonExpiryHint', {
              date: formatMonthDay(values.common_grant_date),
            })}
            value={values.expires_on_common_date}
            onChange={(isOn) => changeValues({ expires_on_common_date: isOn })}
          />
        )}
        <StepperRow
          icon="checkmark-done"
          title={t('rules.limits.mandatory')}
          value={values.mandatory_leave_days}
          valueText={t('rules.limits.mandatoryDays', { count: values.mandatory_leave_days })}
          max={MAX_MANDATORY_DAYS}
          onChange={(days) => changeValues({ mandatory_leave_days: days })}
        />
      </RowGroup>
      <AppText variant="caption" color="textSecondary">
        {t('rules.limits.mandatoryNote')}
      </AppText>
    </>
  );
}
