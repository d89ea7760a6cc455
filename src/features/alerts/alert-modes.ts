import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { BellSimpleIcon } from 'phosphor-react-native/src/icons/BellSimple';
import { BellSimpleSlashIcon } from 'phosphor-react-native/src/icons/BellSimpleSlash';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { VibrateIcon } from 'phosphor-react-native/src/icons/Vibrate';

import type { AlertMode } from '../../domain/alerts';
import type { IconGlyph } from '../../ui';

export const MODE_NAMES: Record<AlertMode, MessageDescriptor> = {
  sound: msg({ message: 'Adhan', context: 'alert mode' }),
  vibration: msg({ message: 'Vibrate', context: 'alert mode' }),
  silent: msg({ message: 'Silent', context: 'alert mode' }),
  off: msg({ message: 'Off', context: 'alert mode' }),
};

export const MODE_ICONS: Record<AlertMode, IconGlyph> = {
  sound: SpeakerHighIcon,
  vibration: VibrateIcon,
  silent: BellSimpleIcon,
  off: BellSimpleSlashIcon,
};
