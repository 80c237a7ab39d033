import type { Unsubscribe } from '../../domain/eventEmitter';
import type { CoreServices } from '../coreServices';
import type { MediaService } from '../media/mediaService';

export interface ExchangeService {
  start(): Unsubscribe;
}

export interface ExchangeDependencies extends CoreServices {
  media: MediaService;
}

export function createExchangeService(_dependencies: ExchangeDependencies): ExchangeService {
  return { start: () => () => undefined };
}
