import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

import englishLocale from './assets/locales/en.json';
import packageManifest from './package.json';

const APPLICATION_ID = 'app.islamicprayercalendar';
const BRAND_COLOR = '#07392E';
// Where `npm run server` listens, for a build on a developer's machine.
const LOCAL_SERVER_URL = 'http://localhost:3000';

const purposeStrings = englishLocale.ios;

function readServerUrl(): string {
  const { SERVER_URL: serverUrl, STORE_BUILD: storeBuild } = process.env;
  if (storeBuild === '1' && !/^https:\/\/[^\s/]\S*$/.test(serverUrl ?? '')) {
    throw new Error(
      `A store build needs SERVER_URL, the https address of the server (see docs/server.md), received "${serverUrl ?? ''}"`,
    );
  }
  return serverUrl ?? LOCAL_SERVER_URL;
}

/** Declares the exact-alarm permission of Android 12; `android.permissions` takes no `maxSdkVersion`. */
function withLegacyExactAlarmPermission(baseConfig: ExpoConfig): ExpoConfig {
  const attributes = {
    'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
    'android:maxSdkVersion': '32',
  };
  return withAndroidManifest(baseConfig, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== attributes['android:name'],
    );
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return manifestConfig;
  });
}

const config: ExpoConfig = {
  name: 'Islamic Prayer Calendar',
  slug: 'islamic-prayer-calendar',
  scheme: 'prayercalendar',
  version: packageManifest.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { ar: './assets/locales/ar.json', en: './assets/locales/en.json' },
  extra: { serverUrl: readServerUrl() },
  experiments: {
    reactCompiler: true,
    // Adds the directory to the iOS app target, where an App Intent must be compiled.
    inlineModules: { watchedDirectories: ['modules/app-intents'] },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    // Lets a prayer alert through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      // Without it, Android 12 and later sample the compass at about 5 Hz.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.SET_WALLPAPER',
      // Without it, Android 13 and later can deliver an alert an hour late.
      'android.permission.USE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['ar', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: purposeStrings.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: purposeStrings.NSMotionUsageDescription,
      },
    ],
    ['expo-sensors', { motionPermission: purposeStrings.NSMotionUsageDescription }],
    [
      'expo-camera',
      {
        cameraPermission: purposeStrings.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission: purposeStrings.NSPhotoLibraryUsageDescription,
        savePhotosPermission: purposeStrings.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    'expo-background-task',
    'expo-iap',
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: BRAND_COLOR,
        sounds: [
          './assets/sounds/adhan_full.ogg',
          './assets/sounds/adhan_short.wav',
          './assets/sounds/silence.wav',
        ],
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default withLegacyExactAlarmPermission(config);
