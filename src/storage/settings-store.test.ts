import { ISTANBUL, RIYADH } from '../../dev/scenarios/locations';
import { FakeServices } from '../../dev/stand-ins';
import { createStores } from './stores';

const VERSION_1_STATE = {
  location: RIYADH,
  prayer: {
    methodId: 'custom',
    asrFactor: 2,
    highLatitudeRule: 'seventh',
    customFajrDegrees: 16.5,
    customIshaDegrees: 14,
    correctionMinutes: { fajr: -2, sunrise: 0, dhuhr: 1, asr: 0, maghrib: 3, isha: 30 },
    hijriAdjustmentDays: -1,
  },
  methodCountryCode: 'SA',
  primaryCalendar: 'gregorian',
  language: 'ar',
  digits: 'latin',
  timeFormat: '24h',
  appearance: 'dark',
  isOnboardingComplete: true,
};

function openSettings(storedText, locale = {}) {
  const services = new FakeServices();
  services.keyValueStore.values.settings = storedText;
  Object.assign(services.device.locale, locale);
  return createStores(services).settings;
}

function readStoredState(changes) {
  return openSettings(
    JSON.stringify({ version: 1, state: { ...VERSION_1_STATE, ...changes } }),
  ).getState();
}

describe('stored settings', () => {
  it('opens format version 1 whole', () => {
    expect(readStoredState({})).toMatchObject(VERSION_1_STATE);
  });

  it('resets only the field that is invalid', () => {
    expect(readStoredState({ appearance: 'sepia' })).toMatchObject({
      ...VERSION_1_STATE,
      appearance: 'system',
    });
  });

  it('resets only the nested field that is invalid', () => {
    const { prayer } = VERSION_1_STATE;

    const state = readStoredState({
      prayer: { ...prayer, correctionMinutes: { ...prayer.correctionMinutes, isha: 45 } },
    });

    expect(state.prayer).toEqual({
      ...prayer,
      correctionMinutes: { ...prayer.correctionMinutes, isha: 0 },
    });
  });

  it('resets an invalid method to that of the saved country', () => {
    expect(readStoredState({ prayer: { methodId: 'unknown' } }).prayer.methodId).toBe('ummAlQura');
  });

  it('drops a location whose latitude is out of range', () => {
    expect(readStoredState({ location: { ...RIYADH, latitude: 120 } }).location).toBeNull();
  });

  it.each(['{"version":1,"sta', 'null', '[]', ''])(
    'starts from the defaults after the text %p',
    (text) => {
      expect(openSettings(text).getState()).toEqual(openSettings(undefined).getState());
    },
  );
});

describe('first launch', () => {
  it.each([
    [['ar'], 'ar'],
    [['fr', 'ar', 'en'], 'ar'],
    [['tr'], 'en'],
  ])('chooses, for the phone languages %p, %s', (languageCodes, expectedLanguage) => {
    expect(openSettings(undefined, { languageCodes }).getState().language).toBe(expectedLanguage);
  });

  it('follows the phone’s 24-hour clock', () => {
    expect(openSettings(undefined, { uses24HourClock: true }).getState().timeFormat).toBe('24h');
  });

  it('uses Latin digits in Morocco', () => {
    expect(
      openSettings(undefined, { languageCodes: ['ar'], regionCode: 'MA' }).getState().digits,
    ).toBe('latin');
  });
});

describe('saveLocation', () => {
  it('applies the country’s method during onboarding', () => {
    const settings = openSettings(undefined);

    settings.saveLocation(ISTANBUL);

    expect(settings.getState().prayer.methodId).toBe('diyanet');
  });

  it('keeps the user’s method after onboarding', () => {
    const settings = openSettings(JSON.stringify({ version: 1, state: VERSION_1_STATE }));

    settings.saveLocation(ISTANBUL);

    expect(settings.getState().prayer.methodId).toBe('custom');
  });
});
