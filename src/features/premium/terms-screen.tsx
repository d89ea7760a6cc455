import { useLingui } from '@lingui/react/macro';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactNode } from 'react';

import { useOpenLink } from '../../components';
import { useServices } from '../../services';
import { LinkRow } from '../../ui';
import { Clause, LegalDocument } from './legal-document';
import { useStoreName } from './plan-text';

const STORE_TERMS_URLS = {
  ios: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  android: 'https://play.google.com/about/play-terms/',
};

export function TermsScreen(): ReactNode {
  const { t } = useLingui();
  const { platform } = useServices().device;
  const { openUrl } = useOpenLink();
  const storeName = useStoreName();
  return (
    <LegalDocument title={t`Terms of use`}>
      <Clause
        icon={SealCheckIcon}
        title={t`What Premium includes`}
        text={t`Premium adds AR Qibla and every lock screen background. Prayer times, alerts, the compass, the Quran and your calendar are free.`}
      />
      <Clause
        icon={CreditCardIcon}
        title={t`Payment`}
        text={t`Your ${storeName} account is charged when you confirm the purchase. The lifetime plan is a single payment.`}
      />
      <Clause
        icon={ArrowsClockwiseIcon}
        title={t`Renewal and cancellation`}
        text={t`Monthly and yearly plans renew automatically unless you cancel at least a day before the period ends. Cancel at any time in your ${storeName} account. Premium stays until the end of the period you paid for. Deleting the app doesn’t cancel a plan.`}
      />
      <Clause
        icon={ReceiptIcon}
        title={t`Restoring and refunds`}
        text={t`On a new phone, sign in to the same ${storeName} account and use Restore purchases. The store handles refunds, and a refunded purchase ends Premium.`}
      />
      <Clause
        icon={CloudSlashIcon}
        title={t`Using Premium offline`}
        text={t`Premium works offline for a week after your purchase was last confirmed. After that, open the app online once.`}
      />
      <Clause
        icon={CompassIcon}
        title={t`Accuracy of times and directions`}
        text={t`Prayer times and Hijri dates are calculated, and can differ from your local announcements. The Qibla direction relies on your phone’s compass, which metal and magnets can disturb.`}
      />
      <LinkRow
        icon={FileTextIcon}
        title={t`The ${storeName} terms also apply`}
        onPress={() => openUrl(STORE_TERMS_URLS[platform])}
      />
    </LegalDocument>
  );
}
