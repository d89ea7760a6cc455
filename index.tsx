import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createAppRuntime } from './src/runtime/create-app-runtime';
import { Root } from './src/runtime/root';
import { createPhoneServices } from './src/services/phone';
import { registerBackgroundTask } from './src/services/phone/background-task';

const runtime = createAppRuntime(createPhoneServices());

registerBackgroundTask(runtime.refreshInBackground, runtime.services.logger);

// `Root` hides the splash screen once the fonts are loaded.
preventAutoHideAsync().catch((error: unknown) => {
  runtime.services.logger.logError('preventAutoHideAsync failed', error);
});

registerRootComponent(() => <Root runtime={runtime} />);
