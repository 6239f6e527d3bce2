import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { androidDebugEntry, checkAndroid } from './android';
import { checkDebugBundles, checkReleaseBundle, cli } from './bundles';
import { checkIos, iosDebugEntry } from './ios';

const scratch = mkdtempSync(path.join(tmpdir(), 'hoopbell-phone-'));
try {
  const config = JSON.parse(cli('config'));
  console.log(`Autolinked: ${Object.keys(config.dependencies).join(', ')}`);
  checkAndroid(config.dependencies);
  checkIos(config, scratch);
  console.log("The native projects' paths, resources and permissions hold");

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
