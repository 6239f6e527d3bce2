import type { OtherTabs, TabNews } from '../../mobile/src/ports/browser';

export function otherTabs(): OtherTabs {
  const channel = new BroadcastChannel('hoopbell');
  // A page that Back brings out of the browser's cache has heard nothing, not even of a sign-out.
  window.addEventListener('pageshow', ({ persisted }) => {
    if (persisted) location.reload();
  });
  return {
    tell: news => channel.postMessage(news),
    listen(listener) {
      const hear = ({ data }: MessageEvent<TabNews>) => listener(data);
      channel.addEventListener('message', hear);
      return () => channel.removeEventListener('message', hear);
    },
  };
}
