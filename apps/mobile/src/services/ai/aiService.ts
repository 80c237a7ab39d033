import type { Unsubscribe } from '../../domain/eventEmitter';
import type { CoreServices } from '../coreServices';
import type { AccountService } from '../account/accountService';
import type { MediaService } from '../media/mediaService';

export interface AiService {
  start(): Unsubscribe;
}

export interface AiDependencies extends CoreServices {
  account: AccountService;
  media: MediaService;
}

export function createAiService(_dependencies: AiDependencies): AiService {
  return { start: () => () => undefined };
}
