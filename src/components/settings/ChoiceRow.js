import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { ListRow, OptionCard, SheetModal } from '../ui';

/** A row that shows the chosen one of `options` (`{ value, label, icon }`) and lists them in a sheet. */
export function ChoiceRow({ icon, title, hint, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SheetModal visible={isOpen} title={title} subtitle={hint} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title} style={styles.options}>
          {options.map((option) => (
            <OptionCard
              key={option.value}
              icon={option.icon}
              title={option.label}
              selected={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </SheetModal>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
