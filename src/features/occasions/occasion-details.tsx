import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components';
import { getOtherCalendar } from '../../domain/calendar';
import type { Occasion } from '../../domain/occasions';
import { OCCASION_TEXTS, useFormatter } from '../../i18n';
import { useSetting } from '../../storage';
import { BrandCard, Icon, SIZE, SPACING, Text } from '../../ui';
import { OCCASION_ICONS } from './occasion-icons';

interface OccasionProps {
  occasion: Occasion;
  timing: string;
}

export function FeaturedOccasion({ occasion, timing }: OccasionProps): ReactNode {
  const { t } = useLingui();
  return (
    <BrandCard accessible style={styles.featured}>
      <View style={styles.featuredHeading}>
        <View style={styles.text}>
          <Text variant="label" font="semibold" color="accent">
            {timing}
          </Text>
          <Text variant="title">{t(OCCASION_TEXTS[occasion.key].name)}</Text>
        </View>
        <Icon
          glyph={OCCASION_ICONS[occasion.key]}
          color="accent"
          size={SIZE.row}
          weight="duotone"
        />
      </View>
      <DatesAndExplanation occasion={occasion} />
    </BrandCard>
  );
}

export function OccasionDetails({ occasion, timing }: OccasionProps): ReactNode {
  const { t } = useLingui();
  const tone = occasion.key === 'whiteDays' ? 'primary' : 'accent';
  return (
    <View accessible style={styles.row}>
      <IconBadge icon={OCCASION_ICONS[occasion.key]} tone={tone} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text font="semibold" style={styles.name}>
            {t(OCCASION_TEXTS[occasion.key].name)}
          </Text>
          <Text variant="caption" font="medium" color={tone}>
            {timing}
          </Text>
        </View>
        <DatesAndExplanation occasion={occasion} />
      </View>
    </View>
  );
}

function DatesAndExplanation({
  occasion: { key, firstDate, lastDate },
}: {
  occasion: Occasion;
}): ReactNode {
  const { t } = useLingui();
  const { formatDateRange, joinDetails } = useFormatter();
  const calendar = useSetting('primaryCalendar');
  return (
    <View style={styles.details}>
      <Text variant="caption" font="medium">
        {joinDetails([
          formatDateRange(firstDate, lastDate, calendar, {
            includesWeekday: firstDate === lastDate,
          }),
          formatDateRange(firstDate, lastDate, getOtherCalendar(calendar)),
        ])}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t(OCCASION_TEXTS[key].explanation)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  featured: { gap: SPACING.md },
  featuredHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  text: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  details: { gap: 2 },
});
