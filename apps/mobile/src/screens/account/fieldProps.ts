import type { TextFieldProps } from '../../components/TextField';
import { MIN_PASSWORD_LENGTH } from '../../domain/account/accountForms';

export const EMAIL_FIELD_PROPS = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS offers a saved password only next to a field of this type.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  label: 'Password',
  isPassword: true,
  autoComplete: 'current-password',
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  label: 'New password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  isPassword: true,
  autoComplete: 'new-password',
} satisfies TextFieldProps;

/** Keeps the keyboard open while the focus moves to the next field. */
export const NEXT_KEY_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;
