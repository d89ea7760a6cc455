import { useLingui } from '@lingui/react/macro';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import type { ReactNode } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { ClockTime, PRAYER_ICONS, useToday } from '../../components';
import {
  ALERT_PRAYERS,
  type AlertPrayer,
  type AlertSettings,
  type PrayerAlert,
} from '../../domain/alerts';
import { calculatePrayerDay } from '../../domain/prayer';
import { PRAYER_NAMES, useFormatter } from '../../i18n';
import { useSavedLocation, useSetting } from '../../storage';
import { GroupItem, Icon, ICON_SIZE, Row, SPACING, Touchable } from '../../ui';
import { MODE_NAMES } from './alert-modes';
import { PrayerAlertForm } from './prayer-alert-form';
import { useDescribeOffset } from './use-describe-offset';

interface PrayerAlertListProps {
  alerts: AlertSettings['prayers'];
  expandedPrayer: AlertPrayer | null;
  onExpand: (prayer: AlertPrayer | null) => void;
  /** `layout` is relative to the list. */
  onExpandedLayout: (prayer: AlertPrayer, layout: LayoutRectangle) => void;
  onChange: (alerts: AlertSettings['prayers']) => void;
}

/** An accordion in which the expanded prayer has a card of its own. */
export function PrayerAlertList({
  alerts,
  expandedPrayer,
  onExpand,
  onExpandedLayout,
  onChange,
}: PrayerAlertListProps): ReactNode {
  function startsCard(index: number): boolean {
    const neighbors = [ALERT_PRAYERS[index - 1], ALERT_PRAYERS[index]];
    return neighbors.some((prayer) => prayer === undefined || prayer === expandedPrayer);
  }

  return (
    <View>
      {ALERT_PRAYERS.map((prayer, index) => (
        <View
          key={prayer}
          onLayout={({ nativeEvent }) => {
            if (prayer === expandedPrayer) {
              onExpandedLayout(prayer, nativeEvent.layout);
            }
          }}
          style={index > 0 && startsCard(index) && styles.separated}
        >
          <GroupItem isFirst={startsCard(index)} isLast={startsCard(index + 1)}>
            <PrayerHeader
              prayer={prayer}
              alert={alerts[prayer]}
              isExpanded={prayer === expandedPrayer}
              onPress={() => onExpand(prayer === expandedPrayer ? null : prayer)}
            />
            {prayer === expandedPrayer && (
              <PrayerAlertForm
                prayer={prayer}
                alert={alerts[prayer]}
                onChange={(alert) => onChange({ ...alerts, [prayer]: alert })}
              />
            )}
          </GroupItem>
        </View>
      ))}
    </View>
  );
}

interface PrayerHeaderProps {
  prayer: AlertPrayer;
  alert: PrayerAlert;
  isExpanded: boolean;
  onPress: () => void;
}

function PrayerHeader({ prayer, alert, isExpanded, onPress }: PrayerHeaderProps): ReactNode {
  const { t } = useLingui();
  const { joinDetails } = useFormatter();
  const describeOffset = useDescribeOffset();
  const location = useSavedLocation();
  const day = calculatePrayerDay(useToday(location.timeZone), location, useSetting('prayer'));
  const summary =
    alert.mode === 'off'
      ? t`No alert`
      : joinDetails([t(MODE_NAMES[alert.mode]), describeOffset(alert.offsetMinutes)]);
  const caret = isExpanded ? CaretUpIcon : CaretDownIcon;
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} testID={`alert-${prayer}`}>
      <Row
        icon={PRAYER_ICONS[prayer]}
        title={t(PRAYER_NAMES[prayer])}
        subtitle={isExpanded ? undefined : summary}
        accessory={<Icon glyph={caret} color="textSecondary" size={ICON_SIZE.small} />}
      >
        <ClockTime instant={day[prayer]} timeZone={location.timeZone} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  separated: { marginTop: SPACING.md },
});
