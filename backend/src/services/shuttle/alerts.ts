import {
  after,
  alertsOfRun,
  HOUR,
  type Run,
  type RunAlert,
  seoulDay,
  timesOfRun,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context, SweepStep } from '../../context';
import { transaction } from '../../db/transaction';
import { type NewNotice, notify, staffOf } from '../../notices/notify';
import { aboutRun } from './announce';
import { loadRuns } from './runs';

/** A late run may fall overdue after midnight. */
const NIGHT_MS = 3 * HOUR;

function noticeOf(run: Run, alert: RunAlert): NewNotice {
  const to = staffOf(run.branchId, 'shuttle.run');
  const { first, last } = timesOfRun(run);
  if (!alert.rider)
    return {
      to,
      kind: `run_${alert.kind}`,
      data: aboutRun(run, alert.kind === 'still_open' ? last : first),
    };
  const { childId, name, startTime } = alert.rider;
  const time = (alert.kind === 'not_marked' && startTime) || first;
  return {
    to,
    kind: `run_${alert.kind}`,
    data: { ...aboutRun(run, time), childId, childName: name },
  };
}

const keyOf = ({ kind, rider }: RunAlert) =>
  rider ? `${kind} ${rider.childId}` : kind;

const sendOnce = (context: Context, run: Run, alerts: RunAlert[]) =>
  transaction(context.db, async trx => {
    const added = await trx
      .insertInto('runAlerts')
      .columns(['runId', 'alert'])
      .expression(sql`select ${run.id}, unnest(${alerts.map(keyOf)}::text[])`)
      .onConflict(sent => sent.doNothing())
      .returning('alert')
      .execute();
    const fresh = alerts.filter(alert =>
      added.some(row => row.alert === keyOf(alert)),
    );
    await notify(
      context,
      trx,
      fresh.map(alert => noticeOf(run, alert)),
    );
  });

export const raiseRunAlerts: SweepStep = async (context, stopping) => {
  const { db, clock } = context;
  const now = clock.now();
  const branches = await db
    .selectFrom('vans')
    .select('branchId')
    .distinct()
    .where('retired', 'is', false)
    .execute();
  for (const date of new Set([seoulDay(after(now, -NIGHT_MS)), seoulDay(now)]))
    for (const { branchId } of branches) {
      if (stopping?.aborted) return;
      for (const run of await loadRuns(db, branchId, date)) {
        const alerts = alertsOfRun(run, now);
        if (alerts.length > 0) await sendOnce(context, run, alerts);
      }
    }
};
