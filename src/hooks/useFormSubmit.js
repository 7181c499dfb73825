import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { setFieldErrors } from '../utils/fieldErrors';

/** Connects a react-hook-form `form` to its submit button, and shows a 422 `error` at the form's fields. */
export function useFormSubmit({ form, onSubmit, error }) {
  const { control, getValues, handleSubmit, setError } = form;
  const { errors, isSubmitted, isSubmitting } = useFormState({ control });

  useEffect(() => {
    if (error) {
      // An error on a name that the form lacks could be neither seen nor cleared.
      setFieldErrors(error, (name, fieldError) => name in getValues() && setError(name, fieldError));
    }
  }, [error, getValues, setError]);

  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    return onSubmit(values);
  });

  return { submitForm, isSubmitting, hasFieldErrors: isSubmitted && Object.keys(errors).length > 0 };
}
