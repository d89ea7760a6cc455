import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';
import packageManifest from './package.json';

const APPLICATION_ID = 'app.islamicprayercalendar';
const BRAND_COLOR = '#07392E';

const purposeStrings = englishLocale.ios;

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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without it, Android 12 and later sample the compass at about 5 Hz.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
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
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
