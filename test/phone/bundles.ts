import { loadConfig, mergeConfig, runServer } from 'metro';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../support/serverProcess';
import { at, named, read } from './files';

const MAX_BUNDLE_MB = 4.8;

const CLI = at('../node_modules/react-native/cli.js');
const HERMESC = at(
  '../node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

export const cli = (command, options = {}) =>
  execFileSync(
    process.execPath,
    [
      CLI,
      command,
      ...Object.entries(options).flatMap(([name, value]) => [
        `--${name}`,
        value,
      ]),
    ],
    { cwd: at(), encoding: 'utf8', maxBuffer: 2 ** 26 },
  );

export function checkReleaseBundle(platform, scratch) {
  const file = path.join(scratch, `${platform}.js`);
  cli('bundle', {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': file,
    'sourcemap-output': `${file}.map`,
  });
  const { sources } = JSON.parse(read(`${file}.map`));
  const tooling = sources.filter(source =>
    /^(dev|test)\//.test(path.relative(ROOT, source)),
  );
  assert.deepEqual(tooling, [], 'A release bundle holds dev or test modules');
  assert.equal(
    sources.some(source => source.includes('camera-barcode-scanner/')),
    platform === 'android',
    "ML Kit belongs in Android's bundle alone: importing it throws on iOS",
  );
  execFileSync(HERMESC, ['-w', '-emit-binary', '-out', `${file}.hbc`, file]);

  const megabytes = statSync(file).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, compiled by Hermes`);
  assert.ok(megabytes < MAX_BUNDLE_MB, `That is over ${MAX_BUNDLE_MB} MB`);
}

/**
 * Asks Metro for what each platform's debug build would. It is started directly,
 * because `react-native start` also downloads a debugger and looks for updates.
 */
export async function checkDebugBundles(entries) {
  const [file] = named(read('package.json'), /start --config (.+)"/g);
  const config = await loadConfig({ cwd: at(), config: at(file) });
  const { httpServer } = await runServer(
    mergeConfig(config, { server: { port: 0 }, reporter: { update() {} } }),
    { host: '127.0.0.1', watch: false },
  );
  try {
    for (const [platform, entry] of Object.entries(entries)) {
      const answer = await fetch(
        `http://127.0.0.1:${httpServer.address().port}/${entry}.bundle?platform=${platform}&dev=true&lazy=true&minify=false`,
      );
      const code = await answer.text();
      assert.equal(answer.status, 200, code.slice(0, 2000));
      assert.ok(code.includes('dev/phone/index.ts"'), 'Not the dev entry');
      console.log(`${platform}: Metro serves /${entry}.bundle`);
    }
  } finally {
    httpServer.close();
  }
}
