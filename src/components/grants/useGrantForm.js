import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useCreateGrant, useUpdateGrant } from '../../api/grants';
import { useAdapters } from '../../store/AdaptersProvider';
import { useToday } from '../../store/TodayProvider';
import { playHaptic } from '../../utils/haptics';
import { findReplacedGrant, toFormValues, toGrantFields } from './grantFormValues';

const DATE_ERROR_CODES = ['date_before_rules', 'date_conflict'];

/**
 * The state of the form that changes a manual `grant`, overrides an automatic one or, without
 * `grant`, adds one. `grants` is the whole list. `onSaved` is called after a successful save.
 * With `hasFixedDate` the form has no date field, so an error about the date becomes `saveError`.
 */
export function useGrantForm({ grant, grants, hasFixedDate, onSaved }) {
  const today = useToday();
  const { createId } = useAdapters();
  const createGrant = useCreateGrant();
  const updateGrant = useUpdateGrant();
  const [id] = useState(() => (grant?.source === 'manual' ? grant.id : createId()));
  const [saveError, setSaveError] = useState(null);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: toFormValues(grant, today),
  });
  const { isDirty, isSubmitting } = formState;
  const [enteredDate, loadedUpdatedAt] = useWatch({ control, name: ['date', 'updatedAt'] });
  // A rule edit can move an override. Saved on its former date, it would become an extra grant.
  const date = hasFixedDate ? grant.date : enteredDate;
  const hasNewerVersion = grant !== undefined && grant.updated_at !== loadedUpdatedAt;

  useEffect(() => {
    // The form may have opened on a cached grant that another phone has since changed.
    if (hasNewerVersion && !isDirty) reset(toFormValues(grant));
  }, [grant, hasNewerVersion, isDirty, reset]);

  function saveGrant(values) {
    const fields = { id, ...toGrantFields({ ...values, date }) };
    // A create that timed out may have been stored, in which case saving again changes that grant.
    const updatedAt = values.updatedAt ?? grants.find((other) => other.id === id)?.updated_at;
    return updatedAt
      ? updateGrant.mutateAsync({ ...fields, updated_at: updatedAt })
      : createGrant.mutateAsync(fields);
  }

  function showSaveError(error) {
    playHaptic('error');
    if (!hasFixedDate && DATE_ERROR_CODES.includes(error.code)) {
      setError('date', { message: error.details.explanation ?? error.message });
    } else {
      setSaveError(error);
    }
  }

  const submitForm = handleSubmit((values) => {
    setSaveError(null);
    return saveGrant(values).then(onSaved, showSaveError);
  });

  function loadLatestVersion() {
    setSaveError(null);
    reset(toFormValues(grant, today));
  }

  return {
    control,
    isDirty,
    isSubmitting,
    saveError,
    replacedGrant: findReplacedGrant(grants, id, date),
    submitForm,
    loadLatestVersion,
  };
}
