import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const read = path =>
  readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8');

// `node dev/fonts/cut.js` cuts the slices again.
test("a browser's first font slice holds every letter of signing in", () => {
  const [, ranges] = /Bold-first\.woff2\);unicode-range:([^}]+)/.exec(
    read('web/fonts/fonts.css'),
  );
  const held = ranges.replace(/(?:,?U\+)?([0-9a-f]+)/g, '\\u{$1}');
  const lacking = new RegExp(`(?![${held}])[가-힣]`, 'gu');
  expect('뷁 로그인'.match(lacking)).toEqual(['뷁']);
  expect(read('mobile/src/i18n/auth.ts').match(lacking)).toBeNull();
});
