import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../../components/FormTextField';
import { IconBadge } from '../../components/IconBadge';
import { UserPlusIcon } from '../../components/icons';
import { registrationSchema } from '../../domain/account/accountForms';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { AccountForm } from './AccountForm';
import { EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS, NEXT_KEY_PROPS } from './fieldProps';
import { FormIntroduction } from './FormIntroduction';
import { ServerAddressButton } from './ServerAddressButton';
import { useCloseScreen } from './useCloseScreen';
import { useFormSubmission } from './useFormSubmission';

export function CreateAccountScreen({ route }: RootScreenProps<'CreateAccount'>): ReactElement {
  const { account } = useServices();
  const closeScreen = useCloseScreen();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const submission = useFormSubmission(form, async (values) => {
    await account.createAccount(values);
    closeScreen();
  });

  return (
    <AccountForm submission={submission} submitLabel="Create account">
      <FormIntroduction
        picture={<IconBadge icon={UserPlusIcon} />}
        title="One account, every device"
        message="The notes on this device will be uploaded to your new account."
      />
      <ServerAddressButton />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
    </AccountForm>
  );
}
