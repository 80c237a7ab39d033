export interface ReminderAdapters {}
