import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { playHaptic } from '../../utils/haptics';

function getErrorFieldName({ code, details }) {
  // The API does not say which of the two credentials is wrong.
  return code === 'invalid_credentials' ? 'password' : details?.field;
}

/**
 * A form whose `onSubmit` calls the API. A refusal appears beside the field that it concerns;
 * any other failure becomes `submitError`.
 */
export function useAuthForm({ defaultValues, onSubmit }) {
  const form = useForm({ defaultValues });
  const [submitError, setSubmitError] = useState(null);
  const { isSubmitting } = form.formState;

  async function submitValues(values) {
    setSubmitError(null);
    try {
      await onSubmit(values);
    } catch (error) {
      playHaptic('error');
      const fieldName = getErrorFieldName(error);
      if (fieldName in defaultValues) form.setError(fieldName, { message: error.message });
      else setSubmitError(error);
    }
  }

  async function submitForm() {
    // The keyboard's return key stays active while the button is disabled.
    if (!isSubmitting) await form.handleSubmit(submitValues)();
  }

  function clearErrors() {
    form.clearErrors();
    setSubmitError(null);
  }

  const { control, getValues, setFocus } = form;
  return { control, getValues, setFocus, isSubmitting, submitError, submitForm, clearErrors };
}
