import type { ReactNode } from 'react';

import { GradientFill, StarField } from '../../ui';

/** The moon's background in both schemes. */
export const NIGHT_COLOR = '#111936';

const SKY_COLORS = ['#060A1C', NIGHT_COLOR, '#18224C'];

export function NightSky(): ReactNode {
  return (
    <>
      <GradientFill colors={SKY_COLORS} />
      <StarField />
    </>
  );
}
