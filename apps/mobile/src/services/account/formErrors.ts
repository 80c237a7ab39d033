import { ApiError, hasErrorCode } from '../../api/apiError';
import { FormFieldError } from '../../domain/account/formFieldError';

/** Rethrows `error`, as a `FormFieldError` if the server refused the value of one field. */
export function throwFormError(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  if (error.code === 'email_taken') throw new FormFieldError('email', error.message);
  if (error.code === 'invalid_reset_code') throw new FormFieldError('code', error.message);
  if (error.code === 'invalid_field' && error.details.field) {
    throw new FormFieldError(
      error.details.field,
      'The server didn’t accept this. Check for typos.',
    );
  }
  throw error;
}

/** Like `throwFormError`, for a form that asks the signed-in user for their password. */
export function throwPasswordFormError(error: unknown, passwordField: string): never {
  if (!hasErrorCode(error, 'invalid_credentials')) throwFormError(error);
  throw new FormFieldError(passwordField, 'That password isn’t right.');
}
