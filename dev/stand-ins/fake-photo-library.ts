import type { PhotoLibraryService } from '../../src/services';

export class FakePhotoLibrary implements PhotoLibraryService {}
