import { seoulDay } from '@hoopbell/domain';
import { useEffect, useReducer } from 'react';
import { useAppSelector } from '../store';

const TICK_MS = 30_000;

/** The server's time, whatever the phone's clock and zone say. */
export function useNow() {
  const skew = useAppSelector(state => state.device.clockSkewMs);
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return new Date(Date.now() + skew);
}

export const useToday = () => seoulDay(useNow());
