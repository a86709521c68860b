import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signIn, signUp } from '../api/auth';
import { AuthCard } from '../components/auth/AuthCard';
import { BrandHeader } from '../components/auth/BrandHeader';
import { EmailField, PasswordField } from '../components/auth/CredentialFields';
import { SessionEndBanner } from '../components/auth/SessionEndBanner';
import { useAuthForm } from '../components/auth/useAuthForm';
import { GradientScreen, SegmentedControl } from '../components/ui';
import { useSession } from '../store/SessionProvider';
import { normalizeEmail } from '../utils/textInput';

const MODES = ['signIn', 'signUp'];

/** Signs in to an account or creates one. */
export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { startSession } = useSession();
  const [mode, setMode] = useState('signIn');
  const isSignUp = mode === 'signUp';
  const form = useAuthForm({
    defaultValues: { email: '', password: '' },
    onSubmit: authenticateUser,
  });

  async function authenticateUser({ email, password }) {
    const login = { email: normalizeEmail(email), password };
    const tz = getCalendars()[0].timeZone ?? undefined;
    await startSession(await (isSignUp ? signUp({ ...login, tz }) : signIn(login)));
  }

  function changeMode(nextMode) {
    setMode(nextMode);
    form.clearErrors();
  }

  const forgotPasswordAction = {
    label: t('auth.forgotPassword.link'),
    onPress: () => navigation.navigate('ForgotPassword', { email: form.getValues('email') }),
  };
  return (
    <GradientScreen>
      <BrandHeader />
      <SegmentedControl
        label={t('auth.modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`auth.modes.${value}`) }))}
        value={mode}
        disabled={form.isSubmitting}
        onChange={changeMode}
      />
      <AuthCard
        form={form}
        submitLabel={t(`auth.submit.${mode}`)}
        secondaryAction={isSignUp ? undefined : forgotPasswordAction}
      >
        <SessionEndBanner />
        <EmailField
          control={form.control}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          label={t('auth.fields.password')}
          isNew={isSignUp}
          onSubmitEditing={form.submitForm}
        />
      </AuthCard>
    </GradientScreen>
  );
}
