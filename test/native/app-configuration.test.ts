import { setUpPrebuild } from './prebuild';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const IOS_DIRECTORY = 'ios/IslamicPrayerCalendar';

const { readText, runCommand } = setUpPrebuild();

function listPurposeKeys(filePath) {
  return readText(`${IOS_DIRECTORY}/${filePath}`)
    .match(/NS\w+UsageDescription/g)
    .sort();
}

function listRequestedPermissions() {
  return readText(ANDROID_MANIFEST)
    .match(/<uses-permission .*>/g)
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => element.match(/name="[\w.]+\.(\w+)"/)[1]);
}

describe('Android', () => {
  it('requests only the permissions that the app uses', () => {
    expect(listRequestedPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
      'BILLING',
    ]);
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

  it('links the subscriber that excludes the data from iCloud', () => {
    expect(runCommand('npx expo-modules-autolinking resolve --platform apple --json')).toContain(
      'BackupExclusionSubscriber',
    );
  });
});
