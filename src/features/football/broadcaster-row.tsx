import { useLingui } from '@lingui/react/macro';
import { MonitorPlayIcon } from 'phosphor-react-native/src/icons/MonitorPlay';
import { TelevisionSimpleIcon } from 'phosphor-react-native/src/icons/TelevisionSimple';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Broadcaster } from '../../../contract/feed';
import { IconBadge } from '../../components';
import { getTerritoryName } from '../../domain/football';
import { useFormatter } from '../../i18n';
import { createStylesHook, RADIUS, SPACING, Text } from '../../ui';

const KIND_BADGES = {
  tv: { icon: TelevisionSimpleIcon, tone: 'primary' },
  streaming: { icon: MonitorPlayIcon, tone: 'accent' },
} as const;

// On both sides of Latin text, it keeps "Movistar+" and "11919 H 27500" in order in Arabic.
const LEFT_TO_RIGHT_MARK = '\u200E';

/** Text with no Arabic form is a name or a receiver setting, so it keeps its Latin digits. */
function useSelectText(): (text: string, arabicText?: string) => string {
  const { formatDigits, language } = useFormatter();
  return (text, arabicText) => {
    if (arabicText === undefined) {
      return language === 'ar' ? LEFT_TO_RIGHT_MARK + text + LEFT_TO_RIGHT_MARK : text;
    }
    return formatDigits(language === 'ar' ? arabicText : text);
  };
}

export function BroadcasterRow({ broadcaster }: { broadcaster: Broadcaster }): ReactNode {
  const { t } = useLingui();
  const { joinDetails, language } = useFormatter();
  const selectText = useSelectText();
  const styles = useStyles();
  const { kind, name, territories, satellite, frequency, note } = broadcaster;
  return (
    <View style={styles.row} testID="broadcaster">
      <View style={styles.summary}>
        <IconBadge {...KIND_BADGES[kind]} />
        <View style={styles.names}>
          <Text font="semibold">{selectText(name, broadcaster.arabicName)}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(territories.map((code) => getTerritoryName(code, language)))}
          </Text>
        </View>
      </View>
      {(satellite ?? frequency) !== null && (
        <View style={styles.reception}>
          {satellite !== null && (
            <Detail
              label={t`Satellite`}
              value={selectText(satellite, broadcaster.arabicSatellite)}
            />
          )}
          {frequency !== null && (
            <Detail
              label={t({ message: 'Frequency', context: 'satellite' })}
              value={selectText(frequency)}
            />
          )}
        </View>
      )}
      {note !== null && (
        <Text variant="caption" color="textSecondary">
          {selectText(note, broadcaster.arabicNote)}
        </Text>
      )}
    </View>
  );
}

function Detail({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={useStyles().detail}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" selectable>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
  reception: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    columnGap: SPACING.xl,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  detail: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
}));
