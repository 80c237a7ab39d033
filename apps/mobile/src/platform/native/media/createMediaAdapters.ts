import type { CoreAdapters } from '../../coreAdapters';
import type { MediaAdapters } from '../../media/mediaAdapters';

export function createMediaAdapters(_core: CoreAdapters): MediaAdapters {
  return {};
}
