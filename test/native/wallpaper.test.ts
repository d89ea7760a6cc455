import { readdirSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { setUpPrebuild } from './prebuild';

const { directory, readText, runCommand } = setUpPrebuild();

/** Returns the names of the files that the app target takes from synchronized directories. */
function listSynchronizedFiles() {
  const project = IOSConfig.XcodeUtils.getPbxproj(directory);
  const { target } = project.getTarget('com.apple.product-type.application');
  const groups = project.hash.project.objects.PBXFileSystemSynchronizedRootGroup;
  return target.fileSystemSynchronizedGroups.flatMap(({ value: groupId }) =>
    readdirSync(path.join(directory, 'ios', groups[groupId].path)),
  );
}

it.each(['GetWallpaperIntent.swift', 'Localizable.xcstrings'])(
  'has %s in the iOS app target',
  (fileName) => {
    expect(listSynchronizedFiles()).toContain(fileName);
  },
);

it('requests Android’s permission to set the wallpaper', () => {
  expect(readText('android/app/src/main/AndroidManifest.xml')).toContain(
    '<uses-permission android:name="android.permission.SET_WALLPAPER"/>',
  );
});

it('links the lock screen module on Android', () => {
  expect(runCommand('npx expo-modules-autolinking resolve --platform android --json')).toContain(
    'app.islamicprayercalendar.lockscreen.LockScreenModule',
  );
});
