import '../../../test/support/mock-expo-notifications';

import {
  createAndroidRequest,
  createIosRequest,
  parseSystemRequest,
} from './notification-requests';

const REQUEST = {
  id: 'reminder:0:visit',
  instant: new Date('2027-01-19T02:18:00Z'),
  channel: 'reminder',
  title: 'Family visit',
  body: 'In 15 minutes',
  path: '/events/visit?date=2027-01-19',
};

it.each([
  ['vibration', 'silence.wav'],
  ['silent', false],
  ['preAlert', true],
  ['reminder', true],
])('on iOS gives the channel %s the sound %s', (channel, expectedSound) => {
  expect(createIosRequest({ ...REQUEST, channel }).content.sound).toBe(expectedSound);
});

it.each([
  ['vibration', false, [0, 600, 300, 600, 300, 600]],
  ['silent', false, undefined],
  ['preAlert', true, [0, 250, 250, 250]],
])('on Android gives the channel %s the sound %s and the pattern %j', (channel, sound, pattern) => {
  const { content } = createAndroidRequest({ ...REQUEST, channel });

  expect([content.sound, content.vibrate]).toEqual([sound, pattern]);
});

it.each([createAndroidRequest, createIosRequest])(
  'reads back the result of %p',
  (createRequest) => {
    expect(parseSystemRequest(createRequest(REQUEST))).toEqual(REQUEST);
  },
);

it('reads a request with no data as overdue', () => {
  const content = { title: null, body: null, data: null };

  expect(parseSystemRequest({ identifier: 'unknown', content }).instant).toEqual(new Date(0));
});

it('replaces a path that is not a route of the app with Home', () => {
  const request = createIosRequest({ ...REQUEST, path: 'tel:123' });

  expect(parseSystemRequest(request).path).toBe('/');
});
