import type { SheetProgram } from '@hoopbell/backend/files/spreadsheets';
import { buildSync } from 'esbuild';
import { renameSync } from 'node:fs';
import path from 'node:path';

const BACKEND = path.join(import.meta.dirname, '../../backend');
const program = path.join(BACKEND, 'node_modules/.cache/sheets.cjs');

// Another server may be starting the program just now, so it is replaced in one step.
const outfile = `${program}.${process.pid}`;
buildSync({
  entryPoints: [path.join(BACKEND, 'src/files/sheets/main.ts')],
  outfile,
  bundle: true,
  platform: 'node',
  format: 'cjs',
  minify: true,
  // Few files need these.
  external: ['officecrypto-tool', '@e965/xlsx/dist/*'],
});
renameSync(outfile, program);

/** The server's sheet process, compiled once: from TypeScript, each file would wait several times as long for it to start. */
export const sheetProgram: SheetProgram = [program];
