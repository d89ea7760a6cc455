export type PhotoLibraryService = object;
