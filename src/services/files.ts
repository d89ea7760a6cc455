export interface TextFile {
  name: string;
  text: string;
}

export type PickResult =
  { status: 'picked'; file: TextFile } | { status: 'canceled' } | { status: 'tooLarge' };

export interface FilesService {
  /** Opens the system's document picker. A file over `maxBytes` is not read. Rejects if reading fails. */
  pickTextFile: (maxBytes: number) => Promise<PickResult>;
  /** Opens the system's share sheet. Neither platform reports whether the user chose a target. */
  shareTextFile: (file: TextFile, mimeType: string) => Promise<void>;
  /** Deletes the temporary copy that the last `shareTextFile` wrote. Throws if that fails. */
  deleteSharedFile: () => void;
}
