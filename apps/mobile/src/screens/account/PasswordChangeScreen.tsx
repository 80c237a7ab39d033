import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../../components/FormTextField';
import { IconBadge } from '../../components/IconBadge';
import { KeyRoundIcon } from '../../components/icons';
import { passwordChangeSchema } from '../../domain/account/accountForms';
import { useServices } from '../../hooks/useServices';
import { AccountForm } from './AccountForm';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  NEXT_KEY_PROPS,
} from './fieldProps';
import { FormIntroduction } from './FormIntroduction';
import { useCloseScreen } from './useCloseScreen';
import { useFormSubmission } from './useFormSubmission';

export function PasswordChangeScreen(): ReactElement {
  const { account, toasts } = useServices();
  const closeScreen = useCloseScreen();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useFormSubmission(form, async (values) => {
    await account.replacePassword(values);
    toasts.showToast({ message: 'Password changed' });
    closeScreen();
  });

  return (
    <AccountForm submission={submission} submitLabel="Save password">
      <FormIntroduction
        picture={<IconBadge icon={KeyRoundIcon} />}
        title="Choose a new password"
        message="Your other devices will be signed out, and will keep their notes."
      />
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="currentPassword"
        label="Current password"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
    </AccountForm>
  );
}
