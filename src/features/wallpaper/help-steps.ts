import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BatteryHighIcon } from 'phosphor-react-native/src/icons/BatteryHigh';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CropIcon } from 'phosphor-react-native/src/icons/Crop';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';

import type { DeviceService } from '../../services';
import type { IconGlyph } from '../../ui';

/** A picture of one row that the user will see, in the state in which to leave it. */
export interface IllustrationRow {
  icon: IconGlyph;
  label: MessageDescriptor;
  state: 'on' | 'off' | 'selected' | 'link';
}

export interface HelpStep {
  instruction: MessageDescriptor;
  rows: IllustrationRow[];
}

const REFRESH_ROW: IllustrationRow = {
  icon: ArrowsClockwiseIcon,
  label: msg`Refresh every day`,
  state: 'on',
};

export const HELP_STEPS: Record<DeviceService['platform'], HelpStep[]> = {
  ios: [
    {
      instruction: msg`Turn on the daily refresh. The app then keeps two weeks of wallpapers ready.`,
      rows: [REFRESH_ROW],
    },
    {
      instruction: msg`Save the wallpaper and set it from Photos once. Shortcuts can only replace a photo wallpaper.`,
      rows: [{ icon: ImageIcon, label: msg`Use as Wallpaper`, state: 'link' }],
    },
    {
      instruction: msg`In Shortcuts, open Automation and add one for a few minutes after midnight.`,
      rows: [
        { icon: ClockIcon, label: msg`Time of Day: Daily`, state: 'selected' },
        { icon: LightningIcon, label: msg`Run Immediately`, state: 'selected' },
      ],
    },
    {
      instruction: msg`Add these two actions in this order, and choose only the Lock Screen.`,
      rows: [
        { icon: MoonStarsIcon, label: msg`Get Today’s Wallpaper`, state: 'link' },
        { icon: DeviceMobileIcon, label: msg`Set Wallpaper Photo`, state: 'link' },
      ],
    },
    {
      instruction: msg`Expand the second action and turn off both options.`,
      rows: [
        { icon: EyeIcon, label: msg`Show Preview`, state: 'off' },
        { icon: CropIcon, label: msg`Crop to Subject`, state: 'off' },
      ],
    },
  ],
  android: [
    {
      instruction: msg`Set today’s wallpaper on your lock screen. Your home screen stays as it is.`,
      rows: [{ icon: DeviceMobileIcon, label: msg`Apply now`, state: 'link' }],
    },
    {
      instruction: msg`Turn on the daily refresh. The app then changes your lock screen by itself after midnight.`,
      rows: [REFRESH_ROW],
    },
    {
      instruction: msg`In your phone’s settings for this app, let it run in the background.`,
      rows: [{ icon: BatteryHighIcon, label: msg`Battery: Unrestricted`, state: 'selected' }],
    },
  ],
};

export const HELP_NOTES: Record<DeviceService['platform'], MessageDescriptor> = {
  ios: msg`If your iPhone misses a day, add a second automation before Fajr. Open the app at least every two weeks, or only the background is shown.`,
  android: msg`Android can delay the change, and waits while your phone is offline. Opening the app always brings the lock screen up to date.`,
};
