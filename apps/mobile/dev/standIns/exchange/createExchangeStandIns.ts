import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import type { ExchangeAdapters } from '../../../src/platform/exchange/exchangeAdapters';

export function createExchangeStandIns(_core: CoreAdapters): ExchangeAdapters {
  return {};
}
