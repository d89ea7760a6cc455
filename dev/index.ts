import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import type * as PreviewModule from './preview/start-preview';
import { loadSqlEngine } from './stand-ins/sql-engine';

const wasmOptions = { locateFile: (fileName: string) => `/${fileName}` };

// Skia's modules read CanvasKit when they are evaluated, so the app is required after it loads.
// A dynamic `import()` fails in the web export.
void Promise.all([LoadSkiaWeb(wasmOptions), loadSqlEngine(wasmOptions)]).then(() =>
  (require('./preview/start-preview') as typeof PreviewModule).startPreview(),
);
