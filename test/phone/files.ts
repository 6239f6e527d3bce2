import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../support/serverProcess';

// Paths are relative to mobile/.
export const at = (...parts) => path.resolve(ROOT, 'mobile', ...parts);
export const read = (...parts) => readFileSync(at(...parts), 'utf8');

export const filesIn = (folder, pattern) =>
  readdirSync(at(folder), { recursive: true })
    .filter(file => pattern.test(file))
    .map(file => path.join(folder, file));

/** The first group of each match. A pattern that finds nothing has gone stale, so that fails. */
export function named(text, pattern) {
  const names = [...text.matchAll(pattern)].map(match => match[1]);
  assert.ok(names.length > 0, `Nothing matches ${pattern}`);
  return names;
}

export function assertExist(folder, files) {
  const missing = files.filter(file => !existsSync(at(folder, file)));
  assert.deepEqual(missing, [], `Missing from ${folder}: ${missing}`);
}

export function assertHolds(source, file, patterns) {
  for (const pattern of patterns)
    assert.ok(pattern.test(source(file)), `${file} must match ${pattern}`);
}
