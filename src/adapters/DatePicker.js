import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { FormActions, SheetModal } from '../components/ui';
import { useTheme } from '../store/AppearanceProvider';
import { useToday } from '../store/TodayProvider';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const DEFAULT_TIME = '09:00';

/** The native pickers work in the phone's time zone, where noon exists on every date. */
function toLocalDateTime(date, time = '12:00') {
  return date ? moment(`${date}T${time}`).toDate() : undefined;
}

function formatSelection(selection, mode) {
  return moment(selection).format(VALUE_FORMATS[mode]);
}

function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

function useNativePickerProps({ mode, value, minimumDate, maximumDate }) {
  const today = useToday();

  if (mode === 'time') return { mode, value: toLocalDateTime(today, value || DEFAULT_TIME) };
  return {
    mode,
    value: toLocalDateTime(clampDate(value || today, minimumDate, maximumDate)),
    minimumDate: toLocalDateTime(minimumDate),
    maximumDate: toLocalDateTime(maximumDate),
  };
}

function AndroidDatePicker({ mode = 'date', onConfirm, onCancel, ...valueProps }) {
  const nativeProps = useNativePickerProps({ mode, ...valueProps });
  const confirmSelection = useEffectEvent((selection) =>
    onConfirm(formatSelection(selection, mode)),
  );
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...nativeProps,
      is24Hour: true,
      onValueChange: (_event, selection) => confirmSelection(selection),
      onDismiss: onCancel,
    }),
  );

  // Opened once: opening it again on a later render would reset the user's selection.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosDatePicker({ mode = 'date', title, onConfirm, onCancel, ...valueProps }) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const nativeProps = useNativePickerProps({ mode, ...valueProps });
  const [selection, setSelection] = useState(nativeProps.value);

  const footer = (
    <FormActions
      submitLabel={t('common.actions.done')}
      onSubmit={() => onConfirm(formatSelection(selection, mode))}
      onCancel={onCancel}
    />
  );
  return (
    <SheetModal title={title} footer={footer} onClose={onCancel}>
      <DateTimePicker
        {...nativeProps}
        value={selection}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, nextSelection) => setSelection(nextSelection)}
        style={styles.picker}
      />
    </SheetModal>
  );
}

/**
 * The platform's date or time picker, open for as long as it is mounted. Its props are `mode`
 * ('date' or 'time'), `title`, `value`, `minimumDate`, `maximumDate`, `onConfirm(value)` and
 * `onCancel`. A value is `YYYY-MM-DD` or `HH:MM`.
 */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
