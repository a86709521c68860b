import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppText, GradientCard, Logo } from '../ui';
import { BalancePreview } from './BalancePreview';
import { ExpiryFields } from './fields/ExpiryFields';
import { FieldCard } from './fields/FieldCard';
import { HourlyLeaveFields } from './fields/HourlyLeaveFields';
import { PatternFields } from './fields/PatternFields';
import { RuleDateField } from './fields/RuleDateField';
import { SchemeFields } from './fields/SchemeFields';
import { StartingPointFields } from './fields/StartingPointFields';
import { NextGrants } from './NextGrants';

const LOGO_SIZE = 52;

const STEP_COMPONENTS = {
  hireDate: HireDateStep,
  pattern: PatternFields,
  scheme: SchemeStep,
  limits: LimitsStep,
  startingPoint: StartingPointStep,
};

/** The question and fields of one of the form's `SECTIONS`. */
export function OnboardingStep({ form, section }) {
  const { t } = useTranslation();
  const StepFields = STEP_COMPONENTS[section];
  return (
    <>
      {section === 'hireDate' && <WelcomeCard />}
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {t(`rules.sections.${section}.question`)}
        </AppText>
        <AppText color="textSecondary">{t(`rules.sections.${section}.description`)}</AppText>
      </View>
      <StepFields form={form} />
    </>
  );
}

function WelcomeCard() {
  const { t } = useTranslation();
  return (
    <GradientCard style={styles.welcome}>
      <Logo size={LOGO_SIZE} />
      <View style={styles.welcomeText}>
        <AppText variant="heading">{t('rules.onboarding.welcome')}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {t('rules.onboarding.introduction')}
        </AppText>
      </View>
    </GradientCard>
  );
}

function HireDateStep({ form }) {
  const { t } = useTranslation();
  return (
    <FieldCard>
      <RuleDateField
        form={form}
        name="hire_date"
        label={t('rules.hireDate.label')}
        hint={t('rules.hireDate.hint')}
      />
    </FieldCard>
  );
}

function SchemeStep({ form }) {
  return (
    <SchemeFields form={form}>
      <NextGrants query={form.scheduleQuery} />
    </SchemeFields>
  );
}

function LimitsStep({ form }) {
  return (
    <>
      <HourlyLeaveFields form={form} />
      <ExpiryFields form={form} />
    </>
  );
}

function StartingPointStep({ form }) {
  const { previewQuery, draftRuleSets } = form;
  return (
    <>
      <StartingPointFields form={form} />
      <BalancePreview query={previewQuery} startDate={draftRuleSets?.[0].effective_from} />
      {previewQuery.data && <NextGrants query={previewQuery} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginTop: SPACING.sm, marginBottom: SPACING.xs },
  welcome: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl },
  welcomeText: { flex: 1, gap: SPACING.xxs },
});
