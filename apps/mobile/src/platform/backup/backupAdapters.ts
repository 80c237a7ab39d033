export interface BackupAdapters {}
