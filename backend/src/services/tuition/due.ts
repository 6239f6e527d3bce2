import type { SweepStep } from '../../jobs/sweep';

export const tuitionDue: SweepStep[] = [];
