export interface SyncAdapters {}
