import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { useIsOnline } from '../api/connectivity';
import { DEFAULT_FORM_VALUES } from '../components/rules/model/formValues';
import { SECTIONS } from '../components/rules/model/sections';
import { OnboardingStep } from '../components/rules/OnboardingStep';
import { useRuleSetForm } from '../components/rules/useRuleSetForm';
import {
  AppText,
  Banner,
  Button,
  DoubleTapGuard,
  ErrorBanner,
  ProgressBar,
  Screen,
} from '../components/ui';
import { useAdapters } from '../store/AdaptersProvider';
import { useSession } from '../store/SessionProvider';

const EMPTY_RULES = { rule_sets: [], updated_at: null };
const QUESTION_FIELDS_BY_SECTION = {
  limits: 'round_up_daily_hours',
  startingPoint: 'grant_answer',
};

/** Asks for the first RuleSet in five steps. The navigator leaves it once that is saved. */
export function OnboardingScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [ruleSetId] = useState(useAdapters().createId);
  const [stepIndex, setStepIndex] = useStepIndex();
  const form = useRuleSetForm({
    rules: EMPTY_RULES,
    ruleSetId,
    opensEmployment: true,
    defaultValues: DEFAULT_FORM_VALUES,
  });
  const progress = { step: stepIndex + 1, stepCount: SECTIONS.length };
  const section = SECTIONS[stepIndex];
  const isFirstStep = stepIndex === 0;

  const continueActions = (
    <>
      <Button
        label={t('common.actions.continue')}
        onPress={() => form.submitStep(() => setStepIndex(stepIndex + 1))}
      />
      {isFirstStep && (
        <Button compact variant="text" label={t('common.actions.signOut')} onPress={signOut} />
      )}
    </>
  );
  const finishActions = (
    <FinishActions
      form={form}
      onFieldRefused={(section) => setStepIndex(SECTIONS.indexOf(section))}
    />
  );

  return (
    // Each step mounts like a new screen: scrolled to the top, and guarded against a double tap.
    <DoubleTapGuard key={stepIndex}>
      <Screen
        title={
          <ProgressBar
            label={t('rules.onboarding.progressLabel', progress)}
            value={progress.step}
            max={progress.stepCount}
          />
        }
        action={
          <AppText variant="footnote" color="textSecondary">
            {t('rules.onboarding.progress', progress)}
          </AppText>
        }
        onBack={isFirstStep ? undefined : () => setStepIndex(stepIndex - 1)}
        footer={
          <>
            <UnansweredQuestionBanner errors={form.errors} section={section} />
            {progress.step < progress.stepCount ? continueActions : finishActions}
          </>
        }
      >
        <OnboardingStep form={form} section={section} />
      </Screen>
    </DoubleTapGuard>
  );
}

/** The index of the step on screen, which Android's back button lowers. */
function useStepIndex() {
  const [stepIndex, setStepIndex] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  return [stepIndex, setStepIndex];
}

/** A text field with an error takes the focus and scrolls into view, but a question cannot. */
function UnansweredQuestionBanner({ errors, section }) {
  const { t } = useTranslation();
  if (!errors[QUESTION_FIELDS_BY_SECTION[section]]) return null;
  return <Banner variant="error" message={t('rules.onboarding.unanswered')} />;
}

function FinishActions({ form, onFieldRefused }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const saveRules = () => form.saveRules({ onFieldRefused });

  return (
    <>
      <ErrorBanner error={form.saveError} onRetry={saveRules} />
      <Button
        label={t('rules.onboarding.finish')}
        pending={form.isSaving}
        disabled={!isOnline || form.isAwaitingSchedule}
        onPress={saveRules}
      />
    </>
  );
}
