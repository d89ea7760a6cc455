import { useLingui } from '@lingui/react/macro';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';

import { Banner } from '../../../ui';

export function ShareFailureBanner(): ReactNode {
  const { t } = useLingui();
  return (
    <Banner
      icon={WarningCircleIcon}
      tone="danger"
      message={t`The file couldn’t be created. Make sure your phone has free space, then try again.`}
    />
  );
}
