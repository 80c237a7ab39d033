import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppButton } from '../../components/AppButton';
import { Banner } from '../../components/Banner';
import { FormTextField } from '../../components/FormTextField';
import { KeyRoundIcon } from '../../components/icons';
import { ScrollScreen } from '../../components/ScrollScreen';
import { MIN_PASSPHRASE_LENGTH, passphraseFormSchema } from '../../domain/backup/passphraseRules';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { KeyDerivationProgress } from './KeyDerivationProgress';
import { StatusHeading } from './StatusHeading';
import { useFileBackup } from './useFileBackup';

const FIRST_PASSPHRASE_TEXT = {
  title: 'Choose a passphrase',
  message:
    'It encrypts your backups before they leave this device. You’ll need it to restore them.',
};
const NEW_PASSPHRASE_TEXT = {
  title: 'Choose a new passphrase',
  message: 'It applies from the next backup. Earlier backups still need the old passphrase.',
};

export function BackupPassphraseScreen({
  navigation,
  route,
}: RootScreenProps<'BackupPassphrase'>): ReactElement {
  const { backup, toasts } = useServices();
  const runAction = useActionRunner();
  const saveBackupFile = useFileBackup();
  const hasPassphrase = useStore(backup.configStore, (config) => config.hasPassphrase);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(passphraseFormSchema),
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const { isSubmitting } = formState;

  useEffect(() => () => backup.cancelOperation('passphrase'), [backup]);

  const savePassphrase = handleSubmit(async ({ passphrase }) => {
    Keyboard.dismiss();
    if (!(await backup.setPassphrase(passphrase))) return;
    navigation.goBack();
    if (route.params?.shouldSaveFile === true) saveBackupFile();
    else toasts.showToast({ message: 'Passphrase set' });
  });
  const submitForm = (): void => runAction(savePassphrase, 'Couldn’t set the passphrase.');

  return (
    <ScrollScreen>
      <StatusHeading
        icon={KeyRoundIcon}
        {...(hasPassphrase ? NEW_PASSPHRASE_TEXT : FIRST_PASSPHRASE_TEXT)}
      />
      <View style={styles.form}>
        <FormTextField
          control={control}
          name="passphrase"
          label="New passphrase"
          hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. Four random words work well.`}
          isPassword
          autoComplete="off"
          editable={!isSubmitting}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <FormTextField
          control={control}
          name="confirmation"
          label="Repeat passphrase"
          isPassword
          autoComplete="off"
          editable={!isSubmitting}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <Banner
          tone="warning"
          title="A lost passphrase can’t be recovered"
          message="Without it nobody can open your backups, not even Inkfold. Keep it somewhere safe."
        />
        {isSubmitting ? (
          <KeyDerivationProgress />
        ) : (
          <AppButton label="Set passphrase" onPress={submitForm} />
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
