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
    source: 'IBM Plex, Amiri, SIL OFL 1.1',
    url: 'https://openfontlicense.org',
  },
  {
    subject: msg`Quran text`,
    source: 'Tanzil Project, tanzil.net, CC BY 3.0',
    url: 'https://tanzil.net',
  },
  {
    subject: msg`Quran pages and divisions`,
    source: 'quran-meta, MIT',
    url: 'https://github.com/quran-center/quran-meta',
  },
  {
    subject: msg`Adhan recording`,
    source: 'Monajat, GPL 2.0 or later',
    url: 'https://tracker.debian.org/pkg/monajat',
  },
  {
    subject: msg`Moon and sun`,
    source: 'Astronomy Engine, MIT',
    url: 'https://github.com/cosinekitty/astronomy',
  },
  {
    subject: msg`Magnetic north`,
    source: 'World Magnetic Model 2025, NOAA, BGS',
    url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
  {
    subject: msg`Moon map`,
    source: 'USGS, NASA, Stellarium',
    url: 'https://astrogeology.usgs.gov',
  },
];
