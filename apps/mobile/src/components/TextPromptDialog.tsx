import { type ReactElement, useState } from 'react';

import { getUserMessage } from '../domain/userFacingError';
import { DialogButtons, DialogFrame, type DialogProps } from './DialogFrame';
import { TextField, type TextFieldProps } from './TextField';

interface TextPromptFormProps {
  label: string;
  confirmLabel: string;
  initialValue?: string;
  inputProps?: Partial<TextFieldProps>;
  /** A thrown `UserFacingError` is shown under the field, and the text is kept. */
  onSubmit: (text: string) => void | Promise<void>;
  onCancel: () => void;
}

export function TextPromptDialog({
  isOpen,
  title,
  message,
  ...formProps
}: DialogProps & TextPromptFormProps): ReactElement {
  return (
    <DialogFrame isOpen={isOpen} title={title} message={message} onCancel={formProps.onCancel}>
      <TextPromptForm {...formProps} />
    </DialogFrame>
  );
}

function TextPromptForm({
  label,
  confirmLabel,
  initialValue = '',
  inputProps,
  onSubmit,
  onCancel,
}: TextPromptFormProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitText(): Promise<void> {
    if (isSubmitting) return;
    setIsSubmitting(true);
    try {
      await onSubmit(text);
    } catch (error) {
      setErrorMessage(getUserMessage(error, 'That didn’t work. Please try again.'));
    }
    setIsSubmitting(false);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  return (
    <>
      <TextField
        autoFocus
        returnKeyType="done"
        label={label}
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={() => void submitText()}
        {...inputProps}
      />
      <DialogButtons
        confirmLabel={confirmLabel}
        isLoading={isSubmitting}
        onConfirm={() => void submitText()}
        onCancel={onCancel}
      />
    </>
  );
}
