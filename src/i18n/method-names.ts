import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { MethodId } from '../domain/prayer';

export const METHOD_NAMES: Record<MethodId, MessageDescriptor> = {
  ummAlQura: msg`Umm al-Qura`,
  muslimWorldLeague: msg`Muslim World League`,
  egypt: msg`Egyptian Survey Authority`,
  karachi: msg`Karachi (Islamic Sciences)`,
  isna: msg`North America (ISNA)`,
  diyanet: msg`Türkiye (Diyanet)`,
  uae: msg`UAE (Awqaf)`,
  qatar: msg`Qatar`,
  kuwait: msg`Kuwait`,
  bahrain: msg`Bahrain`,
  oman: msg`Oman`,
  jordan: msg`Jordan`,
  algeria: msg`Algeria`,
  tunisia: msg`Tunisia`,
  morocco: msg`Morocco (Habous)`,
  jakim: msg`Malaysia (JAKIM)`,
  muis: msg`Singapore (MUIS)`,
  kemenag: msg`Indonesia (Kemenag)`,
  tehran: msg`University of Tehran`,
  france: msg`France (UOIF)`,
  moonsighting: msg`Moonsighting Committee`,
  custom: msg`Custom angles`,
};
