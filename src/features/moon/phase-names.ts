import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { MoonPhaseName } from '../../domain/moon';

export const PHASE_NAMES: Record<MoonPhaseName, MessageDescriptor> = {
  new: msg`New moon`,
  waxingCrescent: msg`Waxing crescent`,
  firstQuarter: msg`First quarter`,
  waxingGibbous: msg`Waxing gibbous`,
  full: msg`Full moon`,
  waningGibbous: msg`Waning gibbous`,
  lastQuarter: msg`Last quarter`,
  waningCrescent: msg`Waning crescent`,
};
