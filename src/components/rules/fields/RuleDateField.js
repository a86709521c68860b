import { useController } from 'react-hook-form';

import { getMaxDate, MIN_DATE } from '../../../utils/dates';
import { DateField } from '../../ui';

/** The date field `name`. It shows the suggested date until one is picked, then validates it. */
export function RuleDateField({ form, name, minimumDate, ...fieldProps }) {
  const { field, fieldState } = useController(form.bindField(name));

  function changeDate(date) {
    field.onChange(date);
    field.onBlur();
  }

  return (
    <DateField
      value={form.values[name]}
      error={fieldState.error?.message}
      minimumDate={minimumDate ?? MIN_DATE}
      maximumDate={getMaxDate(form.context.today)}
      onChange={changeDate}
      {...fieldProps}
    />
  );
}
