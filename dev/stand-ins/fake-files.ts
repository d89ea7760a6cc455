import type { FilesService } from '../../src/services';

export class FakeFiles implements FilesService {}
