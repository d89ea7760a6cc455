import { registerRootComponent } from 'expo';
import * as v from 'valibot';

import { LANGUAGES } from '../../src/domain/text';
import { createAppRuntime } from '../../src/runtime/create-app-runtime';
import { createStores, type Settings } from '../../src/storage';
import { SCENARIOS } from '../scenarios';
import { createMixedSeries } from '../scenarios/sample-series';
import { createScenarioServices, type Scenarios } from '../scenarios/scenario';
import type { FakeServices } from '../stand-ins';
import { FakeFontFiles } from '../stand-ins/fake-font-files';
import { browserFontFiles } from './browser-font-files';
import { createBrowserServices } from './browser-services';
import { CameraScene } from './camera-scene';
import { hideCanvasKitHeap } from './canvaskit-heap';
import { emulateFontScale } from './font-scale';
import { emulateNativeLatency } from './native-latency';
import { PreviewRoot } from './preview-root';
import { updateSafeAreaOnResize } from './safe-area';
import { provideShareSheet } from './share-sheet';
import { renderThumbnail } from './thumbnails';

declare global {
  interface Window {
    /** Read by `npm run screenshots`. */
    previewScenarios?: Scenarios;
    /** Called by `npm run generate:thumbnails`. */
    renderThumbnail: typeof renderThumbnail;
  }
}

const parametersSchema = v.object({
  scenario: v.optional(v.picklist(Object.keys(SCENARIOS))),
  language: v.optional(v.picklist(LANGUAGES)),
  theme: v.optional(v.picklist(['light', 'dark'])),
  eventCount: v.optional(v.pipe(v.string(), v.digits(), v.toNumber())),
  fontScale: v.optional(v.pipe(v.string(), v.toNumber())),
});

function createServices(
  scenarioName: string | undefined,
  settings: Partial<Settings>,
): FakeServices {
  const scenario = SCENARIOS[scenarioName ?? ''];
  if (scenario === undefined) {
    const services = createBrowserServices();
    createStores(services).settings.updateState(settings);
    return services;
  }
  const url = new URL(scenario.path ?? location.pathname, location.origin);
  new URLSearchParams(location.search).forEach((value, name) => url.searchParams.set(name, value));
  history.replaceState(null, '', url);
  return createScenarioServices({ ...scenario, settings: { ...scenario.settings, ...settings } });
}

export function startPreview(): void {
  FakeFontFiles.source = browserFontFiles;
  hideCanvasKitHeap();
  updateSafeAreaOnResize();
  provideShareSheet();
  window.previewScenarios = SCENARIOS;
  window.renderThumbnail = renderThumbnail;
  const parameters = v.safeParse(
    parametersSchema,
    Object.fromEntries(new URLSearchParams(location.search)),
  );
  if (!parameters.success) {
    document.body.innerText = v.summarize(parameters.issues);
    return;
  }
  const { scenario, language, theme, fontScale, eventCount } = parameters.output;
  if (fontScale !== undefined) {
    emulateFontScale(fontScale);
  }
  const services = createServices(scenario, {
    ...(language && { language }),
    ...(theme && { appearance: theme }),
  });
  if (eventCount !== undefined) {
    createStores(services).organizer.saveChanges({ events: createMixedSeries(eventCount) });
  }
  emulateNativeLatency(services);
  services.logger.logError = console.warn;
  services.camera.picture = <CameraScene />;
  // `npm run measure` times the launch from here, which leaves out the stand-ins' own setup.
  performance.mark('launch');
  const runtime = createAppRuntime(services);
  registerRootComponent(() => <PreviewRoot runtime={runtime} services={services} />);
}
