import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../../components/FormTextField';
import { IconBadge } from '../../components/IconBadge';
import { KeyRoundIcon } from '../../components/icons';
import { resetRequestSchema } from '../../domain/account/accountForms';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { AccountForm } from './AccountForm';
import { EMAIL_FIELD_PROPS } from './fieldProps';
import { FormIntroduction } from './FormIntroduction';
import { ResetCodeForm } from './ResetCodeForm';
import { useFormSubmission } from './useFormSubmission';

export function PasswordResetScreen({ route }: RootScreenProps<'PasswordReset'>): ReactElement {
  const { account } = useServices();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: route.params.email },
  });
  const submission = useFormSubmission(form, async ({ email }) => {
    await account.sendResetCode(email);
    setRecipientEmail(email);
  });

  if (recipientEmail !== null) return <ResetCodeForm email={recipientEmail} />;
  return (
    <AccountForm submission={submission} submitLabel="Send code">
      <FormIntroduction
        picture={<IconBadge icon={KeyRoundIcon} />}
        title="Forgot your password?"
        message="We’ll email you a six-digit code, so that you can choose a new one."
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submission.submitForm}
      />
    </AccountForm>
  );
}
