import type { Sharing } from '../../mobile/src/ports/sharing';

/** Long enough for a browser that first asks where to save. */
const FILE_KEPT_MS = 60_000;

let listener: ((how: 'copied' | 'downloaded') => void) | undefined;

export function onShared(next: typeof listener) {
  listener = next;
}

export const browserSharing: Sharing = {
  async shareText(text) {
    // A computer's share sheet, where there is one, offers no messenger.
    if ('share' in navigator && matchMedia('(pointer: coarse)').matches) {
      return navigator.share({ text }).catch((error: DOMException) => {
        if (error.name !== 'AbortError') throw error;
      });
    }
    await navigator.clipboard.writeText(text);
    listener?.('copied');
  },

  async shareFile({ name, type, base64 }) {
    const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
    const href = URL.createObjectURL(new Blob([bytes], { type }));
    Object.assign(document.createElement('a'), {
      download: name,
      href,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), FILE_KEPT_MS);
    listener?.('downloaded');
  },

  // A download is the user's own file, and the page keeps no copy.
  forgetFiles: async () => undefined,
};
