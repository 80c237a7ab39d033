import type { AccountService } from '../account/accountService';
import type { CoreServices } from '../coreServices';
import type { MediaService } from '../media/mediaService';

export interface AiDependencies extends CoreServices {
  account: AccountService;
  media: MediaService;
}
