import type { LaptopPorts } from '../../../mobile/src/ports/laptop';
import { readWithin } from '../filePicker';

/** Listens for files, and leaves dragged text to the fields. */
function onFiles(
  listeners: Partial<
    Record<'dragover' | 'dragleave' | 'drop', (event: DragEvent) => void>
  >,
) {
  const stop = new AbortController();
  for (const [type, listener] of Object.entries(listeners))
    window.addEventListener(
      type as keyof typeof listeners,
      event => event.dataTransfer?.types.includes('Files') && listener(event),
      { signal: stop.signal },
    );
  return () => stop.abort();
}

export const watchDrags: LaptopPorts['watchDrags'] = listener =>
  onFiles({
    dragover: () => listener(true),
    dragleave: ({ relatedTarget }) => listener(relatedTarget !== null),
    drop: () => listener(false),
  });

export const watchDrops: LaptopPorts['watchDrops'] = (maxBytes, listener) =>
  onFiles({
    dragover: event => event.preventDefault(),
    drop(event) {
      event.preventDefault();
      const [file, another] = Array.from(event.dataTransfer?.files ?? []);
      listener(
        another ? Promise.resolve('several') : readWithin(maxBytes, file),
      );
    },
  });
