import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { FormActions, SheetModal } from '../../src/components/ui';
import { useTheme } from '../../src/store/AppearanceProvider';

/** The `DatePicker` adapter as a sheet around the browser's own date or time input. */
export function PreviewDatePicker({
  mode = 'date',
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const theme = useTheme();
  const inputRef = useRef(null);

  function confirmValue() {
    if (inputRef.current.reportValidity()) onConfirm(inputRef.current.value);
  }

  const footer = (
    <FormActions
      submitLabel={t('common.actions.done')}
      onSubmit={confirmValue}
      onCancel={onCancel}
    />
  );
  return (
    <SheetModal title={title} footer={footer} onClose={onCancel}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={createInputStyle(theme)}
      />
    </SheetModal>
  );
}

const createInputStyle = ({ colors, radius, spacing, isDark }) => ({
  padding: spacing.lg,
  font: '16px system-ui',
  color: colors.text,
  colorScheme: isDark ? 'dark' : 'light',
  background: colors.field,
  border: `1px solid ${colors.border}`,
  borderRadius: radius.input,
});
