import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useStyles } from '../../store/AppearanceProvider';
import { DISABLED_OPACITY } from './AppPressable';
import { Button } from './Button';
import { Field } from './Field';
import { SelectionBox, SelectionButton } from './FieldBox';
import { SheetModal } from './SheetModal';

/** Picks one of `options` (`{ value, label }`): a wheel in a sheet on iOS, else a drop-down. */
export function PickerField({ label, icon, hint, error, style, ...pickerProps }) {
  const { t } = useTranslation();
  const { options, value } = pickerProps;
  const boxProps = {
    icon,
    text: options.find((option) => option.value === value)?.label,
    placeholder: t('ui.select'),
    invalid: Boolean(error),
  };
  const Control = Platform.OS === 'ios' ? WheelControl : DropdownControl;
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Control label={label} boxProps={boxProps} {...pickerProps} />
    </Field>
  );
}

function WheelControl({ label, boxProps, options, value, disabled, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);

  function confirmSelection() {
    // Without a value the wheel rests on the first option and reports no change.
    if (boxProps.text === undefined) onChange(options[0].value);
    setIsOpen(false);
  }

  return (
    <>
      <SelectionButton
        label={label}
        disabled={disabled}
        focused={isOpen}
        onPress={() => setIsOpen(true)}
        {...boxProps}
      />
      <SheetModal
        visible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.actions.done')} onPress={confirmSelection} />}
      >
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(_, index) => onChange(options[index].value)}
          itemStyle={styles.wheelItem}
        >
          {options.map((option) => (
            <Picker.Item key={String(option.value)} label={option.label} value={option.value} />
          ))}
        </Picker>
      </SheetModal>
    </>
  );
}

function DropdownControl({ label, boxProps, options, value, disabled, onChange }) {
  const styles = useStyles(createStyles);
  // Without a value, a placeholder holds the selection so that choosing the first option is a change.
  const placeholder = { label: boxProps.placeholder, value: '', enabled: false };
  const items = boxProps.text === undefined ? [placeholder, ...options] : options;
  return (
    <View style={disabled && styles.disabled}>
      <SelectionBox aria-hidden {...boxProps} />
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        enabled={!disabled}
        selectedValue={boxProps.text === undefined ? placeholder.value : value}
        onValueChange={(_, index) => onChange(items[index].value)}
        style={styles.dropdown}
      >
        {items.map((item) => (
          <Picker.Item key={String(item.value)} style={styles.dropdownItem} {...item} />
        ))}
      </Picker>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    wheelItem: { color: colors.text },
    // The native control cannot take the field's look, so it lies invisible on top of the box.
    // Android's screen reader skips a view whose opacity is exactly 0.
    dropdown: { position: 'absolute', width: '100%', height: '100%', opacity: 0.002 },
    dropdownItem: { color: colors.text, backgroundColor: colors.card },
    disabled: { opacity: DISABLED_OPACITY },
  });
