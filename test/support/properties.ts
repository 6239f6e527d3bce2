import fc from 'fast-check';

/** Checks a property on a fixed seed: `holds(arbitrary, ..., check)`. */
export function holds(...parts) {
  const check = parts.pop();
  fc.assert(
    fc.property(...parts, (...values) => {
      check(...values);
    }),
    { seed: 20270121, numRuns: 200 },
  );
}

export const anyInstant = fc.date({
  min: new Date('1990-01-01'),
  max: new Date('2060-01-01'),
  noInvalidDate: true,
});
export const anyDay = anyInstant.map(instant =>
  instant.toISOString().slice(0, 10),
);
