/** Cuts a list into parts, and gives no more once `stopping` is aborted. */
export function* batches<T>(items: T[], size: number, stopping?: AbortSignal) {
  for (let at = 0; at < items.length && !stopping?.aborted; at += size)
    yield items.slice(at, at + size);
}
