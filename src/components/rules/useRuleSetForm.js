import { useState } from 'react';
import { get, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReplaceRules } from '../../api/rules';
import { playHaptic } from '../../utils/haptics';
import { useFormatters } from '../../utils/useFormatters';
import { resolveValues } from './model/draft';
import { findFieldSection, findFirstSection } from './model/sections';
import { findViolations } from './model/validation';
import { useRuleSetDraft } from './useRuleSetDraft';

/**
 * The form for one RuleSet. Its result is the `form` prop of every component in `fields/`.
 * @param {import('../../api/rules').Rules} options.rules The list and version that a save replaces.
 */
export function useRuleSetForm({ rules, ruleSetId, opensEmployment, kind, defaultValues }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const replaceRules = useReplaceRules();
  const [saveError, setSaveError] = useState(null);
  const form = useForm({
    mode: 'onTouched',
    defaultValues,
    // Newer rules replace only the values that the user has not changed.
    values: defaultValues,
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { dirtyFields, errors, isDirty, isSubmitted } = form.formState;
  const draft = useRuleSetDraft(useWatch({ control }), {
    ruleSets: rules.rule_sets,
    ruleSetId,
    opensEmployment,
    kind,
  });

  function validateField(name, enteredValues) {
    const values = resolveValues(enteredValues, draft.context);
    const violation = findViolations(values, draft.context)[name];
    if (!violation) return true;
    const { code, date, ...params } = violation;
    return t(`rules.errors.${code}`, { ...params, date: date && formatDate(date) });
  }

  /** Returns the props that bind a `FormField`, or `useController`, to the field `name`. */
  function bindField(name) {
    const validate = (_value, enteredValues) => validateField(name, enteredValues);
    // A change to one field can resolve the error shown on another.
    const deps = draft.invalidFields.filter((field) => get(errors, field));
    return { control, name, rules: { validate, deps } };
  }

  function changeValues(changes) {
    form.setValues(changes, { shouldDirty: true });
    form.trigger(Object.keys(errors));
  }

  /** Validates the fields on screen, and calls `onValid` if they pass. */
  function submitFields(onValid) {
    return form.handleSubmit(onValid, () => playHaptic('error'))();
  }

  /** `submitFields`, after which the next step's fields are not validated on every keystroke. */
  async function submitStep(onValid) {
    if (!(await submitFields(() => true))) return;
    form.reset(undefined, { keepValues: true, keepDirty: true });
    onValid();
  }

  function reportSaveError(error, onFieldRefused) {
    playHaptic('error');
    const index = draft.draftRuleSets.findIndex(({ id }) => id === ruleSetId);
    const name = (error.details.field ?? '').replace(`rule_sets.${index}.`, '');
    const section = findFieldSection(name, draft.values);
    if (!section) {
      setSaveError(error);
      return;
    }
    form.setError(name, { message: error.message });
    onFieldRefused?.(section);
  }

  /** `onFieldRefused` receives the section in which the server's refusal is shown. */
  function saveRules({ onSaved, onFieldRefused }) {
    return submitFields(async () => {
      if (!draft.draftRuleSets) return;
      setSaveError(null);
      try {
        const result = await replaceRules.mutateAsync({ ...rules, rule_sets: draft.draftRuleSets });
        playHaptic('success');
        onSaved?.(result);
      } catch (error) {
        reportSaveError(error, onFieldRefused);
      }
    });
  }

  return {
    ...draft,
    control,
    dirtyFields,
    errors,
    isDirty,
    invalidSection: isSubmitted ? findFirstSection(Object.keys(errors), draft.values) : null,
    isSaving: replaceRules.isPending,
    saveError,
    bindField,
    changeValues,
    clearSaveError: () => setSaveError(null),
    saveRules,
    submitStep,
  };
}
