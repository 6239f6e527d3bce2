import { wordNotice } from '@hoopbell/domain';
import { classFields } from './records';
import { mark, save } from './roster';

/** A branch whose Thursday class holds Aram and Bora, with the ways to manage and watch it. */
export async function managedBranch(academy) {
  const roster = await academy.addRoster(['Aram', 'Bora']);
  const { branch, coach, academyClass, children } = roster;
  const [aram, bora] = children;
  return {
    ...roster,
    aram,
    bora,
    on: date => academy.sessionOf(academyClass, date),
    edit: changes =>
      coach.put(`/classes/${academyClass.id}`, classFields(changes)),
    retire: lastMonth =>
      coach.post(`/classes/${academyClass.id}/retire`, { lastMonth }),
    cancel: ({ id }, reason = 'Snow') =>
      coach.post(`/sessions/${id}/cancel`, { reason }),
    close: (firstDay, lastDay, reason = 'Seollal') =>
      coach.post(`/branches/${branch.id}/closures`, {
        firstDay,
        lastDay,
        reason,
      }),

    /** Moves the clock to a Seoul time, and signs everyone in again. */
    async travelTo(time) {
      await academy.setClock(`${time}:00+09:00`);
      for (const account of [coach, aram.parent, bora.parent])
        await account.signIn();
    },

    /** A child's month, as lines like "28 16:00 cancelled Snow". */
    async calendar(child, month = '2027-01') {
      const path = `/children/${child.id}/attendance?month=${month}`;
      return (await child.parent.get(path)).body.items.map(entry =>
        [
          entry.date.slice(8),
          entry.startTime,
          entry.status,
          entry.shuttle && 'shuttle',
          entry.cancelReason,
        ]
          .filter(Boolean)
          .join(' '),
      );
    },

    /** What a child's family has been told, of one kind, in English. */
    async told(child, kind) {
      const notices = await academy.sql`
        select kind, data from notices
        where parent_id = ${child.parent.id} and kind = ${kind} order by id`;
      return notices.map(notice => wordNotice(notice, 'en').body);
    },

    async addPupil(name) {
      const parent = await academy.addParent(branch);
      return { ...(await academy.addChild(parent, { name })), parent };
    },

    /** A new family enrolls, and then pays once, starts auto-pay, or does neither. */
    async join(name, startMonth, paying?) {
      const child = await this.addPupil(name);
      const { enrollment, invoice } = (
        await child.parent.post('/enrollments', {
          childId: child.id,
          classId: academyClass.id,
          startMonth,
        })
      ).body;
      const path = {
        once: `/invoices/${invoice.id}/pay`,
        autopay: `/enrollments/${enrollment.id}/autopay`,
      }[paying];
      if (path) await child.parent.post(path, { cardToken: 'test_ok' });
      return { ...child, enrollment, invoice };
    },

    /** A child of another class, with an approved makeup at a session. */
    async addGuest(session) {
      const guest = await this.addPupil('Guest');
      const home = await academy.addClass(branch, {
        title: 'Wolves',
        weekday: 2,
      });
      await academy.addEnrollment(guest, home);
      const missed = await academy.sessionOf(home, '2027-01-19');
      await save(coach, missed, [mark(guest, 'absent')]);
      const { body } = await guest.parent.post('/makeups', {
        childId: guest.id,
        missedSessionId: missed.id,
        targetSessionId: session.id,
        note: '',
      });
      await coach.post(`/makeups/${body.id}/approve`);
      return {
        ...guest,
        makeup: async () => (await guest.parent.get('/makeups')).body.items[0],
      };
    },
  };
}

export const NEEDS_A_SLOT = { status: 'pending', targetSessionId: null };
