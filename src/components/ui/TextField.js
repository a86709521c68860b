import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/typography';
import { useStyles, useTheme } from '../../store/AppearanceProvider';
import { AppText } from './AppText';
import { Field } from './Field';
import { FieldBox } from './FieldBox';
import { IconButton } from './IconButton';

/**
 * A labelled text input; `onChange` receives the text. `secureTextEntry` adds a show-password
 * button. Other props, `ref` included, go to the `TextInput`.
 */
export function TextField({
  label,
  icon,
  suffix,
  hint,
  error,
  disabled = false,
  secureTextEntry = false,
  onChange,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <FieldBox icon={icon} focused={isFocused} invalid={Boolean(error)}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          editable={!disabled}
          secureTextEntry={secureTextEntry && !isPasswordVisible}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            !inputProps.value && styles.placeholder,
            disabled && styles.disabled,
          ]}
          {...inputProps}
        />
        {suffix ? (
          <AppText
            variant="footnote"
            color="textSecondary"
            style={inputProps.multiline && styles.multilineSuffix}
          >
            {suffix}
          </AppText>
        ) : null}
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'ui.hidePassword' : 'ui.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.passwordButton}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const createStyles = ({ colors, sizes, spacing, typography }) =>
  StyleSheet.create({
    input: {
      ...typography.input,
      flex: 1,
      alignSelf: 'stretch',
      minWidth: sizes.touchTarget,
      paddingHorizontal: 0,
      paddingVertical: spacing.md + spacing.xxs,
      color: colors.text,
      // FieldBox draws the focus ring.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { maxHeight: 3 * sizes.field, textAlignVertical: 'top' },
    multilineSuffix: { alignSelf: 'flex-end', paddingVertical: spacing.md + spacing.xxs },
    placeholder: typography.placeholder,
    disabled: { color: colors.textMuted },
    passwordButton: { marginHorizontal: -spacing.md },
  });
