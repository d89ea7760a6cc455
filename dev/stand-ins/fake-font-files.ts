import type { FontFilesService } from '../../src/services';

export class FakeFontFiles implements FontFilesService {}
