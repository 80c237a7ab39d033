import { UserFacingError } from '../userFacingError';

/** A refusal that belongs under one field of a form. */
export class FormFieldError extends UserFacingError {
  override name = 'FormFieldError';
  readonly field: string;

  constructor(field: string, message: string) {
    super(message);
    this.field = field;
  }
}
