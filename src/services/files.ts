export type FilesService = object;
