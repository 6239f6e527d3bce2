import {
  after,
  HOUR,
  type Instant,
  type NoticeContent,
  type OutgoingTopic,
  type Run,
  seoulDay,
  seoulInstant,
  shiftDay,
  startOf,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';

export interface OutgoingRule<D> {
  /** The switch that turns it off. A family's notices of one topic travel in one message. */
  topic: OutgoingTopic;
  /** For a kind of which only some notices go out. */
  only?(data: D): boolean;
  /** It goes at once, also at night. The rest go with the next sweep outside the quiet hours. */
  urgent?(data: D, now: Date): boolean;
  /** From then on it is about the past, and is not sent. */
  until?(data: D): Instant;
  /** Whether the row `notices n` is still true, asked at the moment of sending. */
  holds?: RawBuilder<unknown>;
}

const field = (name: string, type = 'text') =>
  sql`(n.data ->> ${sql.lit(name)})::${sql.raw(type)}`;

/** About today, or in the evening about tomorrow: the morning could be too late. */
const near = ({ date }: { date: string }, now: Date) =>
  date <= seoulDay(after(now, 12 * HOUR));

const sessionCancelled = sql`(
  select bool_or(s.status = 'cancelled') from places p join sessions s on s.id = p.session_id
  where p.child_id = ${field('childId', 'uuid')} and p.date = ${field('date', 'date')}
    and s.start_time = ${field('startTime', 'time')})`;

const ownClasses = sql`
  enrollments e join classes c on c.id = e.class_id and e.child_id = ${field('childId', 'uuid')}`;

const daysClosed = sql`exists (
  select from ${ownClasses} join closures closed using (branch_id)
  where closed.first_day <= ${field('date', 'date')} and closed.last_day >= ${field('lastDay', 'date')})`;

/** The reader's notices `other`, of these kinds, about the day that this one is about. */
const ofSameDay = (...kinds: NoticeContent['kind'][]) => sql`
  select from notices other
  where other.parent_id = n.parent_id and other.kind = any(${kinds}) and ${field('date')}
    between other.data ->> 'date' and coalesce(other.data ->> 'lastDay', other.data ->> 'date')`;

/** A cancellation that was undone and made again may have another reason and credit. */
const neverUndone = (kind: NoticeContent['kind']) =>
  sql`not exists (${ofSameDay(kind)} and other.id > n.id
    and other.data ->> 'title' is not distinct from ${field('title')})`;

/** "Back on" is news only to someone whom the cancellation reached. */
const heardOfCancellation = sql`exists (${ofSameDay('session_cancelled', 'days_closed')}
  and (other.read_at is not null
    or (select state from outgoing_notices where notice_id = other.id) = 'sent'))`;

const onThatTimetable = sql`exists (select from ${ownClasses}
  where c.weekday = ${field('weekday', 'int')} and c.start_time = ${field('startTime', 'time')})`;

const needsSlot = sql`exists (select from makeup_requests
  where id = ${field('makeupId', 'uuid')} and status = 'pending' and target_session_id is null)`;

/** A family that has reported its transfer has done its part. */
const unpaidInvoice = sql`invoices i
  where i.id = ${field('invoiceId', 'uuid')} and i.status in ('unpaid', 'failed') and not i.claim_open`;

const seatUnpaid = sql`exists (select from ${unpaidInvoice}
  and (select status from enrollments where id = i.enrollment_id) = 'pending')`;

/** The attendant has not corrected it, and the child has not been found or handed over since. */
const rideStands = sql`exists (select from run_riders
  where (child_id, date, direction) = (${field('childId', 'uuid')}, ${field('date', 'date')}, ${field('direction')})
    and ${field('news')} = case when state = 'aboard' and not_met_at is not null then 'not_met' else state end)`;

const runIs = (status: Run['status']) =>
  sql`(select status from runs where id = ${field('runId', 'uuid')}) = ${status}`;

const endOfDay = (day: string) => seoulInstant(shiftDay(day, 1));

const offerUnanswered = sql`exists (
  select from enrollments e where id = ${field('enrollmentId', 'uuid')} and status in ('pending', 'active')
    and not exists (select from invoices where enrollment_id = e.id and (payment_id is not null or claim_open)))`;

const leaveEndsThen = sql`exists (select from leaves where id = ${field('leaveId', 'uuid')} and last_day + 1 = ${field('date', 'date')})`;

const session = { topic: 'schedule', urgent: near, until: startOf } as const;

const days = {
  topic: 'schedule',
  urgent: near,
  until: ({ lastDay }: { lastDay: string }) => endOfDay(lastDay),
} as const;

const makeupSlot: OutgoingRule<{
  session?: { date: string; startTime: string } | null;
}> = {
  topic: 'schedule',
  urgent: (data, now) => Boolean(data.session && near(data.session, now)),
  until: data => (data.session ? startOf(data.session) : 0),
  holds: needsSlot,
};

const tuition = {
  topic: 'tuition',
  holds: sql`exists (select from ${unpaidInvoice})`,
} as const;

const onTheVan = {
  topic: 'shuttle',
  urgent: () => true,
  until: ({ date }: { date: string }) => endOfDay(date),
} as const;

/** The kinds of notice that also go out by text or e-mail. */
export const OUTGOING_KINDS: {
  [K in NoticeContent['kind']]?: OutgoingRule<NoticeContent<K>['data']>;
} = {
  session_cancelled: {
    ...session,
    holds: sql`${sessionCancelled} and ${neverUndone('session_restored')}`,
  },
  session_restored: {
    ...session,
    holds: sql`not ${sessionCancelled} and ${heardOfCancellation}`,
  },
  days_closed: {
    ...days,
    holds: sql`${daysClosed} and ${neverUndone('days_reopened')}`,
  },
  days_reopened: {
    ...days,
    holds: sql`not ${daysClosed} and ${heardOfCancellation}`,
  },
  timetable_changed: {
    topic: 'schedule',
    urgent: near,
    holds: onThatTimetable,
  },
  class_retired: { topic: 'schedule' },
  makeup_slot_lost: makeupSlot,
  makeup_slot_turned_down: makeupSlot,

  seat_offered: {
    topic: 'seats',
    until: data => data.until,
    holds: offerUnanswered,
  },
  offer_withdrawn: { topic: 'seats' },
  class_changed: { topic: 'schedule', urgent: near, holds: onThatTimetable },
  move_undone: { topic: 'schedule', urgent: near },
  ending_undone: { topic: 'schedule', urgent: near },
  left_without_class: { topic: 'schedule', urgent: near },
  leave_ending: {
    topic: 'seats',
    until: data => seoulInstant(shiftDay(data.date, 7)),
    holds: leaveEndsThen,
  },
  seat_expiring: {
    topic: 'seats',
    until: data => data.until,
    holds: seatUnpaid,
  },

  invoice_issued: tuition,
  invoice_reminder: tuition,
  tuition_due_soon: tuition,
  tuition_overdue: tuition,
  transfer_rejected: tuition,
  payment_failed: tuition,
  autopay_failed: tuition,
  autopay_given_up: tuition,

  ride_news: {
    ...onTheVan,
    only: ({ news }) => ['no_show', 'not_met', 'returned'].includes(news),
    holds: rideStands,
  },
  // To staff: a child may be left at a stop or in a van, or is unaccounted for.
  run_not_started: { ...onTheVan, holds: runIs('planned') },
  run_still_open: { ...onTheVan, holds: runIs('started') },
  run_reopened: onTheVan,
  run_not_marked: onTheVan,
  run_not_boarded: onTheVan,
  run_stranded: onTheVan,

  class_notice: { topic: 'classNotices', urgent: data => data.urgent },
};
