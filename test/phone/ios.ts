import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { assertExist, at, filesIn, named, read } from './files';

const project = read('ios/HoopBell.xcodeproj/project.pbxproj');
const podfile = read('ios/Podfile');
const info = read('ios/HoopBell/Info.plist');

/** `pod install` writes these. */
const GENERATED = /^(Target Support Files|\.xcode\.env\.local)/;

function checkPaths(reactNativePath) {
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
    ...named(podfile, /"react-native\/(.+)"/g),
  ]);

  const [scheme] = filesIn('ios/HoopBell.xcodeproj', /\.xcscheme$/);
  const objects = named(project, /^\t\t([0-9A-F]{24}) /gm);
  for (const id of named(project + read(scheme), /\b([0-9A-F]{24})\b/g))
    assert.ok(objects.includes(id), `The Xcode project has no object ${id}`);
}

function checkResources() {
  const catalog = 'ios/HoopBell/Images.xcassets';
  for (const set of filesIn(catalog, /(icon|image)set.Contents\.json$/))
    assertExist(path.dirname(set), named(read(set), /"filename" ?: "(.+)"/g));
  const launch = read('ios/HoopBell/LaunchScreen.storyboard');
  assertExist(catalog, [
    `${named(launch, /<image name="(\w+)"/g)}.imageset`,
    `${named(launch, /<namedColor name="(\w+)"/g)}.colorset`,
  ]);
  assert.deepEqual(
    named(info, /<string>(.+\.[ot]tf)</g).map(font => `src/assets/${font}`),
    filesIn('src/assets', /\.[ot]tf$/).sort(),
  );
}

function checkPermissions() {
  const translations = ['en', 'ko'].map(language =>
    read(`ios/HoopBell/${language}.lproj/InfoPlist.strings`),
  );
  for (const texts of [info, ...translations])
    assert.deepEqual(named(texts, /NS(\w+)UsageDescription/g), ['Camera']);
  assert.doesNotMatch(info, /NSAppTransportSecurity/);
}

function checkDeploymentTarget(dependencies) {
  const [target] = named(podfile, /platform :ios, '(.+)'/g);
  assert.deepEqual(
    new Set(named(project, /DEPLOYMENT_TARGET = (.+);/g)),
    new Set([target]),
  );
  const podspecs = Object.values(dependencies).map(({ platforms }) =>
    read(platforms.ios.podspecPath),
  );
  const needed = named(
    podspecs.join(),
    /ios(?: =>|:|,|\.deployment_target +=) ["']?(\d+\.\d)/g,
  );
  assert.ok(
    Math.max(...needed) <= Number(target),
    `A library needs an iOS later than ${target}`,
  );
}

function checkReleaseNeedsTls(scratch) {
  const SRCROOT = path.join(scratch, 'project');
  mkdirSync(SRCROOT);
  const statuses = ['', 'http://a.example', 'https://a.example'].map(url => {
    writeFileSync(path.join(scratch, '.env.release'), `SERVER_URL=${url}\n`);
    const env = { ...process.env, SRCROOT, CONFIGURATION: 'Release' };
    return spawnSync(at('ios/network.sh'), { env }).status;
  });
  assert.deepEqual(statuses, [1, 1, 0]);
}

export function checkIos({ reactNativePath, dependencies }, scratch) {
  checkPaths(reactNativePath);
  checkResources();
  checkPermissions();
  checkDeploymentTarget(dependencies);
  checkReleaseNeedsTls(scratch);
}

export const iosDebugEntry = () =>
  named(read('ios/HoopBell/AppDelegate.swift'), /forBundleRoot: "(.+)"/g)[0];
