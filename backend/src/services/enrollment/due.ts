import type { SweepStep } from '../../jobs/sweep';

export const enrollmentDue: SweepStep[] = [];
