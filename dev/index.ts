import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import type * as PreviewModule from './preview/start-preview';

// Skia's modules read CanvasKit when they are evaluated, so the app is required after it loads.
// A dynamic `import()` fails in the web export.
void LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(() =>
  (require('./preview/start-preview') as typeof PreviewModule).startPreview(),
);
