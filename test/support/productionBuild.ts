import { exec } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from './serverProcess';

/** What each half of the build is made from, and a file that it writes in its last step. */
const HALVES = {
  backend: {
    folders: ['domain/src', 'backend/src'],
    recipe: 'backend/build.js',
    result: 'backend/dist/main.js',
  },
  web: {
    folders: [
      'domain/src',
      'mobile/src',
      ...['src', 'fonts', 'public', 'tools'].map(name => `web/${name}`),
    ],
    recipe: 'web/index.html',
    result: 'web/dist/offline.js.gz',
  },
};

const changedAt = file =>
  statSync(path.join(ROOT, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** No test meets a build of older sources. */
export async function rebuildIfStale(half) {
  const { folders, recipe, result } = HALVES[half];
  const builtAt = changedAt(result);
  const sources = folders
    .flatMap(folder =>
      readdirSync(path.join(ROOT, folder), { recursive: true }).map(
        name => `${folder}/${name}`,
      ),
    )
    .concat('package-lock.json', recipe);
  if (sources.some(file => changedAt(file) > builtAt))
    await promisify(exec)(`npm run build -w ${half}`, { cwd: ROOT });
}
