import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEV_WEB_ROOT } from '../../dev/web/serve';
import { bundleScreens } from '../../web/tools/bundle';

/** Builds the browser entry with its stand-ins, and returns the way to remove it. */
export default async function buildWeb() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'hoopbell-web-'));
  await bundleScreens(DEV_WEB_ROOT, outDir);
  process.env.WEB_BUILD = outDir;
  return () => rm(outDir, { recursive: true });
}
