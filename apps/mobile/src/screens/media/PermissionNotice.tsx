import type { ReactElement } from 'react';

import { EmptyListView } from '../../components/EmptyListView';
import { CameraOffIcon, ImageOffIcon, MicOffIcon } from '../../components/icons';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { PermissionDeniedError } from '../../services/media/mediaPermissions';

const NOTICES = {
  camera: { icon: CameraOffIcon, title: 'Camera access is off' },
  microphone: { icon: MicOffIcon, title: 'Microphone access is off' },
  photos: { icon: ImageOffIcon, title: 'Photo access is off' },
};

interface PermissionNoticeProps {
  error: PermissionDeniedError;
  onOpenSettings(): void;
}

export function PermissionNotice({ error, onOpenSettings }: PermissionNoticeProps): ReactElement {
  const { linkOpener } = useServices().adapters;
  const runAction = useActionRunner();

  function openSettings(): void {
    runAction(() => linkOpener.openAppSettings());
    onOpenSettings();
  }

  return (
    <EmptyListView
      {...NOTICES[error.permission]}
      swatch="orange"
      message={error.message}
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
