/** The requests and frames being worked on. Their work goes on when the caller hangs up, so closed connections do not prove it done. */
export function trackWork() {
  const open = new Set<object>();
  let onIdle: (() => void) | undefined;
  return {
    begin(work: object) {
      open.add(work);
    },
    end(work: object) {
      open.delete(work);
      if (open.size === 0) onIdle?.();
    },
    idle: () =>
      new Promise<void>(resolve => {
        onIdle = resolve;
        if (open.size === 0) resolve();
      }),
  };
}

export type UnderWay = ReturnType<typeof trackWork>;
