import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../utils/useFormatters';
import { PeriodStepper } from '../ui';

/** Steps from `value` through `grantYears`, which are newest first. */
export function GrantYearStepper({ grantYears, value, onChange }) {
  const { t } = useTranslation();
  const { formatMonthRange } = useFormatters();
  const index = grantYears.indexOf(value);
  const createStep = (label, grantYear) => ({
    label,
    disabled: !grantYear,
    onPress: () => onChange(grantYear),
  });

  return (
    <PeriodStepper
      outlined
      title={formatMonthRange(value.start_date, value.end_date)}
      previous={createStep(t('stats.previousYear'), grantYears[index + 1])}
      next={createStep(t('stats.nextYear'), grantYears[index - 1])}
    />
  );
}
