import type { CoreAdapters } from '../../coreAdapters';
import type { AiAdapters } from '../../ai/aiAdapters';

export function createAiAdapters(_core: CoreAdapters): AiAdapters {
  return {};
}
