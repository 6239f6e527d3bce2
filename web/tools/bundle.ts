import { APP_PATH } from '@hoopbell/domain';
import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'vite';
import { viteConfig, WEB_ROOT } from './config';

const filesIn = async (folder: string) =>
  (await readdir(folder, { recursive: true }))
    .filter(name => path.extname(name))
    .map(name => name.replaceAll(path.sep, '/'));

export async function bundleScreens(root: string, outDir: string) {
  const config = viteConfig(root, false);
  await build({
    ...config,
    build: { ...config.build, outDir, emptyOutDir: true },
  });
}

/** The page names its scripts and styles by their contents, so its own hash covers them all. */
export async function stampVersion(outDir: string) {
  const file = path.join(outDir, 'index.html');
  const page = await readFile(file, 'utf8');
  const version = createHash('sha256').update(page).digest('hex').slice(0, 12);
  await writeFile(file, page.replace('{version}', version));
  await writeFile(
    path.join(outDir, 'version.json'),
    JSON.stringify({ version }),
  );
  return version;
}

async function bundleScript(
  source: string,
  outDir: string,
  name: string,
  define = {},
) {
  const config = viteConfig(WEB_ROOT, false);
  await build({
    ...config,
    publicDir: false,
    define: { ...config.define, ...define },
    build: {
      ...config.build,
      outDir,
      emptyOutDir: false,
      modulePreload: false,
      rolldownOptions: {
        ...config.build.rolldownOptions,
        input: source,
        // Without Hangul, a browser holds a script at one byte to the letter.
        output: { charset: 'ascii', format: 'iife', entryFileNames: name },
      },
    },
  });
}

/**
 * The app once more, as one classic script, for the service worker to store. Chromium compiles
 * such a script as it is stored, and modules only as they run, which would slow every later start.
 * It is made from the finished chunks, so that each still runs only when it is asked for.
 */
export async function bundleStoredCopy(outDir: string, version: string) {
  const script = `assets/stored-${version}.js`;
  const page = await readFile(path.join(outDir, 'index.html'), 'utf8');
  const [tag = '', entry = ''] =
    /<script type="module"[^>]*(assets\/[^"]+)">/.exec(page) ?? [];
  // Libraries make errors as they start, and for their stack traces V8 may parse each calling
  // function again. Started by `import()`, they are not called by the whole script.
  const starter = path.join(outDir, 'starter.js');
  await writeFile(starter, `import('./${entry}');`);
  await bundleScript(starter, outDir, script);
  await rm(starter);
  await writeFile(
    path.join(outDir, 'stored.html'),
    page
      .replace(tag, `<script defer src="${APP_PATH}/${script}">`)
      .replaceAll(/<link rel="modulepreload"[^>]*>/g, ''),
  );
}

/** The first visit's page and modules, and a megabyte of syllables that are fetched only when a name needs one. */
const NOT_STORED =
  /^(index\.html|version\.json|assets\/(?!stored-).*\.js)$|-rare-/;

export async function bundleServiceWorker(outDir: string, version: string) {
  const files = (await filesIn(outDir))
    .filter(url => !NOT_STORED.test(url))
    .map(url => ({
      url,
      revision: url.startsWith('assets/') ? null : version,
    }));
  await bundleScript(`${WEB_ROOT}src/offline.ts`, outDir, 'offline.js', {
    APP_FILES: JSON.stringify(files),
  });
}

/** Writes the .br and .gz twins that the server sends in a text file's place. */
export async function compress(outDir: string) {
  const packers = { br: promisify(brotliCompress), gz: promisify(gzip) };
  const texts = (await filesIn(outDir))
    .filter(name => /\.(js|css|html)$/.test(name))
    .map(name => path.join(outDir, name));
  await Promise.all(
    texts.flatMap(file =>
      Object.entries(packers).map(async ([ending, pack]) =>
        writeFile(`${file}.${ending}`, await pack(await readFile(file))),
      ),
    ),
  );
}
