import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AppButton } from '../../components/AppButton';
import { Banner } from '../../components/Banner';
import { FormTextField } from '../../components/FormTextField';
import { IconBadge } from '../../components/IconBadge';
import { LockOpenIcon, ServerIcon } from '../../components/icons';
import { serverAddressSchema } from '../../domain/account/accountForms';
import { isEncryptedUrl, parseServerUrl } from '../../domain/account/serverUrl';
import { useServices } from '../../hooks/useServices';
import { AccountForm } from './AccountForm';
import { FormIntroduction } from './FormIntroduction';
import { useCloseScreen } from './useCloseScreen';
import { useFormSubmission } from './useFormSubmission';

export function ServerAddressScreen(): ReactElement {
  const { account, adapters } = useServices();
  const { defaultServerUrl } = adapters.sync;
  const closeScreen = useCloseScreen();
  const [isTesting, setIsTesting] = useState(false);
  const [verifiedUrl, setVerifiedUrl] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(serverAddressSchema),
    defaultValues: { serverUrl: account.store.getState().serverUrl ?? '' },
  });
  const typedUrl = parseServerUrl(useWatch({ control: form.control, name: 'serverUrl' }));

  const submission = useFormSubmission(form, async ({ serverUrl }) => {
    setVerifiedUrl(null);
    await account.selectServer(serverUrl);
    closeScreen();
  });
  const connectionTest = useFormSubmission(form, async ({ serverUrl }) => {
    setVerifiedUrl(null);
    setIsTesting(true);
    await account.verifyServer(serverUrl).finally(() => setIsTesting(false));
    setVerifiedUrl(serverUrl);
  });

  return (
    <AccountForm
      submission={{ ...submission, isSubmitting: submission.isSubmitting && !isTesting }}
      submitLabel="Use this server"
      secondaryActions={
        <>
          <AppButton
            label="Test connection"
            variant="secondary"
            isLoading={isTesting}
            onPress={connectionTest.submitForm}
          />
          {defaultServerUrl !== null && typedUrl !== defaultServerUrl && (
            <AppButton
              label="Restore the default address"
              variant="plain"
              size="small"
              onPress={() => form.reset({ serverUrl: defaultServerUrl })}
            />
          )}
        </>
      }
    >
      <FormIntroduction
        picture={<IconBadge icon={ServerIcon} />}
        title="Where your notes sync"
        message="Use the same server on every device."
      />
      <FormTextField
        control={form.control}
        name="serverUrl"
        label="Address"
        placeholder="notes.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
      {typedUrl !== null && !isEncryptedUrl(typedUrl) && !submission.errorMessage && (
        <Banner
          tone="warning"
          icon={LockOpenIcon}
          message="With http://, your password and notes travel unencrypted. Use https:// if you can."
        />
      )}
      {typedUrl !== null && typedUrl === verifiedUrl && (
        <Banner tone="success" message="Connected. This server is ready to use." />
      )}
    </AccountForm>
  );
}
