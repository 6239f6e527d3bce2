/** The requests and frames being worked on. Their work goes on when the caller hangs up, so closed connections do not prove it done. */
export function trackWork() {
  // A Set that is always changing keeps its past members until a full collection, and here each holds a whole request.
  const open = new WeakSet<object>();
  let count = 0;
  let onIdle: (() => void) | undefined;
  return {
    begin(work: object) {
      if (!open.has(work)) count++;
      open.add(work);
    },
    end(work: object) {
      if (open.delete(work) && --count === 0) onIdle?.();
    },
    idle: () =>
      new Promise<void>(resolve => {
        onIdle = resolve;
        if (count === 0) resolve();
      }),
  };
}

export type UnderWay = ReturnType<typeof trackWork>;
