export interface AiAdapters {}
