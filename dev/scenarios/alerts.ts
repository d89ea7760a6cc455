import { ALERT_PRAYERS, type AlertPrayer, type PrayerAlert } from '../../src/domain/alerts';
import type { Stores } from '../../src/storage';
import type { Scenario, Scenarios } from './scenario';

export function saveAlert(
  { alertSettings }: Stores,
  prayer: AlertPrayer,
  changes: Partial<PrayerAlert>,
): void {
  const { prayers } = alertSettings.getState();
  alertSettings.updateState({
    prayers: { ...prayers, [prayer]: { ...prayers[prayer], ...changes } },
  });
}

const BLOCKED_PERMISSION: Scenario = {
  configureServices: ({ notifications }) => {
    notifications.permission = 'blocked';
  },
};

const FAILING_AUDIO: Scenario = {
  configureServices: ({ audio }) => {
    audio.playAdhan = () => Promise.reject(new Error('The audio session is in use'));
  },
};

const DUE_ADHAN: Scenario = {
  now: '2027-01-18T17:27:59+03:00',
  actions: [{ kind: 'waitFor', testId: 'adhan-player' }],
};

export const ALERT_SCENARIOS: Scenarios = {
  'alerts-ready': {
    path: '/alerts',
    seedStores: (stores) => {
      saveAlert(stores, 'fajr', { offsetMinutes: -10 });
      saveAlert(stores, 'dhuhr', { mode: 'vibration' });
    },
  },
  'alerts-fast-warning': {
    path: '/alerts?prayer=maghrib',
    seedStores: (stores) =>
      saveAlert(stores, 'maghrib', { offsetMinutes: -5, preAlertMinutes: 15 }),
    actions: [{ kind: 'press', testId: 'adhan-preview' }],
  },
  'alerts-isha': { path: '/alerts?prayer=isha' },
  'alerts-pre-alert': { path: '/alerts', actions: [{ kind: 'press', testId: 'pre-alert' }] },
  'alerts-test-sent': { path: '/alerts', actions: [{ kind: 'press', testId: 'status-action' }] },
  'alerts-unsaved': {
    path: '/alerts',
    actions: [
      { kind: 'press', testId: 'segment-silent' },
      { kind: 'press', testId: 'close-screen' },
    ],
  },
  'alerts-all-off': {
    path: '/alerts',
    seedStores: (stores) =>
      ALERT_PRAYERS.forEach((prayer) => saveAlert(stores, prayer, { mode: 'off' })),
  },
  'alerts-checking': {
    path: '/alerts',
    configureServices: ({ notifications }) => {
      notifications.getAccess = () => new Promise(() => undefined);
    },
  },
  'alerts-permission-requestable': {
    path: '/alerts',
    configureServices: ({ notifications }) => {
      notifications.permission = 'requestable';
    },
  },
  'alerts-permission-blocked': { ...BLOCKED_PERMISSION, path: '/alerts' },
  'alerts-channel-muted': {
    path: '/alerts',
    configureServices: ({ device, notifications }) => {
      device.platform = 'android';
      notifications.mutedChannels = ['adhan'];
    },
  },
  'alerts-scheduling-failed': {
    path: '/alerts',
    configureServices: ({ notifications }) => {
      notifications.rejectedIds = ['alert:2027-01-19:fajr'];
    },
  },
  'alerts-preview-failed': {
    ...FAILING_AUDIO,
    path: '/alerts',
    actions: [{ kind: 'press', testId: 'adhan-preview' }],
  },
  'alerts-help-ios': { path: '/alerts', actions: [{ kind: 'scrollTo', testId: 'alert-help' }] },
  'alerts-help-android': {
    path: '/alerts',
    configureServices: ({ device }) => {
      device.platform = 'android';
    },
    actions: [{ kind: 'scrollTo', testId: 'alert-help' }],
  },
  'alerts-delivery-banner': BLOCKED_PERMISSION,
  'alerts-adhan-due': DUE_ADHAN,
  'alerts-adhan-failed': { ...DUE_ADHAN, ...FAILING_AUDIO },
  'alerts-notification-due': {
    now: '2027-01-18T14:52:59+03:00',
    seedStores: (stores) => saveAlert(stores, 'asr', { preAlertMinutes: 15 }),
    actions: [{ kind: 'waitFor', testId: 'notification-banner' }],
  },
};
