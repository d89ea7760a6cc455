import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { getElement } from '../../domain/math';
import { type AyahId, type KhatmaProgress, locateAyah } from '../../domain/quran';
import { useFormatter } from '../../i18n';
import { loadQuranMetadata } from '../../storage';

const ARABIC_UNIT_ORDINALS = 'الثاني الثالث الرابع الخامس السادس السابع الثامن التاسع'.split(' ');
const ARABIC_COMPOUND_ORDINALS = ['الحادي', ...ARABIC_UNIT_ORDINALS];
// The Arabic print names each juz by its ordinal.
const ARABIC_JUZ_ORDINALS = [
  'الأول',
  ...ARABIC_UNIT_ORDINALS,
  'العاشر',
  ...ARABIC_COMPOUND_ORDINALS.map((ordinal) => `${ordinal} عشر`),
  'العشرون',
  ...ARABIC_COMPOUND_ORDINALS.map((ordinal) => `${ordinal} والعشرون`),
  'الثلاثون',
];

interface QuranLabels {
  formatAyah: (ayahNumber: number) => string;
  formatPage: (pageNumber: number) => string;
  formatJuz: (juzNumber: number) => string;
  /** Returns "Al-Kahf · Ayah 28". */
  formatReference: (ayahId: AyahId) => string;
  /** Returns "6 of 15 pages today", or the status if the khatma is not active. */
  describePortion: (progress: KhatmaProgress) => string;
}

export function useQuranLabels(): QuranLabels {
  const { t } = useLingui();
  const { formatNumber, joinDetails, language } = useFormatter();

  function formatAyah(ayahNumber: number): string {
    const ayahText = formatNumber(ayahNumber);
    return t`Ayah ${ayahText}`;
  }

  function formatPage(pageNumber: number): string {
    const pageText = formatNumber(pageNumber);
    return t`Page ${pageText}`;
  }

  function formatJuz(juzNumber: number): string {
    const juzText =
      language === 'ar' ? getElement(ARABIC_JUZ_ORDINALS, juzNumber - 1) : formatNumber(juzNumber);
    return t`Juz ${juzText}`;
  }

  function formatReference(ayahId: AyahId): string {
    const { surah, ayahNumber } = locateAyah(loadQuranMetadata(), ayahId);
    return joinDetails([surah.name[language], formatAyah(ayahNumber)]);
  }

  function describePortion({ status, portion }: KhatmaProgress): string {
    const { pageCount, readPageCount } = portion;
    const readText = formatNumber(readPageCount);
    const countText = formatNumber(pageCount);
    const descriptions = {
      active: t`${plural(pageCount, {
        one: `${readText} of ${countText} page today`,
        other: `${readText} of ${countText} pages today`,
      })}`,
      portionDone: t`Today’s portion is done`,
      overdue: t`The finish date has passed`,
      complete: t`Khatma complete`,
    };
    return descriptions[status];
  }

  return { formatAyah, formatPage, formatJuz, formatReference, describePortion };
}
