import { type FieldValues, type Path, type UseFormReturn, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FormFieldError } from '../../domain/account/formFieldError';
import { getUserMessage, UserFacingError } from '../../domain/userFacingError';
import { useServices } from '../../hooks/useServices';

export interface FormSubmission {
  submitForm(): void;
  isSubmitting: boolean;
  /** A failure that belongs to no single field. */
  errorMessage: string | undefined;
}

/** Validates the form, runs `action`, and shows its failure under the field that it names. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  action: (values: Output) => Promise<void>,
): FormSubmission {
  const { reportError } = useServices().adapters;
  const { isSubmitting, errors } = useFormState({ control: form.control });

  function showFailure(error: unknown): void {
    if (!(error instanceof UserFacingError)) reportError(error);
    const message = getUserMessage(error, 'That didn’t work. Please try again.');
    if (error instanceof FormFieldError && error.field in form.getValues()) {
      form.setError(error.field as Path<Values>, { message }, { shouldFocus: true });
    } else {
      // The message appears under the fields, where the keyboard would cover it.
      Keyboard.dismiss();
      form.setError('root', { message });
    }
  }

  return {
    submitForm() {
      if (!isSubmitting) void form.handleSubmit((values) => action(values).catch(showFailure))();
    },
    isSubmitting,
    errorMessage: errors.root?.message,
  };
}
