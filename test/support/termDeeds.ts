import {
  firstDayOf,
  isSeated,
  monthOf,
  monthsBetween,
  shiftDay,
  shiftMonth,
} from '@hoopbell/domain';

import { classFields } from './records';

export const TERM_DEEDS = {
  move: 0.12,
  moveAndUndo: 0.02,
  undoMove: 0.04,
  leave: 0.05,
  comeBack: 0.06,
  wait: 0.1,
  takeOffer: 0.25,
  giveUpSeat: 0.03,
  endAndUndo: 0.04,
  creditLesson: 0.015,
  restoreLesson: 0.01,
  addSeat: 0.002,
};

/** The months on leave, by the first enrollment of their term, as the API's answers gave them. */
const monthsAway = new Set();

/** What a restless family or its desk may do about classes and leaves in the simulation. `pick` chooses from a list. */
export async function termDeedsOf(academy, family, classes, day, pick) {
  const { parent, coach, child } = family;
  const seatsNow = async () =>
    (
      await academy.sql`select *, coalesce(origin_id, id) as term from enrollments where child_id = ${child.id} order by first_day`
    ).filter(isSeated);
  const seats = await seatsNow();
  const [seat] = seats;
  const other = pick(
    'class',
    classes.filter(({ id }) => id !== seat?.classId),
  );
  const inMonths = ahead => shiftMonth(monthOf(day), ahead);
  const path = `/enrollments/${seat?.id}`;
  const lesson = async status =>
    (
      await academy.sql`select id from sessions where class_id = ${other.id} and date > ${day} and status = ${status} order by date`
    )[0];

  const move = () =>
    coach.post(`${path}/move`, {
      classId: other.id,
      firstDay: pick('day', [
        day,
        shiftDay(day, 9),
        firstDayOf(inMonths(1)),
        firstDayOf(inMonths(2)),
      ]),
    });
  const undoMove = () => coach.post(`${path}/move/undo`, {});
  const ofSeat = {
    move,
    undoMove,
    moveAndUndo: () => move().then(undoMove),
    giveUpSeat: () => parent.post(`${path}/cancel`),
    async endAndUndo() {
      await coach.post(`${path}/cancel`);
      return coach.post(`${path}/cancel/undo`, {});
    },
    async leave() {
      const ahead = pick('start', [0, 0, 1, 2]);
      const [firstMonth, lastMonth] = [
        inMonths(ahead),
        inMonths(ahead + pick('length', [0, 1, 2, 2])),
      ];
      const answer = await coach.post(`${path}/leaves`, {
        firstMonth,
        lastMonth,
      });
      if (answer.status === 201)
        for (const month of monthsBetween(firstMonth, lastMonth))
          monthsAway.add(seat.term + month);
      return pick('second thoughts', [true, false])
        ? ofSeat.comeBack()
        : answer;
    },
    async comeBack() {
      const leave = (await parent.get(path)).body.leaves.at(-1);
      if (!leave) return undefined;
      const backIn = pick('return', [
        ...monthsBetween(leave.firstMonth, leave.lastMonth),
        leave.lastMonth,
      ]);
      const answer = await parent.post(`${path}/leaves/${leave.id}/end`, {
        backIn,
      });
      if (answer.status === 204)
        for (const month of monthsBetween(backIn, leave.lastMonth))
          monthsAway.delete(seat.term + month);
      return answer;
    },
  };

  const deeds = {
    ...(seat && ofSeat),
    async wait() {
      if (seats.length > 1) return undefined;
      const answer = await parent.post(`/classes/${other.id}/waitlist`, {
        childId: child.id,
      });
      return seat || answer.status === 201
        ? answer
        : parent.post('/enrollments', {
            childId: child.id,
            classId: other.id,
            startMonth: monthOf(day),
          });
    },
    /** Pays for a new seat, and gives up the old one. */
    async takeOffer() {
      if (seats.every(each => each.status === 'active')) return undefined;
      const answer = await parent.post(`${family.billPath}/pay`, {
        cardToken: family.card,
      });
      return seats.length > 1 ? ofSeat.giveUpSeat() : answer;
    },
    creditLesson: async () =>
      coach.post(`/sessions/${(await lesson('scheduled')).id}/cancel`, {
        reason: 'Snow',
        credit: true,
      }),
    async restoreLesson() {
      const cancelled = await lesson('cancelled');
      return cancelled && coach.post(`/sessions/${cancelled.id}/restore`);
    },
    addSeat() {
      const { title, weekday, monthlyFee } = other;
      return coach.put(
        `/classes/${other.id}`,
        classFields({ title, weekday, monthlyFee, capacity: ++other.capacity }),
      );
    },
  };

  /** Points the family's other deeds at the seat that it has now. */
  async function follow() {
    const [enrollment = family.enrollment] = await seatsNow();
    Object.assign(family, {
      enrollment,
      academyClass: classes.find(({ id }) => id === enrollment.classId),
    });
  }
  return { deeds, follow };
}

/** Each month of these children's terms up to `thisMonth` must have one invoice, and a month on leave ask no tuition. */
export async function monthsBilledWrongly(academy, childIds, thisMonth) {
  const terms = await academy.sql`
    select coalesce(origin_id, id) as id, min(start_month) as first_month,
      max(least(end_month, ${thisMonth})) filter (where moved_to is null and (status = 'active' or status = 'ended' and end_month is not null)) as last_month,
      array_agg(id::text) as links
    from enrollments where child_id = any(${childIds}) group by 1`;
  const invoices = await academy.sql`
    select enrollment_id, month, status, array(select kind || ' ' || amount from adjustments where invoice_id = i.id) as adjustments,
      amount - (select coalesce(sum(amount), 0) from adjustments where invoice_id = i.id and amount > 0) as tuition
    from invoices i order by month`;

  const faults = [];
  for (const { id, firstMonth, lastMonth, links } of terms) {
    const own = invoices.filter(each => links.includes(each.enrollmentId));
    // A term that was cancelled owes up to the last month that it was billed.
    const last = lastMonth ?? own.at(-1)?.month ?? '';
    for (const month of monthsBetween(firstMonth, thisMonth)) {
      const ofMonth = own.filter(each => each.month === month);
      const standing = ofMonth.filter(each => each.status !== 'void');
      const away = monthsAway.has(id + month);
      if (standing.length > 1) faults.push(`${id} ${month} is billed twice`);
      if (!away && month <= last && ofMonth.length === 0)
        faults.push(`${id} ${month} is lost`);
      if (away && standing.some(each => each.tuition > 0))
        faults.push(
          `${id} ${month} is billed on leave: ${JSON.stringify(standing)}`,
        );
    }
  }
  return faults;
}
