import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { Banner } from '../../components/Banner';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { LockIcon } from '../../components/icons';
import { TextField } from '../../components/TextField';
import {
  type BackupErrorCode,
  getBackupErrorCode,
  getBackupErrorMessage,
} from '../../domain/backup/backupErrors';
import { formatCount } from '../../domain/utils/text';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useServices } from '../../hooks/useServices';
import type { RestoreSummary } from '../../services/backup/restore/restoreBackup';
import { spacing } from '../../theme/tokens';
import type { SelectedBackup } from './BackupPicker';
import { KeyDerivationProgress } from './KeyDerivationProgress';
import { StatusHeading } from './StatusHeading';

interface RestoreFormProps extends SelectedBackup {
  onRestored(summary: RestoreSummary): void;
  onChooseAnother(): void;
}

interface DamagePrompt {
  fileCount: number;
  resolve(shouldContinue: boolean): void;
}

export function RestoreForm({
  source,
  description,
  onRestored,
  onChooseAnother,
}: RestoreFormProps): ReactElement {
  const { backup, adapters } = useServices();
  const [passphrase, setPassphrase] = useState('');
  const [isRestoring, setIsRestoring] = useState(false);
  const [errorCode, setErrorCode] = useState<BackupErrorCode | null>(null);
  const [damagePrompt, setDamagePrompt] = useState<DamagePrompt | null>(null);
  const leaveConfirmation = useLeaveConfirmation(isRestoring);
  const errorMessage = errorCode && getBackupErrorMessage(errorCode);
  const isPassphraseWrong = errorCode === 'wrongPassphrase';
  const canRestore = passphrase.trim() !== '' && !isRestoring;

  function confirmDamagedMedia(fileCount: number): Promise<boolean> {
    return new Promise<boolean>((resolve) => setDamagePrompt({ fileCount, resolve })).finally(() =>
      setDamagePrompt(null),
    );
  }

  async function runRestore(): Promise<void> {
    if (!canRestore) return;
    Keyboard.dismiss();
    setErrorCode(null);
    setIsRestoring(true);
    try {
      const summary = await backup.restoreBackup({ source, passphrase, confirmDamagedMedia });
      if (summary) onRestored(summary);
    } catch (error) {
      if (getBackupErrorCode(error) === 'unknown') adapters.reportError(error);
      setErrorCode(getBackupErrorCode(error));
    }
    setIsRestoring(false);
  }

  return (
    <>
      <StatusHeading icon={LockIcon} title="Enter its passphrase" message={description} />
      <View style={styles.form}>
        <TextField
          label="Backup passphrase"
          hint="The one that was set when this backup was made."
          error={isPassphraseWrong ? errorMessage : null}
          isPassword
          autoFocus
          autoComplete="off"
          editable={!isRestoring}
          returnKeyType="go"
          value={passphrase}
          onChangeText={setPassphrase}
          onSubmitEditing={runRestore}
        />
        {errorMessage && !isPassphraseWrong ? (
          <Banner tone="error" title="Restore failed" message={errorMessage} />
        ) : null}
        {isRestoring ? (
          <KeyDerivationProgress />
        ) : (
          <View>
            <AppButton label="Restore" disabled={!canRestore} onPress={runRestore} />
            <AppButton label="Choose another backup" variant="plain" onPress={onChooseAnother} />
          </View>
        )}
      </View>
      <ConfirmationDialog
        isOpen={damagePrompt !== null}
        title={`${formatCount(damagePrompt?.fileCount ?? 0, 'attached file')} can’t be restored`}
        message="Part of this backup is missing or damaged. Your notes and the other attachments are intact."
        confirmLabel="Restore the rest"
        onConfirm={() => damagePrompt?.resolve(true)}
        onCancel={() => damagePrompt?.resolve(false)}
      />
      <ConfirmationDialog
        {...leaveConfirmation}
        title="Stop restoring?"
        message="Notes restored so far stay. You can run the restore again for the rest."
        confirmLabel="Stop"
        cancelLabel="Keep going"
        isDestructive
      />
    </>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
