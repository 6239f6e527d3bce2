import type { SweepStep } from '../../jobs/sweep';
import { settleAttempts } from './attempts';
import { lapseClaims } from './claims';
import { issueInvoices } from './issue';
import { renewPlans } from './renewals';
import { dropDiscardedCards } from './savedCards';

export const tuitionDue: SweepStep[] = [
  settleAttempts,
  lapseClaims,
  issueInvoices,
  renewPlans,
  // Again, for the renewals whose answers were lost just now.
  settleAttempts,
  dropDiscardedCards,
];
