import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestPasswordReset } from '../api/auth';
import { ActionCard, AuthCard } from '../components/auth/AuthCard';
import { AuthHeader } from '../components/auth/AuthHeader';
import { EmailField } from '../components/auth/CredentialFields';
import { useAuthForm } from '../components/auth/useAuthForm';
import { Banner, GradientScreen } from '../components/ui';
import { normalizeEmail } from '../utils/textInput';

/** Requests the password reset mail. */
export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState(null);
  const form = useAuthForm({
    defaultValues: { email: route.params?.email ?? '' },
    async onSubmit(values) {
      const email = normalizeEmail(values.email);
      await requestPasswordReset({ email });
      setRecipient(email);
    },
  });

  function openResetScreen() {
    navigation.navigate('ResetPassword');
  }

  if (recipient) {
    return (
      <GradientScreen onBack={navigation.goBack}>
        <AuthHeader
          icon="mail-unread"
          title={t('auth.resetRequested.title')}
          message={t('auth.resetRequested.message', { email: recipient })}
        />
        <ActionCard
          primaryAction={{ label: t('auth.resetRequested.enterCode'), onPress: openResetScreen }}
          secondaryAction={{
            label: t('auth.resetRequested.resend'),
            onPress: () => setRecipient(null),
          }}
        >
          <Banner message={t('auth.resetRequested.hint')} />
        </ActionCard>
      </GradientScreen>
    );
  }
  return (
    <GradientScreen onBack={navigation.goBack}>
      <AuthHeader
        icon="key"
        title={t('auth.forgotPassword.title')}
        message={t('auth.forgotPassword.message')}
      />
      <AuthCard
        form={form}
        submitLabel={t('auth.forgotPassword.submit')}
        secondaryAction={{ label: t('auth.forgotPassword.haveCode'), onPress: openResetScreen }}
      >
        <EmailField control={form.control} returnKeyType="send" onSubmitEditing={form.submitForm} />
      </AuthCard>
    </GradientScreen>
  );
}
