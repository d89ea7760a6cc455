import { readdirSync, readFileSync } from 'node:fs';

import { setUpPrebuild } from './prebuild';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const IOS_DIRECTORY = 'ios/IslamicPrayerCalendar';

const { directory, readText, runCommand } = setUpPrebuild();

function listPurposeKeys(filePath) {
  return readText(`${IOS_DIRECTORY}/${filePath}`)
    .match(/NS\w+UsageDescription/g)
    .sort();
}

function listRequestedPermissions() {
  return readText(ANDROID_MANIFEST)
    .match(/<uses-permission .*>/g)
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => element.match(/name="[\w.]+\.(\w+)"/)[1])
    .sort();
}

function readWaveHeader(fileName) {
  const bytes = readFileSync(`${directory}/${IOS_DIRECTORY}/${fileName}`);
  const byteRate = bytes.readUInt32LE(28);
  return { isLinearPcm: bytes.readUInt16LE(20) === 1, durationSeconds: bytes.length / byteRate };
}

describe('Android', () => {
  it('requests only the permissions that the app uses', () => {
    expect(listRequestedPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BILLING',
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'SET_WALLPAPER',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('limits SCHEDULE_EXACT_ALARM to Android 12', () => {
    expect(readText(ANDROID_MANIFEST)).toContain(
      'SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"',
    );
  });

  it('has the full adhan as a raw resource', () => {
    expect(readdirSync(`${directory}/android/app/src/main/res/raw`)).toContain('adhan_full.ogg');
  });

  it('leaves resource shrinking off, which would remove the adhan', () => {
    expect(readText('android/gradle.properties')).not.toMatch(/ShrinkResources\w*=true/);
  });

  it('turns cloud backup off', () => {
    expect(readText(ANDROID_MANIFEST)).toContain('android:allowBackup="false"');
  });

  it('has an Arabic app name', () => {
    expect(readText('android/app/src/main/res/values-b+ar/strings.xml')).toContain('تقويم الصلاة');
  });
});

describe('iOS', () => {
  it('has only the purpose strings of the APIs that the app links', () => {
    expect(listPurposeKeys('Info.plist')).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(['ar', 'en'])('localizes each purpose string in %s', (language) => {
    expect(listPurposeKeys(`Supporting/${language}.lproj/InfoPlist.strings`)).toEqual(
      listPurposeKeys('Info.plist'),
    );
  });

  it.each(['adhan_short.wav', 'silence.wav'])('bundles %s', (fileName) => {
    expect(readText(`${IOS_DIRECTORY}.xcodeproj/project.pbxproj`)).toContain(
      `${fileName} in Resources`,
    );
  });

  it.each(['adhan_short.wav', 'silence.wav'])('has %s as linear PCM under 30 s', (fileName) => {
    const { isLinearPcm, durationSeconds } = readWaveHeader(fileName);

    expect(isLinearPcm).toBe(true);
    expect(durationSeconds).toBeLessThan(30);
  });

  it('has the entitlement for time-sensitive notifications', () => {
    expect(readText(`${IOS_DIRECTORY}/IslamicPrayerCalendar.entitlements`)).toMatch(
      /usernotifications\.time-sensitive<\/key>\s*<true\/>/,
    );
  });

  it('links the subscriber that excludes the data from iCloud', () => {
    expect(runCommand('npx expo-modules-autolinking resolve --platform apple --json')).toContain(
      'BackupExclusionSubscriber',
    );
  });
});
