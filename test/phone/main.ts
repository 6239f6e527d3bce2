import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT } from '../support/serverProcess';

const out = mkdtempSync(path.join(tmpdir(), 'hoopbell-phone-'));
const run = (program, ...args) =>
  execFileSync(program, args, {
    cwd: path.join(ROOT, 'mobile'),
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
const cli = (...args) => run('npx', 'react-native', ...args);
const hermesc = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function bundle(platform, entry, dev) {
  const file = path.join(out, `${platform}.js`);
  cli(
    'bundle',
    '--platform',
    platform,
    '--entry-file',
    entry,
    '--dev',
    String(dev),
    '--bundle-output',
    file,
    '--sourcemap-output',
    `${file}.map`,
  );
  const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  return {
    file,
    tooling: sources.filter(source =>
      /^(dev|test)\//.test(path.relative(ROOT, source)),
    ),
  };
}

console.log(
  `Autolinked: ${Object.keys(JSON.parse(cli('config')).dependencies).join(', ')}`,
);
for (const platform of ['android', 'ios']) {
  cli('codegen', '--platform', platform, '--outputPath', out);
  const { file, tooling } = bundle(platform, 'index.js', false);
  assert.deepEqual(
    tooling,
    [],
    'A production bundle holds dev or test modules',
  );
  run(hermesc, '-w', '-emit-binary', '-out', `${file}.hbc`, file);
  console.log(
    `${platform}: ${(statSync(file).size / 1e6).toFixed(2)} MB, compiled by Hermes`,
  );
}
assert.notDeepEqual(
  bundle('android', '../dev/phone/index.ts', true).tooling,
  [],
);
rmSync(out, { recursive: true });
