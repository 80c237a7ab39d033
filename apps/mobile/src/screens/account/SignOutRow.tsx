import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { LogOutIcon } from '../../components/icons';
import { SettingsRow } from '../../components/SettingsRow';
import { formatCount } from '../../domain/utils/text';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';

export function SignOutRow(): ReactElement {
  const { account, sync } = useServices();
  const runAction = useActionRunner();
  const pendingOps = useStore(sync.store, (state) => state.pendingOps);
  const [isConfirming, setIsConfirming] = useState(false);
  const consequence =
    pendingOps > 0
      ? `${formatCount(pendingOps, 'change')} won’t reach your other devices until you sign in again.`
      : 'They stop syncing until you sign in again.';

  return (
    <>
      <SettingsRow
        icon={LogOutIcon}
        title="Sign out"
        variant="action"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isOpen={isConfirming}
        title="Sign out?"
        message={`Your notes stay on this device. ${consequence}`}
        confirmLabel="Sign out"
        onConfirm={() => runAction(account.signOut)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
