import '../../../test/support/mock-expo-notifications';

import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { FakeLogger } from '../../../dev/stand-ins/fake-logger';
import { createPhoneNotifications } from './notifications';

const NOTIFICATION = {
  request: {
    identifier: 'notice',
    content: { data: { channel: 'notice', instant: '2027-01-30T06:00:00.000Z', path: '/alerts' } },
  },
};

const notifications = createPhoneNotifications(new FakeLogger());

beforeEach(() => jest.clearAllMocks());

describe('access', () => {
  it.each([
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
    // Android 13, with the runtime permission held and the app's notifications switched off.
    [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
  ])('reads %j as %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect((await notifications.getAccess()).permission).toBe(expectedPermission);
  });

  it('reports the adhan as muted when the user has removed its sound', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: 'granted',
      ios: { allowsSound: false },
    });
    Notifications.getNotificationChannelsAsync.mockResolvedValue([
      { id: 'adhan_v1', importance: Notifications.AndroidImportance.HIGH, sound: null },
    ]);

    expect((await notifications.getAccess()).mutedChannels).toContain('adhan');
  });

  it('opens the app’s settings where the system has no page for exact alarms', async () => {
    Linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

    await notifications.openSystemSettings('exactAlarms');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['normal', { shouldShowBanner: true, shouldPlaySound: true }],
  ['muted', { shouldShowBanner: true, shouldPlaySound: false }],
  ['hidden', { shouldShowBanner: false, shouldPlaySound: false }],
])('presents a %s notification in the foreground as %j', async (presentation, expected) => {
  notifications.setForegroundHandler(() => presentation);

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification(NOTIFICATION)).toMatchObject(expected);
});

it('rejects when the system rejects a request', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Maximum limit of alarms'));

  await expect(
    notifications.scheduleRequest({ id: 'notice', instant: new Date(0), channel: 'notice' }),
  ).rejects.toThrow('Maximum limit of alarms');
});

describe('taps', () => {
  it('reports the tap that launched the app', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: NOTIFICATION });

    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toMatchObject([[{ path: '/alerts' }]]);
  });

  it('clears a reported tap', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: NOTIFICATION });

    notifications.subscribeToTaps(jest.fn());

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({ notification: NOTIFICATION });

    expect(listener.mock.calls).toMatchObject([[{ path: '/alerts' }]]);
  });
});
