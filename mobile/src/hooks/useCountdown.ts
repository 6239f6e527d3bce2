import { useEffect, useReducer } from 'react';

/** The time left until a moment on this device's clock, as 4:05 or 1:04:05; null once it has come. */
export function useCountdown(until: number | undefined) {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const seconds = Math.ceil(((until ?? 0) - Date.now()) / 1000);
  const running = seconds > 0;

  useEffect(() => {
    if (!running) return;
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [running]);

  if (!running) return null;
  const parts = [
    Math.floor(seconds / 3600),
    Math.floor(seconds / 60) % 60,
    seconds % 60,
  ];
  return parts
    .map(part => String(part).padStart(2, '0'))
    .join(':')
    .replace(/^(00:)?0?/, '');
}
