import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { useAdapters } from '../../store/AdaptersProvider';
import { useToday } from '../../store/TodayProvider';
import { useFormatters } from '../../utils/useFormatters';
import { Banner, FormActions, IconButton, Screen, showToast, useDiscardGuard } from '../ui';
import { DeleteRuleSetDialog } from './DeleteRuleSetDialog';
import { copyFormValues, toFormValues } from './model/formValues';
import { findApplicableRuleSet, findEmployment } from './model/ruleSetList';
import { RecalculationBanner } from './RecalculationBanner';
import { RuleSetFields } from './RuleSetFields';
import { SaveErrorBanner } from './SaveErrorBanner';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useRuleSetForm } from './useRuleSetForm';

function useEditorForm({ rules, storedRuleSet, kind }) {
  const today = useToday();
  const [newId] = useState(useAdapters().createId);
  const options = storedRuleSet
    ? {
        ruleSetId: storedRuleSet.id,
        opensEmployment: findEmployment(rules.rule_sets, storedRuleSet.id)[0] === storedRuleSet,
        defaultValues: toFormValues(storedRuleSet),
      }
    : {
        ruleSetId: newId,
        opensEmployment: kind !== 'revision',
        defaultValues: copyFormValues(findApplicableRuleSet(rules.rule_sets, today), kind),
      };
  return useRuleSetForm({ rules, kind, ...options });
}

/**
 * Edits `storedRuleSet`, or adds a RuleSet of `kind`, which `FormContext` describes.
 * `onLoadLatest` replaces `rules`; the fields that the user has changed keep their values.
 */
export function RuleSetEditor({ rules, storedRuleSet, kind, onLoadLatest, onClose }) {
  const { t } = useTranslation();
  const { formatBalance } = useFormatters();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const form = useEditorForm({ rules, storedRuleSet, kind });
  const { discardDialog, disableGuard } = useDiscardGuard(form.isDirty);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  function closeAfterWrite(message, { balance }) {
    const detail = t('rules.editor.newBalance', { balance: formatBalance(balance) });
    showToast({ message, detail });
    setIsDeleteDialogOpen(false);
    disableGuard();
    onClose();
  }

  function saveRules() {
    Keyboard.dismiss();
    return form.saveRules({
      onSaved: (result) => closeAfterWrite(t('rules.editor.saved'), result),
    });
  }

  function loadLatest() {
    setIsDeleteDialogOpen(false);
    form.clearSaveError();
    return onLoadLatest();
  }

  // Above the keyboard, a small screen has no room for both the banner and the focused field.
  const hasStatusBanner = isOnline && !isKeyboardVisible;
  const deleteButton = !kind && rules.rule_sets.length > 1 && (
    <IconButton
      variant="danger"
      icon="trash-outline"
      label={t('rules.delete.action')}
      disabled={!isOnline || form.isSaving}
      onPress={() => setIsDeleteDialogOpen(true)}
    />
  );
  const footer = (
    <>
      {hasStatusBanner && (
        <StatusBanner form={form} onRetry={saveRules} onLoadLatest={loadLatest} />
      )}
      <FormActions
        pending={form.isSaving}
        disabled={!isOnline || form.isAwaitingSchedule}
        onSubmit={saveRules}
        onCancel={onClose}
      />
    </>
  );

  return (
    <Screen
      title={kind ? t(`rules.kinds.${kind}.title`) : t('rules.editor.title')}
      onBack={onClose}
      action={deleteButton}
      footer={footer}
    >
      <RuleSetFields form={form} storedRuleSet={storedRuleSet} />
      {discardDialog}
      {isDeleteDialogOpen && (
        <DeleteRuleSetDialog
          rules={rules}
          ruleSet={storedRuleSet}
          onDeleted={(result) => closeAfterWrite(t('rules.editor.deleted'), result)}
          onLoadLatest={loadLatest}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

function StatusBanner({ form, ...errorHandlers }) {
  const { t } = useTranslation();
  const { invalidSection, saveError, isAwaitingSchedule, scheduleQuery, previewQuery } = form;
  // The form is long, so the field that shows the error may be scrolled out of view.
  if (invalidSection) {
    const section = t(`rules.sections.${invalidSection}.name`);
    return <Banner variant="error" message={t('rules.editor.checkSection', { section })} />;
  }
  if (saveError) return <SaveErrorBanner error={saveError} {...errorHandlers} />;
  return <RecalculationBanner previewQuery={isAwaitingSchedule ? scheduleQuery : previewQuery} />;
}
