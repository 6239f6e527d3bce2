import assert from 'node:assert/strict';
import path from 'node:path';
import { fonts } from '../../mobile/src/theme';
import { assertExist, assertHolds, filesIn, named, read } from './files';

const MAIN = 'android/app/src/main';
const PERMISSION =
  /uses-permission\s+android:name="android\.permission\.(\w+)"/g;

function checkGradlePaths() {
  for (const script of [
    'android/settings.gradle',
    'android/app/build.gradle',
  ]) {
    const calls = named(
      read(script),
      /\b(?:files?|includeBuild|srcDir)[( ]("[^)}\n]+)/g,
    );
    assertExist(path.dirname(script), named(calls.join(), /"([^"]+)"/g));
  }
  const [assets] = named(
    read('android/app/build.gradle'),
    /assets\.srcDir "(.+)"/g,
  );
  const shipped = filesIn(
    path.join('android/app', assets, 'fonts'),
    /\.[ot]tf$/,
  );
  assert.deepEqual(
    shipped.map(file => path.parse(file).name).sort(),
    Object.values(fonts).flatMap(Object.values).sort(),
  );
}

function checkResources(manifest) {
  const files = filesIn(`${MAIN}/res`, /\.(xml|png)$/);
  const xml = files
    .filter(file => file.endsWith('.xml'))
    .map(file => read(file))
    .join();
  for (const reference of named(manifest + xml, /[">]@(\w+\/(?!abc_)\w+)/g)) {
    const [type, name] = reference.split('/');
    assert.ok(
      xml.includes(`<${type} name="${name}"`) ||
        files.some(
          file =>
            file.includes(`res/${type}`) && path.parse(file).name === name,
        ),
      `No resource answers to @${reference}`,
    );
  }
  assertExist(
    `${MAIN}/java/kr/hoopbell/app`,
    named(manifest, /android:name="\.(\w+)"/g).map(name => `${name}.kt`),
  );
}

function checkPermissions(manifest, libraries) {
  assert.deepEqual(
    named(manifest.replace(/.*tools:node="remove".*/g, ''), PERMISSION),
    [
      'CAMERA',
      'POST_NOTIFICATIONS',
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'WAKE_LOCK',
    ],
  );
  const theirs = libraries
    .flatMap(({ sourceDir }) =>
      filesIn(`${sourceDir}/src/main`, /AndroidManifest.*\.xml$/),
    )
    .map(file => read(file));
  for (const permission of named(theirs.join(), PERMISSION)) {
    assert.ok(
      named(manifest, PERMISSION).includes(permission),
      `A library adds ${permission}: keep it or remove it in AndroidManifest.xml`,
    );
  }
}

function checkOldestAndroid(source) {
  const [level] = named(
    source('android/build.gradle'),
    /minSdkVersion = (\d+)/g,
  );
  assert.ok(
    level >= 26,
    "Below minSdk 26, not every phone trusts Let's Encrypt",
  );
}

function checkMlKitIsDisclosed(source, libraries) {
  if (
    libraries.some(({ sourceDir }) =>
      filesIn(sourceDir, /^build\.gradle/).some(file =>
        read(file).includes('com.google.mlkit'),
      ),
    )
  )
    assertHolds(source, '../domain/src/legal/text.ts', [
      /ML Kit sends Google/,
      /ML Kit는.+Google LLC/,
    ]);
}

/** `source` reads the files that hold settings, so that a test can take one out. */
export function checkAndroid({ dependencies }, source = read) {
  const libraries = Object.values(dependencies).map(
    ({ platforms }) => platforms.android,
  );
  const manifest = source(`${MAIN}/AndroidManifest.xml`);
  const gradle = source('android/app/build.gradle');
  checkGradlePaths();
  const [, library, script] = /project\(":(.+?)"\).* \+ "\/(.+)"/.exec(gradle);
  assertExist(dependencies[library].platforms.android.sourceDir, [script]);
  checkResources(manifest);
  checkPermissions(manifest, libraries);
  checkOldestAndroid(source);
  checkMlKitIsDisclosed(source, libraries);
  assertHolds(source, `${MAIN}/AndroidManifest.xml`, [
    /allowBackup="false"/,
    /dataExtractionRules=/,
    /usesCleartextTraffic="\${usesCleartextTraffic}"/,
    /windowSoftInputMode="adjustResize"/,
  ]);
  assertHolds(source, 'android/app/build.gradle', [
    /minSdkVersion rootProject\.ext\.minSdkVersion/,
    /release {\s+signingConfig signingConfigs\.release/,
    /dependsOn checkReleaseSettings/,
  ]);
}

export const androidDebugEntry = () =>
  named(
    read(MAIN, 'java/kr/hoopbell/app/MainApplication.kt'),
    /jsMainModulePath = "(.+)"/g,
  )[0];
