import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { assertExist, assertHolds, at, filesIn, named, read } from './files';

const PROJECT = 'ios/HoopBell.xcodeproj/project.pbxproj';
const PODFILE = 'ios/Podfile';
const INFO = 'ios/HoopBell/Info.plist';

/** App Store Connect wants these texts from an app that links the call, even if it never makes it. */
const USAGE_TEXTS = {
  Camera: /AVCaptureDevice/,
  Contacts: /CNContactStore/,
  LocationWhenInUse: /CLLocationManager/,
  Microphone: /requestRecordPermission/,
  PhotoLibraryAdd: /PHPhotoLibrary/,
  PhotoLibrary: /PHPhotoLibrary/,
};

/** `pod install` writes these. */
const GENERATED = /^(Target Support Files|\.xcode\.env\.local)/;

function checkPaths(source, reactNativePath) {
  const project = source(PROJECT);
  assertExist(
    'ios',
    [
      /PBXFileReference;.* path = "?([^";]+)"?; sourceTree = "<group>"/g,
      /SRCROOT\)?\/([^"\\]+)/g,
      /(?:INFOPLIST_FILE|BRIDGING_HEADER) = "?([^";]+)/g,
    ]
      .flatMap(pattern => named(project, pattern))
      .filter(file => !GENERATED.test(file)),
  );
  assertExist(reactNativePath, [
    ...named(project, /\$REACT_NATIVE_PATH\/([^"\\]+)/g),
    ...named(source(PODFILE), /"react-native\/(.+)"/g),
  ]);

  const [scheme] = filesIn('ios/HoopBell.xcodeproj', /\.xcscheme$/);
  const objects = named(project, /^\t\t([0-9A-F]{24}) /gm);
  for (const id of named(project + read(scheme), /\b([0-9A-F]{24})\b/g))
    assert.ok(objects.includes(id), `The Xcode project has no object ${id}`);
}

function checkResources(source) {
  const catalog = 'ios/HoopBell/Images.xcassets';
  for (const set of filesIn(catalog, /(icon|image)set.Contents\.json$/))
    assertExist(path.dirname(set), named(read(set), /"filename" ?: "(.+)"/g));
  const launch = read('ios/HoopBell/LaunchScreen.storyboard');
  assertExist(catalog, [
    `${named(launch, /<image name="(\w+)"/g)}.imageset`,
    `${named(launch, /<namedColor name="(\w+)"/g)}.colorset`,
  ]);
  assert.deepEqual(
    named(source(INFO), /<string>(.+\.[ot]tf)</g).map(
      font => `src/assets/${font}`,
    ),
    filesIn('src/assets', /\.[ot]tf$/).sort(),
  );
}

function checkUsageTexts(source, podspecPaths) {
  const linked = podspecPaths
    .flatMap(podspec => filesIn(path.dirname(podspec), /\.(swift|mm?)$/))
    .map(file => read(file))
    .join();
  const needed = Object.keys(USAGE_TEXTS).filter(name =>
    USAGE_TEXTS[name].test(linked),
  );
  for (const [file, pattern] of [
    [INFO, /NS(\w+)UsageDescription<\/key>\s*<string>\w/g],
    [
      'ios/HoopBell/en.lproj/InfoPlist.strings',
      /^"NS(\w+)UsageDescription" = "\w.+";$/gm,
    ],
    [
      'ios/HoopBell/ko.lproj/InfoPlist.strings',
      /^"NS(\w+)UsageDescription" = ".*[가-힣].*";$/gm,
    ],
  ])
    assert.deepEqual(
      named(source(file), pattern),
      needed,
      `${file} must have the usage texts for exactly ${needed.join(', ')}`,
    );
}

/** With no manifest the app is stopped at launch; with a window outside the scene it stays blank. */
function checkScene(source) {
  const [delegate] = named(
    source(INFO),
    /UIApplicationSceneManifest<.+UISceneConfigurations<.+UIWindowSceneSessionRoleApplication<.+UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</gs,
  );
  assertHolds(source, PROJECT, [
    new RegExp(`${delegate}\\.swift in Sources \\*/,`),
  ]);
  assertHolds(source, `ios/HoopBell/${delegate}.swift`, [
    new RegExp(`class ${delegate}: UIResponder, UIWindowSceneDelegate`),
    /UIWindow\(windowScene:/,
    new RegExp(
      `startReactNative\\(\\s*withModuleName: "${JSON.parse(read('app.json')).name}"`,
    ),
  ]);
}

function checkPrivacy(source, podspecs) {
  assert.ok(
    !/MLKit/.test(podspecs),
    'The privacy notice says that iOS has no ML Kit: unlink it in react-native.config.cjs',
  );
  assert.ok(
    !source(INFO).includes('NSAppTransportSecurity'),
    'Only network.sh may allow plain HTTP',
  );
  assertHolds(source, PODFILE, [/^\$RNFANoPrivacyAPI = true$/m]);
  assertHolds(source, PROJECT, [
    /InfoPlist\.strings in Resources \*\/,/,
    /PrivacyInfo\.xcprivacy in Resources \*\/,/,
  ]);
}

function checkDeploymentTarget(source, podspecs) {
  const [target] = named(source(PODFILE), /^oldest_ios = '(.+)'/gm);
  assertHolds(source, PODFILE, [
    /^platform :ios, oldest_ios$/m,
    // Every target of the Pods project, so resource bundles too.
    /^ +installer\.pods_project\.targets\.flat_map\(&:build_configurations\)/m,
    /^ +build\.build_settings\['IPHONEOS_DEPLOYMENT_TARGET'\] = oldest_ios$/m,
  ]);
  assert.deepEqual(
    new Set(named(source(PROJECT), /DEPLOYMENT_TARGET = (.+);/g)),
    new Set([target]),
  );
  const needed = named(
    podspecs,
    /ios(?: =>|:|,|\.deployment_target +=) ["']?(\d+\.\d)/g,
  );
  assert.ok(
    Math.max(...needed) <= Number(target),
    `A library needs an iOS later than ${target}`,
  );
}

export function checkReleaseNeedsTls(scratch) {
  const SRCROOT = path.join(scratch, 'project');
  mkdirSync(SRCROOT);
  const statuses = ['', 'http://a.example', 'https://a.example'].map(url => {
    writeFileSync(path.join(scratch, '.env.release'), `SERVER_URL=${url}\n`);
    const env = { ...process.env, SRCROOT, CONFIGURATION: 'Release' };
    return spawnSync(at('ios/network.sh'), { env }).status;
  });
  assert.deepEqual(statuses, [1, 1, 0]);
}

/** `source` reads the files that hold settings, so that a test can take one out. */
export function checkIos({ reactNativePath, dependencies }, source = read) {
  const podspecPaths = Object.values(dependencies).flatMap(
    ({ platforms }) => platforms.ios?.podspecPath ?? [],
  );
  const podspecs = podspecPaths.map(file => read(file)).join();
  checkPaths(source, reactNativePath);
  checkResources(source);
  checkScene(source);
  checkPrivacy(source, podspecs);
  checkDeploymentTarget(source, podspecs);
  checkUsageTexts(source, podspecPaths);
}

export const iosDebugEntry = () =>
  named(read('ios/HoopBell/AppDelegate.swift'), /forBundleRoot: "(.+)"/g)[0];
