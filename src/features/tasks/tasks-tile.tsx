import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactNode } from 'react';

import { IconBadge, ToolTile } from '../../components';
import { useFormatter } from '../../i18n';
import { useOrganizer } from '../../storage';

export function TasksTile(): ReactNode {
  const { t } = useLingui();
  const { status, tasks } = useOrganizer();
  const count = tasks.filter((task) => !task.isDone).length;
  const countText = useFormatter().formatNumber(count);
  const details = {
    loading: t`Loading…`,
    failed: t`Couldn’t be opened`,
    ready:
      count === 0
        ? t`Nothing to do`
        : t`${plural(count, { one: `${countText} task to do`, other: `${countText} tasks to do` })}`,
  };
  return (
    <ToolTile
      href="/tasks"
      title={t`Tasks`}
      detail={details[status]}
      emblem={<IconBadge icon={ListChecksIcon} />}
    />
  );
}
