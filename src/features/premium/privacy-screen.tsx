import { useLingui } from '@lingui/react/macro';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import type { ReactNode } from 'react';

import { Clause, LegalDocument } from './legal-document';
import { useStoreName } from './plan-text';

export function PrivacyScreen(): ReactNode {
  const { t } = useLingui();
  const storeName = useStoreName();
  return (
    <LegalDocument title={t`Privacy policy`}>
      <Clause
        icon={EyeSlashIcon}
        title={t`No ads, no tracking, no account`}
        text={t`The app has no advertising or analytics, and never asks who you are.`}
      />
      <Clause
        icon={DeviceMobileIcon}
        title={t`Your data stays on your phone`}
        text={t`Your location, events, tasks, settings and reading progress are stored only on this phone. They leave it only in a file that you export, or in a direct transfer to your new phone. Deleting the app deletes them.`}
      />
      <Clause
        icon={CameraIcon}
        title={t`The camera`}
        text={t`AR Qibla only shows the camera’s picture on your screen. Nothing is recorded or sent.`}
      />
      <Clause
        icon={ReceiptIcon}
        title={t`Purchases`}
        text={t`You pay through your ${storeName} account, so we never see your card. If you buy Premium, the app sends the store’s receipt to our server each time you open it, and about once a week if it refreshes a Premium wallpaper. The server confirms it with the store and keeps no copy.`}
      />
      <Clause
        icon={GlobeIcon}
        title={t`Our server`}
        text={t`Football fixtures are downloaded with no identifier. Like any server, ours sees your internet address while it answers. It uses the address only to limit repeated requests, and never logs it.`}
      />
    </LegalDocument>
  );
}
