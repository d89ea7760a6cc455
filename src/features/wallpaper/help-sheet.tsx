import { useLingui } from '@lingui/react/macro';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';

import { useOpenLink } from '../../components';
import { useServices } from '../../services';
import { Banner, Button, Sheet, type SheetProps } from '../../ui';
import { HelpStepView } from './help-step-view';
import { HELP_NOTES, HELP_STEPS } from './help-steps';

const SHORTCUTS_URL = 'shortcuts://';

export function HelpSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const { t } = useLingui();
  const { platform } = useServices().device;
  const { openAppSettings, openUrl } = useOpenLink();
  const action =
    platform === 'ios'
      ? { label: t`Open Shortcuts`, onPress: () => openUrl(SHORTCUTS_URL) }
      : { label: t`Open phone settings`, onPress: openAppSettings };
  return (
    <Sheet title={t`A new wallpaper every day`} {...props}>
      {HELP_STEPS[platform].map((step, index) => (
        <HelpStepView key={step.instruction.id} step={step} number={index + 1} />
      ))}
      <Banner icon={InfoIcon} tone="primary" message={t(HELP_NOTES[platform])} />
      <Banner
        icon={EyeIcon}
        message={t`Anyone who sees your lock screen can read its events and tasks. It keeps the last wallpaper after you turn the refresh off.`}
      />
      <Button {...action} icon={ArrowSquareOutIcon} testID="help-action" />
    </Sheet>
  );
}
