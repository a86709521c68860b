import { useTranslation } from 'react-i18next';

import { confirmPasswordReset } from '../api/auth';
import { AuthCard } from '../components/auth/AuthCard';
import { AuthHeader } from '../components/auth/AuthHeader';
import { PasswordField, ResetCodeField } from '../components/auth/CredentialFields';
import { useAuthForm } from '../components/auth/useAuthForm';
import { GradientScreen } from '../components/ui';
import { useSession } from '../store/SessionProvider';

/** Sets a new password with the code of the mailed link, or with a pasted one. */
export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const linkCode = route.params?.code ?? '';

  return (
    <GradientScreen onBack={navigation.goBack}>
      <AuthHeader
        icon="lock-closed"
        title={t('auth.resetPassword.title')}
        message={t('auth.resetPassword.message')}
      />
      {/* A newer link starts the form again with its own code. */}
      <ResetPasswordForm key={linkCode} linkCode={linkCode} navigation={navigation} />
    </GradientScreen>
  );
}

function ResetPasswordForm({ linkCode, navigation }) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const form = useAuthForm({
    defaultValues: { code: linkCode, password: '' },
    async onSubmit({ code, password }) {
      await confirmPasswordReset({ code, password });
      // Leaving the screen discards its link, which the next session would otherwise reopen.
      navigation.popToTop();
      signOut({ endReason: 'passwordChanged' });
    },
  });

  const newLinkAction = {
    label: t('auth.resetPassword.requestNewLink'),
    onPress: () => navigation.popTo('ForgotPassword'),
  };
  return (
    <AuthCard
      form={form}
      submitLabel={t('auth.resetPassword.submit')}
      secondaryAction={newLinkAction}
    >
      <ResetCodeField
        control={form.control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        label={t('auth.fields.newPassword')}
        isNew
        onSubmitEditing={form.submitForm}
      />
    </AuthCard>
  );
}
