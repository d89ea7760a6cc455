import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '../../../../components';
import type { Conflict } from '../../../../domain/events';
import { useFormatter } from '../../../../i18n';
import { describeConflictDates } from '../../../../i18n/events';
import { usePhoneTimeZone, useSetting } from '../../../../storage';
import {
  Button,
  createStylesHook,
  Icon,
  RADIUS,
  Sheet,
  type SheetState,
  SIZE,
} from '../../../../ui';
import { SheetHeader } from '../sheet-header';
import { ConflictList } from './conflict-list';
import { ConflictTimeline } from './conflict-timeline';

interface ConflictSheetProps extends SheetState {
  conflicts: Conflict[];
  onSave: () => void;
}

/** Draws the earliest conflict and lists the others. */
export function ConflictSheet({ conflicts, onSave, ...sheet }: ConflictSheetProps): ReactNode {
  const { i18n, t } = useLingui();
  const formatter = useFormatter();
  const calendar = useSetting('primaryCalendar');
  const today = useToday(usePhoneTimeZone());
  const styles = useStyles();
  const [firstConflict, ...laterConflicts] = conflicts;
  if (firstConflict === undefined) {
    return null;
  }
  const eventCount = conflicts.length;
  const countText = formatter.formatNumber(eventCount);
  const title = t`${plural(eventCount, {
    one: 'This overlaps another event',
    other: `This overlaps ${countText} other events`,
  })}`;

  function saveAnyway(): void {
    sheet.onClose();
    onSave();
  }

  const header = (
    <SheetHeader
      title={title}
      subtitle={describeConflictDates(i18n, formatter, firstConflict, { calendar, today })}
      emblem={
        <View style={styles.emblem}>
          <Icon glyph={WarningIcon} color="accent" weight="fill" />
        </View>
      }
    />
  );
  const footer = (
    <>
      <Button label={t`Edit`} onPress={sheet.onClose} />
      <Button label={t`Save anyway`} variant="secondary" onPress={saveAnyway} />
    </>
  );
  return (
    <Sheet {...sheet} title={title} header={header} footer={footer}>
      <ConflictTimeline conflict={firstConflict} />
      {laterConflicts.length > 0 && <ConflictList conflicts={laterConflicts} />}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  emblem: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentContainer,
  },
}));
