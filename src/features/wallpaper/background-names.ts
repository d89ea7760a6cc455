import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { BackgroundId } from '../../domain/wallpaper';

export const BACKGROUND_NAMES: Record<BackgroundId, MessageDescriptor> = {
  emerald: msg`Emerald`,
  skyline: msg`Minarets`,
  dawn: msg`First light`,
  moon: msg`Tonight’s moon`,
  lapis: msg`Lapis dome`,
  lanterns: msg`Lanterns`,
  dunes: msg`Dunes`,
  mihrab: msg`Mihrab`,
};
