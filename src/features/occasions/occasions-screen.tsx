import { useLingui } from '@lingui/react/macro';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabularCalendarNote } from '../../components';
import { selectNextOccasion } from '../../domain/occasions';
import { useSetting, useStores } from '../../storage';
import {
  GroupItem,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenList,
  Section,
  SPACING,
  SwitchRow,
} from '../../ui';
import { DeliveryBanner } from '../alerts';
import { FeaturedOccasion, OccasionDetails } from './occasion-details';
import { useUpcomingOccasions } from './use-upcoming-occasions';

export function OccasionsScreen(): ReactNode {
  const { t } = useLingui();
  const { today, occasions, describeTiming } = useUpcomingOccasions();
  const nextOccasion = selectNextOccasion(occasions, today);
  const otherOccasions = occasions.filter((occasion) => occasion !== nextOccasion);
  return (
    <Screen>
      <ScreenHeader title={t`Occasions`} />
      <ScreenList
        data={otherOccasions}
        keyExtractor={({ key, firstDate }) => key + firstDate}
        renderItem={({ item, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === otherOccasions.length - 1}>
            <OccasionDetails occasion={item} timing={describeTiming(item)} />
          </GroupItem>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <FeaturedOccasion occasion={nextOccasion} timing={describeTiming(nextOccasion)} />
            <TabularCalendarNote date={today} />
            <Section
              footnote={t`The sighting of the moon can move a date by a day. The Hijri adjustment in Settings moves them all.`}
            >
              <ReminderSwitch />
            </Section>
          </View>
        }
      />
    </Screen>
  );
}

function ReminderSwitch(): ReactNode {
  const { t } = useLingui();
  const { settings } = useStores();
  const isOn = useSetting('hasOccasionReminders');
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={BellIcon}
          title={t`Remind me the evening before`}
          isOn={isOn}
          onChange={(hasOccasionReminders) => settings.updateState({ hasOccasionReminders })}
        />
      </RowGroup>
      {isOn && <DeliveryBanner />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
