import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createAppRuntime } from './src/runtime/create-app-runtime';
import { Root } from './src/runtime/root';
import { createPhoneServices } from './src/services/phone';

const runtime = createAppRuntime(createPhoneServices());

// `Root` hides the splash screen once the fonts are loaded.
preventAutoHideAsync().catch((error: unknown) => {
  runtime.services.logger.logError('preventAutoHideAsync failed', error);
});

registerRootComponent(() => <Root runtime={runtime} />);
