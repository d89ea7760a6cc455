import { useLingui } from '@lingui/react/macro';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import type { ReactNode } from 'react';

import { useStores } from '../../storage';
import { Banner, Button, StatusView } from '../../ui';

interface OrganizerErrorProps {
  /** A banner, for a screen whose other content still works. */
  isCompact?: boolean;
}

/** Shown while the organizer's status is `failed`. */
export function OrganizerError({ isCompact = false }: OrganizerErrorProps): ReactNode {
  const { t } = useLingui();
  const { organizer } = useStores();
  const title = t`Your events and tasks couldn’t be opened`;
  const retryAction = { label: t`Retry`, onPress: (): void => void organizer.retryLoading() };
  if (isCompact) {
    return <Banner icon={CalendarXIcon} tone="danger" message={title} actions={[retryAction]} />;
  }
  return (
    <StatusView
      icon={CalendarXIcon}
      title={title}
      message={t`Nothing has been deleted. Make sure your phone has free space, then try again.`}
    >
      <Button {...retryAction} />
    </StatusView>
  );
}
