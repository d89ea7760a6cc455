import { useLingui } from '@lingui/react/macro';
import { AppleLogoIcon } from 'phosphor-react-native/src/icons/AppleLogo';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { GoogleLogoIcon } from 'phosphor-react-native/src/icons/GoogleLogo';
import { MicrosoftOutlookLogoIcon } from 'phosphor-react-native/src/icons/MicrosoftOutlookLogo';
import type { ReactNode } from 'react';

import { Row, RowGroup, Section, StatusView } from '../../../ui';

export function ImportIntroduction(): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <StatusView
        icon={CalendarPlusIcon}
        title={t`Bring your events`}
        message={t`Choose an ICS file from another calendar. You’ll see its events before any is added.`}
      />
      <Section title={t`Getting the file on a computer`}>
        <RowGroup>
          <Row
            icon={GoogleLogoIcon}
            title={t`Google Calendar`}
            subtitle={t`Settings, then Import & export`}
          />
          <Row icon={AppleLogoIcon} title={t`Apple Calendar`} subtitle={t`File, then Export`} />
          <Row
            icon={MicrosoftOutlookLogoIcon}
            title={t`Outlook`}
            subtitle={t`File, then Save Calendar`}
          />
        </RowGroup>
      </Section>
    </>
  );
}
