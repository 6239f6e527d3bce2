import { AssertionError } from 'node:assert';
import { beforeAll, expect, test } from 'vitest';
import { checkAndroid } from '../phone/android';
import { cli } from '../phone/bundles';
import { filesIn, read } from '../phone/files';
import { checkIos } from '../phone/ios';

const config = JSON.parse(cli('config'));

/** Each file's settings, named by a piece of the line that holds them. */
const SETTINGS = {
  'ios/HoopBell/Info.plist': [
    'UIApplicationSceneManifest',
    'UISceneConfigurations',
    'UIWindowSceneSessionRoleApplication',
    '.SceneDelegate',
    'NSCameraUsage',
    'NSPhotoLibraryAddUsage',
    'NSPhotoLibraryUsage',
    'Pretendard-Bold',
  ],
  'ios/HoopBell/en.lproj/InfoPlist.strings': [
    'NSPhotoLibraryAddUsage',
    'NSPhotoLibraryUsage',
  ],
  'ios/HoopBell/ko.lproj/InfoPlist.strings': [
    'NSPhotoLibraryAddUsage',
    'NSPhotoLibraryUsage',
  ],
  'ios/HoopBell/SceneDelegate.swift': [
    'class SceneDelegate',
    'UIWindow(windowScene',
    'startReactNative',
  ],
  'ios/HoopBell.xcodeproj/project.pbxproj': [
    'SceneDelegate.swift in Sources */,',
    'path = HoopBell/SceneDelegate.swift',
    'InfoPlist.strings in Resources */,',
    'PrivacyInfo.xcprivacy in Resources */,',
    'IPHONEOS_DEPLOYMENT_TARGET',
  ],
  'ios/Podfile': [
    'platform :ios',
    'targets.flat_map',
    "['IPHONEOS_DEPLOYMENT_TARGET'] =",
    '$RNFANoPrivacyAPI',
  ],
  'android/build.gradle': ['minSdkVersion'],
  'android/app/build.gradle': [
    'minSdkVersion',
    'signingConfigs.release',
    'dependsOn checkReleaseSettings',
  ],
  'android/app/src/main/AndroidManifest.xml': [
    'permission.CAMERA',
    'USE_BIOMETRIC',
    'allowBackup',
    'dataExtractionRules',
    'usesCleartextTraffic',
    'windowSoftInputMode',
  ],
  '../domain/src/legal/text.ts': ['ML Kit sends', 'ML Kit는'],
};

function check(changedFile?, change?) {
  const source = file =>
    file === changedFile ? change(read(file)) : read(file);
  checkAndroid(config, source);
  checkIos(config, source);
}

// A failure below means something only if the projects pass as they are.
beforeAll(() => check());

test.each(
  Object.entries(SETTINGS).flatMap(([file, settings]) =>
    settings.map(setting => [file, setting]),
  ),
)('the check fails when %s loses %s', (file, setting) => {
  const takeOut = text =>
    text
      .split('\n')
      .filter(line => !line.includes(setting))
      .join('\n');
  expect(() => check(file, takeOut)).toThrow(AssertionError);
});

test('the check fails when Android 7 is let in', () => {
  expect(() =>
    check('android/build.gradle', text =>
      text.replace(/minSdkVersion = \d+/, 'minSdkVersion = 24'),
    ),
  ).toThrow("Let's Encrypt");
});

test('the check fails when ML Kit is linked on iOS', () => {
  const linked = structuredClone(config);
  const scanner =
    linked.dependencies['react-native-vision-camera-barcode-scanner'];
  scanner.platforms.ios = {
    podspecPath: filesIn(scanner.root, /\.podspec$/)[0],
  };
  expect(() => checkIos(linked)).toThrow('iOS has no ML Kit');
});
