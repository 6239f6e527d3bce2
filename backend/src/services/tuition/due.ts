import type { SweepStep } from '../../context';
import { settleAttempts } from './attempts';
import { remindOfReports } from './claims';
import { issueInvoices } from './issue';
import { remindOfDueDays } from './reminders';
import { renewSubscriptions } from './renewals';
import { dropDiscardedCards } from './savedCards';

export const tuitionDue: SweepStep[] = [
  settleAttempts,
  remindOfReports,
  issueInvoices,
  renewSubscriptions,
  // Again, for the renewals whose answers were lost just now.
  settleAttempts,
  dropDiscardedCards,
  remindOfDueDays,
];
