import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import type { AiAdapters } from '../../../src/platform/ai/aiAdapters';

export function createAiStandIns(_core: CoreAdapters): AiAdapters {
  return {};
}
