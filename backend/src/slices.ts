import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 10;

/** Runs long work to its end, and lets other requests in wherever it yields once a slice of time has passed. */
export async function inSlices<T>(work: Generator<unknown, T>) {
  let until = performance.now() + SLICE_MS;
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    if (performance.now() < until) continue;
    await setImmediate();
    until = performance.now() + SLICE_MS;
  }
}

export function mapInSlices<T, U>(
  items: T[],
  change: (item: T, at: number) => U,
) {
  function* work() {
    const changed: U[] = [];
    for (const item of items) yield changed.push(change(item, changed.length));
    return changed;
  }
  return inSlices(work());
}
