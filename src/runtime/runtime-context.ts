import type { I18n } from '@lingui/core';

import type { Services } from '../services';
import type { Stores } from '../storage';

export interface RuntimeContext {
  services: Services;
  stores: Stores;
  i18n: I18n;
}
