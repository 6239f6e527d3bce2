import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';
import { apiProxy, webConfig } from '../../dev/web/serve';

/** Makes a minified build of the browser entry, and returns the way to remove it. */
export default async function buildWeb() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'hoopbell-web-'));
  const config = await webConfig(false);
  await build({ ...config, build: { ...config.build, outDir } });
  process.env.WEB_BUILD = outDir;
  return () => rm(outDir, { recursive: true });
}

/** Serves that build in front of a server. */
export async function serveBuild(serverUrl) {
  const web = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: process.env.WEB_BUILD },
    preview: { host: '127.0.0.1', port: 0, proxy: apiProxy(serverUrl) },
  });
  return { url: web.resolvedUrls.local[0], stop: () => web.close() };
}
