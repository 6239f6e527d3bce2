import { build } from 'esbuild';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from './serverProcess';

/** Lets each of our own files go on finding its neighbours. */
const ourSources = {
  name: 'our sources',
  setup({ onLoad }) {
    onLoad({ filter: /\.ts$/ }, async ({ path: file }) => ({
      loader: 'ts',
      contents: (await readFile(file, 'utf8')).replaceAll(
        'import.meta.',
        `(${JSON.stringify({ url: pathToFileURL(file), dirname: path.dirname(file) })}).`,
      ),
    }));
  },
};

/** Compiles the programs that tests start: from TypeScript, each start would cost several times as much. */
export default async function compilePrograms() {
  // From here, a program finds the server's packages.
  const outdir = path.join(ROOT, 'backend/.cache', process.env.TEST_RUN);
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      dev: './dev/server/main.ts',
      server: './backend/src/main.ts',
      operator: './backend/src/operator/main.ts',
    },
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    // These hold native code, or are loaded only when needed.
    external: [
      '@node-rs/argon2',
      'esbuild',
      'vite',
      '@vitejs/*',
      '@cantoo/pdf-lib',
      'fontkit',
    ],
    // CommonJS packages ask for Node's own modules with `require`.
    banner: {
      js: "const require = (await import('node:module')).createRequire(import.meta.url);",
    },
    plugins: [ourSources],
  });
  process.env.PROGRAMS = outdir;
  return () => rm(outdir, { recursive: true });
}
