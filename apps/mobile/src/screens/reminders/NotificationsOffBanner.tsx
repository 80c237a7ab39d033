import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { BellOffIcon } from '../../components/icons';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';

export function useAreNotificationsDenied(): boolean {
  return useStore(
    useServices().reminders.permissionStore,
    ({ permission }) => permission === 'denied',
  );
}

export function NotificationsOffBanner(): ReactElement {
  const { linkOpener } = useServices().adapters;
  const runAction = useActionRunner();
  return (
    <Banner
      tone="warning"
      icon={BellOffIcon}
      message="Notifications off – enable in settings."
      action={{ label: 'Settings', onPress: () => runAction(() => linkOpener.openAppSettings()) }}
    />
  );
}
