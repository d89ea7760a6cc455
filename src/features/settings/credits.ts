import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

interface Credit {
  subject: MessageDescriptor;
  /** The publisher and licence, which are not translated. */
  source: string;
  url: string;
}

export const CREDITS: Credit[] = [
  { subject: msg`Cities`, source: 'GeoNames, CC BY 4.0', url: 'https://www.geonames.org' },
  {
    subject: msg`Country names`,
    source: 'Unicode CLDR, Unicode License',
    url: 'https://cldr.unicode.org',
  },
  {
    subject: msg`Time zones`,
    source: 'IANA Time Zone Database',
    url: 'https://www.iana.org/time-zones',
  },
  {
    subject: msg`Hijri calendar`,
    source: 'Umm al-Qura, KACST',
    url: 'https://www.ummulqura.org.sa',
  },
  {
    subject: msg`Fonts`,
    source: 'IBM Plex Sans Arabic, SIL OFL 1.1',
    url: 'https://openfontlicense.org',
  },
];
