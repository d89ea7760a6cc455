import { useLingui } from '@lingui/react/macro';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect } from 'react';

import { useStores } from '../../storage';
import { useShowToast } from '../../ui';

/** Shows a toast whenever a persisted store fails to write. */
export function WriteFailureNotice(): null {
  const { t } = useLingui();
  const { writeFailureCount } = useStores();
  const showToast = useShowToast();
  const message = t`Your change couldn’t be saved. Free up some space on your phone and try again.`;
  useEffect(
    () =>
      writeFailureCount.subscribe(() =>
        showToast({ icon: WarningCircleIcon, tone: 'danger', message }),
      ),
    [message, showToast, writeFailureCount],
  );
  return null;
}
