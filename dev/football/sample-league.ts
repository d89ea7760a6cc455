import type { Broadcaster, Team } from '../../contract/feed';

// The scenarios and the tests use these copies, so that an edit of `server/data/` changes neither.

const ARABIC_CLUB_NAMES = {
  Abha: 'أبها',
  'Al-Diriyah': 'الدرعية',
  'Al-Shabab': 'الشباب',
  'Al-Hilal': 'الهلال',
  'Al-Ittihad': 'الاتحاد',
  'Al-Fateh': 'الفتح',
  'Al-Fayha': 'الفيحاء',
  'Al-Hazem': 'الحزم',
  'Al-Ettifaq': 'الاتفاق',
  'Al-Faisaly': 'الفيصلي',
  'Al-Khaleej': 'الخليج',
  'Al-Ahli': 'الأهلي',
  'Al-Nassr': 'النصر',
  'Al-Qadsiah': 'القادسية',
  'Al-Riyadh': 'الرياض',
  'Al-Kholood': 'الخلود',
  'Al-Taawoun': 'التعاون',
  Neom: 'نيوم',
};

export const SAMPLE_TEAMS: Team[] = Object.entries(ARABIC_CLUB_NAMES).map(([name, arabicName]) => {
  const id = name.toLowerCase();
  return { id, name, arabicName, logoUrl: `/logos/${id}.png` };
});

const NO_DETAILS = { satellite: null, frequency: null, note: null };

export const SAMPLE_BROADCASTERS: Broadcaster[] = [
  { ...NO_DETAILS, kind: 'tv', name: 'Fox Sports', territories: ['AMERICAS'] },
  { ...NO_DETAILS, kind: 'tv', name: 'Movistar+', territories: ['ES'] },
  { ...NO_DETAILS, kind: 'streaming', name: 'DAZN', territories: ['FR', 'DE', 'AT', 'CH'] },
  { ...NO_DETAILS, kind: 'streaming', name: 'FanCode', territories: ['IN'] },
  {
    kind: 'tv',
    name: 'Thmanyah 1–3',
    arabicName: 'ثمانية 1–3',
    territories: ['MENA'],
    satellite: 'Arabsat Badr 26°E',
    arabicSatellite: 'عربسات بدر 26° شرقًا',
    frequency: '11919 H 27500',
    note: 'Rights to 2030-31.',
    arabicNote: 'الحقوق حتى موسم 2030-2031',
  },
  {
    ...NO_DETAILS,
    kind: 'streaming',
    name: 'Thmanyah app',
    arabicName: 'تطبيق ثمانية',
    territories: ['MENA'],
    note: 'Phones and smart TVs.',
    arabicNote: 'على الهواتف والشاشات الذكية.',
  },
];
