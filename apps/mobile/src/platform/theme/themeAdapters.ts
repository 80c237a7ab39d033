export interface ThemeAdapters {}
