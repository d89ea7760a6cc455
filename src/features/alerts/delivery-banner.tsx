import { BellSimpleSlashIcon } from 'phosphor-react-native/src/icons/BellSimpleSlash';
import type { ReactNode } from 'react';

import { Banner } from '../../ui';
import { useProblemDescription } from './use-problem-description';

/** Renders nothing unless a planned notification cannot be delivered. */
export function DeliveryBanner(): ReactNode {
  const problem = useProblemDescription();
  return (
    problem && (
      <Banner icon={BellSimpleSlashIcon} message={problem.title} actions={[problem.action]} />
    )
  );
}
