import { useTranslation } from 'react-i18next';

import { Banner, SectionHeader } from '../ui';
import { ExpiryFields } from './fields/ExpiryFields';
import { FieldCard } from './fields/FieldCard';
import { HourlyLeaveFields } from './fields/HourlyLeaveFields';
import { PatternFields } from './fields/PatternFields';
import { RuleDateField } from './fields/RuleDateField';
import { SchemeFields } from './fields/SchemeFields';
import { StartingPointFields } from './fields/StartingPointFields';
import { hasOpeningBalance } from './model/ruleSetList';
import { NextGrants } from './NextGrants';
import { useRuleFormatters } from './useRuleFormatters';

const HIRE_DATE_HINT_KEYS = {
  newJob: 'rules.hireDate.newJobHint',
  earlierJob: 'rules.hireDate.earlierJobHint',
};

/** Every section of the form on one page. `storedRuleSet` is undefined for a new RuleSet. */
export function RuleSetFields({ form, storedRuleSet }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('rules.sections.hireDate.name')} />
      <DateFields form={form} />
      {form.context.opensEmployment && (
        <StartingPointSection form={form} storedRuleSet={storedRuleSet} />
      )}
      <SectionHeader title={t('rules.sections.pattern.name')} />
      <PatternFields form={form} />
      <SectionHeader title={t('rules.sections.scheme.name')} />
      <SchemeFields form={form}>
        {!form.previewQuery.error && <NextGrants query={form.previewQuery} />}
      </SchemeFields>
      <HourlyLeaveFields form={form} />
      <ExpiryFields form={form} />
    </>
  );
}

function DateFields({ form }) {
  const { t } = useTranslation();
  const { opensEmployment, kind } = form.context;
  return (
    <FieldCard>
      {!opensEmployment && (
        <RuleDateField
          form={form}
          name="effective_from"
          label={t('rules.effectiveFrom.label')}
          hint={t('rules.effectiveFrom.hint')}
        />
      )}
      {kind === 'earlierRules' && (
        <RuleDateField
          form={form}
          name="change_date"
          label={t('rules.changeDate.label')}
          hint={t('rules.changeDate.hint')}
        />
      )}
      {kind !== 'revision' && (
        <RuleDateField
          form={form}
          name="hire_date"
          label={t('rules.hireDate.label')}
          hint={t(HIRE_DATE_HINT_KEYS[kind] ?? 'rules.hireDate.correctionHint')}
        />
      )}
    </FieldCard>
  );
}

function StartingPointSection({ form, storedRuleSet }) {
  const { t } = useTranslation();
  const { formatOpeningBalance } = useRuleFormatters();
  const removesBalance =
    form.values.starting_point === 'hireDate' && storedRuleSet && hasOpeningBalance(storedRuleSet);
  return (
    <>
      <SectionHeader title={t('rules.sections.startingPoint.name')} />
      <StartingPointFields form={form} />
      {removesBalance && (
        <Banner
          variant="warning"
          message={t('rules.startingPoint.removalWarning', {
            amount: formatOpeningBalance(storedRuleSet),
          })}
        />
      )}
    </>
  );
}
