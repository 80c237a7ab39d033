import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { AppButton } from '../../components/AppButton';
import { AppLogo } from '../../components/AppLogo';
import { Banner } from '../../components/Banner';
import { FormTextField } from '../../components/FormTextField';
import { signInSchema } from '../../domain/account/accountForms';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { AccountForm } from './AccountForm';
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS, NEXT_KEY_PROPS } from './fieldProps';
import { FormIntroduction } from './FormIntroduction';
import { ServerAddressButton } from './ServerAddressButton';
import { useFormSubmission } from './useFormSubmission';

export function SignInForm(): ReactElement {
  const navigation = useNavigation();
  const { account } = useServices();
  const runAction = useActionRunner();
  const isSessionRevoked = useStore(account.store, (state) => state.isSessionRevoked);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submission = useFormSubmission(form, account.signIn);

  return (
    <AccountForm
      submission={submission}
      submitLabel="Sign in"
      secondaryActions={
        <>
          <AppButton
            label="Create an account"
            variant="secondary"
            onPress={() => navigation.navigate('CreateAccount', { email: form.getValues('email') })}
          />
          <AppButton
            label="Forgot password?"
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
          />
        </>
      }
    >
      <FormIntroduction
        picture={<AppLogo />}
        title="Sign in to sync"
        message="Keep your notes on every phone and tablet. Without an account, they stay on this one."
      />
      {isSessionRevoked && (
        <Banner
          tone="warning"
          title="This device was signed out"
          message="Your notes are safe here, but they won’t sync until you sign in again."
          action={{ label: 'Stay signed out', onPress: () => runAction(account.signOut) }}
        />
      )}
      <ServerAddressButton />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
    </AccountForm>
  );
}
