import { CalendarStarIcon } from 'phosphor-react-native/src/icons/CalendarStar';
import { ForkKnifeIcon } from 'phosphor-react-native/src/icons/ForkKnife';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { StarAndCrescentIcon } from 'phosphor-react-native/src/icons/StarAndCrescent';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';

import type { OccasionKey } from '../../domain/occasions';
import type { IconGlyph } from '../../ui';

export const OCCASION_ICONS: Record<OccasionKey, IconGlyph> = {
  newYear: CalendarStarIcon,
  tasua: WavesIcon,
  ashura: WavesIcon,
  ramadan: StarAndCrescentIcon,
  lastTenNights: SparkleIcon,
  eidAlFitr: GiftIcon,
  firstTenDays: HandHeartIcon,
  arafah: MountainsIcon,
  eidAlAdha: MosqueIcon,
  tashreeq: ForkKnifeIcon,
  whiteDays: MoonIcon,
};
