import { activateLanguage } from '../i18n';
import type { Settings } from '../storage';
import type { RuntimeContext } from './runtime-context';

/** Applies the language and appearance, now and after each change. Returns the stop function. */
export function startPreferenceSync({ services, stores, i18n }: RuntimeContext): () => void {
  function applyPreferences({ language, appearance }: Settings, previousSettings?: Settings): void {
    if (language !== previousSettings?.language) {
      activateLanguage(i18n, language);
    }
    if (appearance !== previousSettings?.appearance) {
      services.device.setAppearance(appearance);
    }
  }
  applyPreferences(stores.settings.getState());
  return stores.settings.subscribe(applyPreferences);
}
