import { forgetOldAuditEntries } from '../audit/forget';
import type { Context, SweepStep } from '../context';
import { forgetSettledDebtors } from '../flows/accounts/debtors';
import { enrollmentDue } from '../flows/enrollment/due';
import { tickNewSessions } from '../flows/shuttle/followRides';
import { remindOfReturns } from '../flows/term/comeBack';
import { offerFreeSeats } from '../flows/term/offers';
import { addressRoutine } from '../notices/outgoing';
import { forgetOldNotices } from '../notices/prune';
import { forgetOldRequests } from '../repeats/journal';
import { forgetAbsenceNotices } from '../services/absences/records';
import { forgetLostDays } from '../services/attendance/lostDays';
import { finishExcusedSessions } from '../services/attendance/places';
import { forgetExpired } from '../services/auth/devices';
import { applyNextGrades } from '../services/classes/nextGrades';
import { scheduleSessions } from '../services/classes/schedule';
import { forgetClassNotices } from '../services/classNotices/send';
import { forgetOldStatements } from '../services/deposits/forgetting';
import { forgetBeforeEndings } from '../services/enrollment/records';
import { forgetClosedPlaces } from '../services/enrollment/waitlist';
import { forgetDeletedListings } from '../services/families/listings';
import { forgetOldImportRows } from '../services/imports/records';
import { forgetExpiredInvitations } from '../services/invitations/records';
import { makeupsDue } from '../services/makeups/due';
import { raiseRunAlerts } from '../services/shuttle/alerts';
import { tuitionDue } from '../services/tuition/due';
import { askAboutCarriedAutopays } from '../services/tuition/moves';
import { forgetDeadJobs, rescueLostJobs } from './deadJobs';

// Tuition comes before enrollments, so that a last month is billed before its enrollment ends.
const steps: SweepStep[] = [
  rescueLostJobs,
  raiseRunAlerts,
  scheduleSessions,
  tickNewSessions,
  applyNextGrades,
  remindOfReturns,
  ...tuitionDue,
  askAboutCarriedAutopays,
  ...enrollmentDue,
  offerFreeSeats,
  ...makeupsDue,
  addressRoutine,
  finishExcusedSessions,
  forgetSettledDebtors,
  forgetExpired,
  forgetExpiredInvitations,
  forgetClosedPlaces,
  forgetBeforeEndings,
  forgetLostDays,
  forgetOldNotices,
  forgetClassNotices,
  forgetAbsenceNotices,
  forgetOldAuditEntries,
  forgetOldStatements,
  forgetOldRequests,
  forgetOldImportRows,
  forgetDeletedListings,
  forgetDeadJobs,
];

/** Does all the work that is due. A failing step does not hold up the rest. */
export async function sweep(context: Context, stopping?: AbortSignal) {
  const faults: unknown[] = [];
  for (const step of steps) {
    if (stopping?.aborted) return;
    await step(context, stopping).catch((err: unknown) => {
      context.log.error({ err, step: step.name }, 'sweep step failed');
      faults.push(err);
    });
  }
  if (faults.length > 0) throw faults[0];
}
