import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import type * as PreviewModule from './preview/start-preview';
import { loadSqlEngine } from './stand-ins/sql-engine';

const locateFile = (fileName: string): string => `/${fileName}`;

// Skia's modules read CanvasKit when they are evaluated, so the app is required after it loads.
// A dynamic `import()` fails in the web export.
void Promise.all([LoadSkiaWeb({ locateFile }), loadSqlEngine({ locateFile })]).then(() =>
  (require('./preview/start-preview') as typeof PreviewModule).startPreview(),
);
