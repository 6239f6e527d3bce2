import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { androidDebugEntry, checkAndroid } from './android';
import { checkDebugBundles, checkReleaseBundle, cli } from './bundles';
import { checkIos, checkReleaseNeedsTls, iosDebugEntry } from './ios';

const scratch = mkdtempSync(path.join(tmpdir(), 'hoopbell-phone-'));
try {
  const config = JSON.parse(cli('config'));
  console.log(`Autolinked: ${Object.keys(config.dependencies).join(', ')}`);
  checkAndroid(config);
  checkIos(config);
  checkReleaseNeedsTls(scratch);
  console.log("The native projects' paths, resources and settings hold");

  for (const platform of ['android', 'ios']) {
    cli('codegen', { platform, outputPath: scratch });
    checkReleaseBundle(platform, scratch);
  }
  await checkDebugBundles({
    android: androidDebugEntry(),
    ios: iosDebugEntry(),
  });
} finally {
  rmSync(scratch, { recursive: true });
}
