// Cuts the phone's fonts into the WOFF2 slices of web/fonts. Run it when a font or a sign-in text
// changes: a letter that the first slice lacks is drawn from the next, which slows a first visit.
import { readFile, writeFile } from 'node:fs/promises';
import { TextDecoder } from 'node:util';
import subsetFont from 'subset-font';

const inProject = path => new URL(`../../${path}`, import.meta.url);
const span = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, at) => first + at);
const pointsOf = text => [...text].map(letter => letter.codePointAt(0));

const signInTexts = await Promise.all(
  ['auth', 'common', 'stay'].map(name =>
    readFile(inProject(`mobile/src/i18n/${name}.ts`), 'utf8'),
  ),
);
/** The 2,350 syllables of KS X 1001, in which nearly all Korean is written. */
const everyday = new TextDecoder('euc-kr').decode(
  Uint8Array.from(
    span(0xb0, 0xc8).flatMap(row =>
      span(0xa1, 0xfe).flatMap(cell => [row, cell]),
    ),
  ),
);

const taken = new Set();
const slices = Object.entries({
  first: [...span(0x20, 0x7e), ...pointsOf(`${signInTexts}한국어₩–“”‘’…`)],
  everyday: [
    ...pointsOf(`${everyday}→←−※★♥`),
    ...span(0xa0, 0xff),
    ...span(0x2010, 0x2027),
    ...span(0x3131, 0x3163),
  ],
  rare: span(0xac00, 0xd7a3),
}).map(([name, wanted]) => ({
  name,
  points: wanted
    .filter(point => point >= 0x20 && !taken.has(point) && taken.add(point))
    .sort((a, b) => a - b),
}));

function rangeOf({ name, points }) {
  // A browser tries the faces from the last to the first, so this one needs no exact list.
  if (name === 'rare') return 'U+ac00-d7a3';
  const runs = [];
  for (const point of points) {
    if (runs.at(-1)?.at(-1) === point - 1) runs.at(-1)[1] = point;
    else runs.push([point]);
  }
  return runs.map(run => `U+${run.map(end => end.toString(16)).join('-')}`);
}

async function cut(source, name, points) {
  const font = await readFile(inProject(`mobile/src/assets/fonts/${source}`));
  await writeFile(
    inProject(`web/fonts/${name}.woff2`),
    await subsetFont(font, String.fromCodePoint(...points), {
      targetFormat: 'woff2',
      keepFeatures: ['kern', 'liga', 'calt', 'tnum', 'ccmp', 'mark'],
      // The licence and its address.
      preserveNameIds: [13, 14],
    }),
  );
}

const rules = ['/* Written by dev/fonts/cut.js. */'];
for (const [style, weight] of [
  ['Regular', '400'],
  ['Bold', '400 700'],
]) {
  const face = (family, name, range = 'U+0-22ff') =>
    rules.push(
      `@font-face{font-family:${family}-${style};font-weight:${weight};font-display:swap;src:url(${name}.woff2);unicode-range:${range}}`,
    );
  for (const slice of slices.toReversed()) {
    const name = `Pretendard-${style}-${slice.name}`;
    await cut(`Pretendard-${style}.otf`, name, slice.points);
    // DM Sans has no Hangul and no won sign, and a computer may have no font that does.
    for (const family of ['Pretendard', 'DMSans'])
      face(family, name, rangeOf(slice));
  }
  await cut(`DMSans-${style}.ttf`, `DMSans-${style}`, span(0x20, 0x22ff));
  face('DMSans', `DMSans-${style}`);
}
await writeFile(inProject('web/fonts/fonts.css'), `${rules.join('\n')}\n`);
