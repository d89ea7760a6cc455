/** Adds to the photo library and never reads it. Both methods reject on failure. */
export interface PhotoLibraryService {
  /** Prompts if the system still allows it. Returns whether the app may add photos. */
  requestAddPermission: () => Promise<boolean>;
  addImage: (png: Uint8Array) => Promise<void>;
}
