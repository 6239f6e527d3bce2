import type { SweepStep } from '../../jobs/sweep';

export const makeupsDue: SweepStep[] = [];
