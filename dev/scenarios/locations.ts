import type { SavedLocation } from '../../src/domain/cities';

function buildLocation(
  [en, ar]: [string, string],
  countryCode: string,
  [latitude, longitude]: [number, number],
  timeZone: string,
): SavedLocation {
  return {
    mode: 'manual',
    name: { en, ar },
    countryCode,
    latitude,
    longitude,
    elevationMeters: 0,
    timeZone,
  };
}

export const RIYADH = buildLocation(['Riyadh', 'الرياض'], 'SA', [24.7136, 46.6753], 'Asia/Riyadh');
export const MECCA = buildLocation(['Mecca', 'مكة المكرمة'], 'SA', [21.42, 39.83], 'Asia/Riyadh');
export const ISTANBUL = buildLocation(
  ['Istanbul', 'إسطنبول'],
  'TR',
  [41.0082, 28.9784],
  'Europe/Istanbul',
);
export const OSLO = buildLocation(['Oslo', 'أوسلو'], 'NO', [59.9139, 10.7522], 'Europe/Oslo');
export const TROMSO = buildLocation(['Tromsø', 'ترومسو'], 'NO', [69.6492, 18.9553], 'Europe/Oslo');
export const TORONTO = buildLocation(
  ['Toronto', 'تورونتو'],
  'CA',
  [43.6532, -79.3832],
  'America/Toronto',
);
export const JEDDAH = buildLocation(['Jeddah', 'جدة'], 'SA', [21.4901, 39.1862], 'Asia/Riyadh');
