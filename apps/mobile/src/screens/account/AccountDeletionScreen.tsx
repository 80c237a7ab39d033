import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '../../components/Banner';
import { FormTextField } from '../../components/FormTextField';
import { IconBadge } from '../../components/IconBadge';
import { SmartphoneIcon, UserXIcon } from '../../components/icons';
import { accountDeletionSchema } from '../../domain/account/accountForms';
import { formatCount } from '../../domain/utils/text';
import { useServices } from '../../hooks/useServices';
import { AccountForm } from './AccountForm';
import { CURRENT_PASSWORD_FIELD_PROPS } from './fieldProps';
import { FormIntroduction } from './FormIntroduction';
import { useCloseScreen } from './useCloseScreen';
import { useFormSubmission } from './useFormSubmission';
import { useUnsyncedFileCount } from './useUnsyncedFileCount';

export function AccountDeletionScreen(): ReactElement {
  const { account, toasts } = useServices();
  const closeScreen = useCloseScreen();
  const unsyncedFileCount = useUnsyncedFileCount();
  const form = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: { password: '' },
  });
  const submission = useFormSubmission(form, async ({ password }) => {
    await account.deleteAccount(password);
    toasts.showToast({ message: 'Account deleted' });
    closeScreen();
  });

  return (
    <AccountForm submission={submission} submitLabel="Delete account forever" isDestructive>
      <FormIntroduction
        picture={<IconBadge icon={UserXIcon} tone="danger" />}
        title="This can’t be undone"
        message="Your account, notes and attachments are erased from the server, and every device is signed out."
      />
      <Banner
        icon={SmartphoneIcon}
        message="Each device keeps its notes and the attachments that it has downloaded."
      />
      {unsyncedFileCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(unsyncedFileCount, 'file hasn’t', 'files haven’t')} synced yet. A file that no device has downloaded will be lost.`}
        />
      )}
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        hint="Enter your password to confirm."
        enterKeyHint="done"
      />
    </AccountForm>
  );
}
