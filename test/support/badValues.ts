import fc from 'fast-check';
import { sampleSheet } from './sheets';

const nested = depth =>
  Array.from({ length: depth }).reduce(inner => [inner], 1);

const BAD_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e21,
  '',
  '\0',
  'a\0b',
  '\ud800',
  "'; --%_\\",
  'x'.repeat(3000),
  '9'.repeat(25),
  '2027-02-30',
  '0000-01-01',
  '2099-12-31',
  '2027-13',
  '25:61',
  '00000000-0000-4000-8000-000000000000',
  [],
  { toString: 1 },
  nested(500),
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), {
    seed: 20270121,
    numRuns: 4,
  }),
];

/** Copies of a valid input, each with one part, at any depth, replaced by something bad. */
export function* spoiled(input) {
  for (const [key, part] of Object.entries(input)) {
    const replacements =
      part && typeof part === 'object'
        ? [...BAD_VALUES, ...spoiled(part)]
        : BAD_VALUES;
    for (const value of replacements)
      yield Object.assign(structuredClone(input), { [key]: value });
  }
}

/** Copies that give each field which the input leaves out every odd value that its schema lets through, and one that it does not. */
export function* withOddExtras(input, shape) {
  for (const [key, schema] of Object.entries(shape)) {
    if (key in input) continue;
    // A query string carries every value as text.
    const passes = value =>
      [value, JSON.stringify(value)].some(
        sent => schema.safeParse(sent).success,
      );
    const odd = BAD_VALUES.filter(
      value => value !== undefined && passes(value),
    );
    for (const value of [...odd, { toString: 1 }])
      yield { ...input, [key]: value };
  }
}

/** Real workbooks as a broken download leaves them. */
export function damagedSheets() {
  const half = bytes => bytes.subarray(0, bytes.length / 2);
  const xlsx = sampleSheet('children.xlsx');
  return {
    'half an xlsx': half(xlsx),
    'half an xls': half(sampleSheet('statement-a.xls')),
    'a hollow xlsx': Buffer.from(xlsx).fill(0, 200, xlsx.length - 1000),
  };
}
