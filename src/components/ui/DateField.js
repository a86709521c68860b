import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../store/AdaptersProvider';
import { useFormatters } from '../../utils/useFormatters';
import { Field } from './Field';
import { SelectionButton } from './FieldBox';

const ICONS = { date: 'calendar-outline', time: 'time-outline' };

/** Picks a date (YYYY-MM-DD) or, with `mode="time"`, a time (HH:MM) in the platform's picker. */
export function DateField({
  label,
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  hint,
  error,
  disabled,
  onChange,
  style,
}) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function formatValue() {
    if (!value) return undefined;
    return mode === 'date' ? formatDate(value, 'full') : value;
  }

  function handleConfirm(pickedValue) {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <SelectionButton
        label={label}
        icon={ICONS[mode]}
        text={formatValue()}
        placeholder={t(`ui.placeholders.${mode}`)}
        focused={isOpen}
        invalid={Boolean(error)}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          title={label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
