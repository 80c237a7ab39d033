import { UserFacingError } from '../../domain/userFacingError';
import type { MediaAdapters, MediaPermission } from '../../platform/media/mediaAdapters';

const EXPLANATIONS: Record<MediaPermission, string> = {
  camera: 'Inkfold needs the camera to take photos and videos for your notes.',
  microphone: 'Inkfold needs the microphone to record voice memos and the sound of videos.',
  photos: 'Inkfold needs access to your photos to add the ones you choose to a note.',
};

export class PermissionDeniedError extends UserFacingError {
  override name = 'PermissionDeniedError';
  readonly permission: MediaPermission;

  constructor(permission: MediaPermission) {
    super(EXPLANATIONS[permission]);
    this.permission = permission;
  }
}

export async function requirePermission(
  adapters: MediaAdapters,
  permission: MediaPermission,
): Promise<void> {
  if (!(await adapters.requestPermission(permission))) throw new PermissionDeniedError(permission);
}
