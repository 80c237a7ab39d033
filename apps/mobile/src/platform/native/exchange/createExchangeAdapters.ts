import type { CoreAdapters } from '../../coreAdapters';
import type { ExchangeAdapters } from '../../exchange/exchangeAdapters';

export function createExchangeAdapters(_core: CoreAdapters): ExchangeAdapters {
  return {};
}
