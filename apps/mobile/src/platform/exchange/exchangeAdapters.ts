export interface ExchangeAdapters {}
