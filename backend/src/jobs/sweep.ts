import type { Context } from '../context';
import { finishExcusedSessions } from '../services/attendance/places';
import { scheduleSessions } from '../services/attendance/schedule';
import { forgetExpired } from '../services/auth/devices';
import { enrollmentDue } from '../services/enrollment/due';
import { makeupsDue } from '../services/makeups/due';
import { tuitionDue } from '../services/tuition/due';
import { forgetDeadJobs } from './deadJobs';

/**
 * Each step asks what is due by the clock. It is safe to repeat and to run on two
 * servers at once, and a long one stops early when `stopping` is aborted.
 */
export type SweepStep = (
  context: Context,
  stopping?: AbortSignal,
) => Promise<void>;

// Tuition comes before enrollments, so that a last month is billed before its enrollment ends.
const steps: SweepStep[] = [
  scheduleSessions,
  ...tuitionDue,
  ...enrollmentDue,
  ...makeupsDue,
  finishExcusedSessions,
  forgetExpired,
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
