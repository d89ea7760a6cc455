export type FontFilesService = object;
