import {
  bundleScreens,
  bundleServiceWorker,
  bundleStoredCopy,
  compress,
  stampVersion,
} from './bundle';
import { WEB_ROOT } from './config';

const outDir = `${WEB_ROOT}dist`;

await bundleScreens(WEB_ROOT, outDir);
const version = await stampVersion(outDir);
await bundleStoredCopy(outDir, version);
await bundleServiceWorker(outDir, version);
await compress(outDir);
