import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../utils/useFormatters';
import { PeriodStepper } from '../ui';

/** Steps from `value` through `grantYears`, which are newest first. */
export function GrantYearStepper({ grantYears, value, onChange }) {
  const { t } = useTranslation();
  const { formatMonthRange } = useFormatters();
  const [startYear, startMonth] = value.start_date.split('-').map(Number);
  const [endYear, endMonth] = value.end_date.split('-').map(Number);
  const range = formatMonthRange(value.start_date, value.end_date);
  const index = grantYears.indexOf(value);
  const createStep = (label, grantYear) => ({
    label,
    disabled: !grantYear,
    onPress: () => onChange(grantYear),
  });

  return (
    <PeriodStepper
      outlined
      // Japanese uses the numeric parts, because its full range does not fit beside the title.
      title={t('stats.yearRange', { range, startYear, startMonth, endYear, endMonth })}
      previous={createStep(t('stats.previousYear'), grantYears[index + 1])}
      next={createStep(t('stats.nextYear'), grantYears[index - 1])}
    />
  );
}
