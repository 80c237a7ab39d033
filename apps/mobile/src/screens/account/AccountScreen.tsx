import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { formatCount } from '../../domain/utils/text';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { AccountOverview } from './AccountOverview';
import { SignInForm } from './SignInForm';

export function AccountScreen(): ReactElement {
  const { account } = useServices();
  const runAction = useActionRunner();
  const isFocused = useIsFocused();
  const { session, pendingSwitch } = useStore(account.store);
  if (session) return <AccountOverview session={session} />;

  return (
    <>
      <SignInForm />
      {pendingSwitch && (
        <ConfirmationDialog
          isOpen={isFocused}
          title="Upload notes to this account?"
          message={`This device has ${formatCount(pendingSwitch.noteCount, 'note')} and last synced with ${pendingSwitch.previousEmail}. Signing in uploads everything on it to ${pendingSwitch.session.email}.`}
          confirmLabel="Upload"
          onConfirm={() => runAction(account.confirmAccountSwitch)}
          onCancel={() => runAction(account.cancelAccountSwitch)}
        />
      )}
    </>
  );
}
