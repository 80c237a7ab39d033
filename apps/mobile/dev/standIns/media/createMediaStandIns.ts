import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import type { MediaAdapters } from '../../../src/platform/media/mediaAdapters';

export function createMediaStandIns(_core: CoreAdapters): MediaAdapters {
  return {};
}
