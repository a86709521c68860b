import { Keyboard, StyleSheet, View } from 'react-native';

import { useStyles } from '../../store/AppearanceProvider';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The outlined box that text, picker and date fields share. */
export function FieldBox({ icon, focused, invalid, children, ...viewProps }) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[
        styles.box,
        focused && styles.focused,
        invalid && styles.invalid,
        focused && invalid && styles.focusedInvalid,
      ]}
      {...viewProps}
    >
      {icon ? <Icon name={icon} size={18} color={focused ? 'accent' : 'textMuted'} /> : null}
      {children}
    </View>
  );
}

/** A `FieldBox` that shows the chosen `text`, or else `placeholder`, and a drop-down arrow. */
export function SelectionBox({ text, placeholder, ...boxProps }) {
  const styles = useStyles(createStyles);
  return (
    <FieldBox {...boxProps}>
      <AppText
        variant={text ? 'input' : 'placeholder'}
        color={text ? 'text' : 'textMuted'}
        style={styles.selection}
      >
        {text ?? placeholder}
      </AppText>
      <Icon name="chevron-down" size={18} color="textMuted" />
    </FieldBox>
  );
}

/** A `SelectionBox` that opens a picker. Screen readers hear its `label` and its `text`. */
export function SelectionButton({ label, disabled, onPress, ...boxProps }) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <AppPressable
      label={[label, boxProps.text].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={handlePress}
    >
      <SelectionBox {...boxProps} />
    </AppPressable>
  );
}

const createStyles = ({ colors, radius, sizes, spacing, tones }) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm + spacing.xxs,
      minHeight: sizes.field,
      paddingHorizontal: spacing.md + spacing.xxs,
      backgroundColor: colors.field,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      borderRadius: radius.input,
    },
    focused: { borderColor: colors.accent, boxShadow: `0px 0px 0px 1px ${colors.accent}` },
    invalid: { borderColor: tones.danger.text },
    focusedInvalid: { boxShadow: `0px 0px 0px 1px ${tones.danger.text}` },
    selection: { flex: 1, paddingVertical: spacing.sm },
  });
