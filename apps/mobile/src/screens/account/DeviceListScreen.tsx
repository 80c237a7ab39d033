import { type ReactElement, useState } from 'react';

import type { DeviceSession } from '../../api/accountRequests';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { EmptyListView } from '../../components/EmptyListView';
import { ErrorView } from '../../components/ErrorView';
import { GroupedSection } from '../../components/GroupedSection';
import { IconButton } from '../../components/IconButton';
import { CloudOffIcon, LogOutIcon, SmartphoneIcon, TabletIcon } from '../../components/icons';
import { LoadingView } from '../../components/LoadingView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsRow } from '../../components/SettingsRow';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { useAppTheme } from '../../theme/useAppTheme';
import { useDeviceSessions } from './useDeviceSessions';

export function DeviceListScreen(): ReactElement {
  const { toasts } = useServices();
  const { formatDateTime } = useDateFormatter();
  const { colours } = useAppTheme();
  const runAction = useActionRunner();
  const { sessions, errorMessage, reloadSessions, signOutDevice } = useDeviceSessions();
  const [selectedSession, setSelectedSession] = useState<DeviceSession | null>(null);

  if (errorMessage !== null) {
    return (
      <ErrorView
        icon={CloudOffIcon}
        title="Couldn’t load your devices"
        message={errorMessage}
        onRetry={reloadSessions}
      />
    );
  }
  if (sessions === null) return <LoadingView />;

  async function confirmSignOut({ id, device }: DeviceSession): Promise<void> {
    setSelectedSession(null);
    await signOutDevice(id);
    toasts.showToast({ message: `${device.name} was signed out` });
  }

  const currentSession = sessions.find(({ isCurrent }) => isCurrent);
  const otherSessions = sessions.filter(({ isCurrent }) => !isCurrent);
  return (
    <ScrollScreen>
      {currentSession && (
        <GroupedSection heading="This device">
          <SettingsRow
            icon={SmartphoneIcon}
            title={currentSession.device.name}
            subtitle={`Signed in: ${formatDateTime(currentSession.createdAt)}`}
          />
        </GroupedSection>
      )}
      {otherSessions.length === 0 ? (
        <EmptyListView
          icon={TabletIcon}
          title="No other devices"
          message="Sign in on another phone or tablet, and your notes appear there."
        />
      ) : (
        <GroupedSection
          heading="Other devices"
          footer="If you don’t recognise a device, sign it out and change your password."
        >
          {otherSessions.map((session) => (
            <SettingsRow
              key={session.id}
              icon={SmartphoneIcon}
              title={session.device.name}
              subtitle={`Last active: ${formatDateTime(session.lastActiveAt)}`}
              accessory={
                <IconButton
                  icon={LogOutIcon}
                  iconColour={colours.danger}
                  label={`Sign out ${session.device.name}`}
                  onPress={() => setSelectedSession(session)}
                />
              }
            />
          ))}
        </GroupedSection>
      )}
      {selectedSession && (
        <ConfirmationDialog
          isOpen
          isDestructive
          title={`Sign out ${selectedSession.device.name}?`}
          message="It stops syncing at once, and keeps the notes that it already has."
          confirmLabel="Sign out"
          onConfirm={() => runAction(() => confirmSignOut(selectedSession))}
          onCancel={() => setSelectedSession(null)}
        />
      )}
    </ScrollScreen>
  );
}
