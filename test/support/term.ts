import { deepStrictEqual } from 'node:assert';
import { familyWithBooks } from './books';

/** What holds of seats at every moment, whatever has been done. */
export async function expectSoundSeats(academy) {
  const [faults] = await academy.sql`select
    array(select title from classes c where capacity <
      (select count(*) from enrollments where class_id = c.id and status in ('pending', 'active') and moved_to is null)) as overfull_classes,
    array(select s.id from places p join sessions s on s.id = p.session_id join classes c on c.id = s.class_id
      group by s.id, c.capacity having count(*) > c.capacity) as overfull_sessions,
    array(select child_id from places group by session_id, child_id having count(*) > 1) as listed_twice`;
  deepStrictEqual(faults, {
    overfullClasses: [],
    overfullSessions: [],
    listedTwice: [],
  });
}

const placesOf = family => ({
  /** Like 'Bears active'. */
  seats: async () =>
    (await family.list('/enrollments'))
      .map(each => `${each.classTitle} ${each.status}`)
      .sort(),
  /** The days of a month on which the child is on a roster. */
  days: async month =>
    (
      await family.list(
        `/children/${family.child.id}/attendance?month=${month}`,
      )
    ).map(each => Number(each.date.slice(8))),
});

/** Minjun, whose January in Thursday's Tigers is paid (on auto-pay unless told otherwise), and Saturday's Bears. */
export async function familyInTerm(
  academy,
  { autopay = true, tigers = {}, bears = {}, startMonth = undefined } = {},
) {
  const branch = await academy.addBranch();
  const coach = await academy.addAdmin(branch);
  const academyClass = await academy.addClass(branch, tigers);
  const family = await familyWithBooks(academy, {
    at: { branch, coach, academyClass },
    startMonth,
  });
  await (autopay ? family.startAutopay() : family.pay());
  const other = await academy.addClass(branch, {
    title: 'Bears',
    weekday: 6,
    monthlyFee: 140_000,
    ...bears,
  });
  const { id } = family.enrollment;
  return Object.assign(family, {
    bears: other,
    move: (firstDay, more = {}, from = id) =>
      coach.post(`/enrollments/${from}/move`, {
        classId: other.id,
        firstDay,
        ...more,
      }),
    /** Gives what its sheet showed. */
    async retireBears(lastMonth = null) {
      const path = `/classes/${other.id}`;
      const { body: impact } = await coach.get(
        `${path}/retire-impact${lastMonth ? `?lastMonth=${lastMonth}` : ''}`,
      );
      await coach.post(`${path}/retire`, {
        lastMonth,
        shownImpact: impact.digest,
      });
      return impact;
    },
    undoMove: (as = coach) => as.post(`/enrollments/${id}/move/undo`, {}),
    leave: (firstMonth, lastMonth = firstMonth, of = id) =>
      coach.post(`/enrollments/${of}/leaves`, { firstMonth, lastMonth }),
    comeBack: (leave, backIn, as = coach) =>
      as.post(`/enrollments/${id}/leaves/${leave.id}/end`, { backIn }),
    ...placesOf(family),
  });
}

/** Minjun fills Tigers, and Seojun, of another family, fills Bears. */
export async function twoFullClasses(academy) {
  const full = { capacity: 1 };
  const minjun = await familyInTerm(academy, { tigers: full, bears: full });
  const { branch, coach, bears } = minjun;
  const seojun = await familyWithBooks(academy, {
    at: { branch, coach, academyClass: bears },
    name: 'Seojun',
  });
  await seojun.pay();
  return {
    minjun,
    seojun: Object.assign(seojun, placesOf(seojun)),
    swap: (firstDay, more = {}) =>
      minjun.move(firstDay, { swapWith: seojun.enrollment.id, ...more }),
  };
}

/** A new family's child, who joins a class's line. */
export async function addWaiter(academy, academyClass, name, details = {}) {
  const parent = await academy.addParent(
    { id: academyClass.branchId },
    { name: `Parent of ${name}` },
  );
  const child = await academy.addChild(parent, { name, ...details });
  const joined = await parent.post(`/classes/${academyClass.id}/waitlist`, {
    childId: child.id,
  });
  const seat = async () =>
    (await parent.get('/enrollments')).body.items.find(
      each => each.classId === academyClass.id,
    );
  return { ...child, parent, joined, seat };
}
