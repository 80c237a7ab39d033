import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AppButton } from '../../components/AppButton';
import { FormTextField } from '../../components/FormTextField';
import { IconBadge } from '../../components/IconBadge';
import { MailIcon } from '../../components/icons';
import { resetConfirmationSchema } from '../../domain/account/accountForms';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { AccountForm } from './AccountForm';
import { NEW_PASSWORD_FIELD_PROPS, NEXT_KEY_PROPS } from './fieldProps';
import { FormIntroduction } from './FormIntroduction';
import { useCloseScreen } from './useCloseScreen';
import { useFormSubmission } from './useFormSubmission';

interface ResetCodeFormProps {
  email: string;
}

export function ResetCodeForm({ email }: ResetCodeFormProps): ReactElement {
  const { account, toasts } = useServices();
  const runAction = useActionRunner();
  const closeScreen = useCloseScreen();
  const form = useForm({
    resolver: zodResolver(resetConfirmationSchema),
    defaultValues: { code: '', newPassword: '' },
  });
  const submission = useFormSubmission(form, async (values) => {
    await account.resetPassword({ ...values, email });
    toasts.showToast({ message: 'Password changed' });
    closeScreen();
  });

  async function resendCode(): Promise<void> {
    await account.sendResetCode(email);
    toasts.showToast({ message: 'A new code is on its way' });
  }

  return (
    <AccountForm
      submission={submission}
      submitLabel="Set password and sign in"
      secondaryActions={
        <AppButton
          label="Send a new code"
          variant="plain"
          size="small"
          onPress={() => runAction(resendCode)}
        />
      }
    >
      <FormIntroduction
        picture={<IconBadge icon={MailIcon} />}
        title="Check your email"
        message={`If ${email} has an account, we’ve sent it a code. It works for 15 minutes.`}
      />
      <FormTextField
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
    </AccountForm>
  );
}
