import { useTranslation } from 'react-i18next';

import { normalizeEmail } from '../../utils/textInput';
import { FormField, TextField } from '../ui';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

function VerbatimField(fieldProps) {
  return (
    <FormField component={TextField} autoCapitalize="none" autoCorrect={false} {...fieldProps} />
  );
}

/** The `email` field of a react-hook-form `control`. */
export function EmailField(fieldProps) {
  const { t } = useTranslation();

  function validateEmail(text) {
    const email = normalizeEmail(text);
    if (!email) return t('auth.errors.emailRequired');
    return EMAIL_PATTERN.test(email) || t('auth.errors.emailInvalid');
  }

  return (
    <VerbatimField
      name="email"
      label={t('auth.fields.email')}
      icon="mail-outline"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      rules={{ validate: validateEmail }}
      {...fieldProps}
    />
  );
}

/** The `password` field of a react-hook-form `control`. `isNew` applies the minimum length. */
export function PasswordField({ isNew, ...fieldProps }) {
  const { t } = useTranslation();

  function validatePassword(password) {
    // The server counts code points, not UTF-16 units.
    const { length } = [...password];
    if (length === 0) return t('auth.errors.passwordRequired');
    if (isNew && length < MIN_PASSWORD_LENGTH) {
      return t('auth.errors.passwordTooShort', { limit: MIN_PASSWORD_LENGTH });
    }
    return (
      length <= MAX_PASSWORD_LENGTH ||
      t('auth.errors.passwordTooLong', { limit: MAX_PASSWORD_LENGTH })
    );
  }

  return (
    <VerbatimField
      name="password"
      icon="lock-closed-outline"
      hint={isNew ? t('auth.fields.passwordHint', { limit: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      rules={{ validate: validatePassword }}
      {...fieldProps}
    />
  );
}

/** The `code` field of a react-hook-form `control`. */
export function ResetCodeField(fieldProps) {
  const { t } = useTranslation();

  return (
    <VerbatimField
      name="code"
      label={t('auth.fields.code')}
      icon="key-outline"
      placeholder={t('auth.fields.codePlaceholder')}
      autoCapitalize="characters"
      autoComplete="one-time-code"
      rules={{ validate: (text) => text.trim() !== '' || t('auth.errors.codeRequired') }}
      {...fieldProps}
    />
  );
}
