import {
  attendanceApi,
  careApi,
  authApi,
  branchesApi,
  endpointName,
  enrollmentApi,
  familiesApi,
  inboxApi,
  makeupsApi,
  newsApi,
  securityApi,
  serverApi,
  tuitionApi,
} from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { PASSWORD } from '../../dev/logins';
import { fakeRoutes } from '../fake';
import { contract, exercised } from '../support/contract';
import { MINJUN } from '../support/smallAcademy';

const refused = async (answer, code) =>
  expect(await answer).toMatchObject({ code });

const enrollIn = (call, child, academyClass, startMonth = '2027-02') =>
  call(enrollmentApi.enroll, {
    childId: child.id,
    classId: academyClass.id,
    startMonth,
  });

contract(
  'signing up, in and out',
  async ({ academy, anyone, as, branch, parent }) => {
    const signUp = birthDate =>
      anyone(familiesApi.signUp, {
        parent: {
          name: 'Kim Mina',
          phone: '01000080003',
          birthDate,
          password: PASSWORD,
          termsConsent: true,
          guardianConsent: true,
        },
        children: [MINJUN],
        branchId: branch.id,
      });
    await anyone(serverApi.health);
    await anyone(serverApi.capabilities);
    await refused(signUp('not a date'), 'invalid_input');
    await refused(signUp('2007-01-22'), 'under_age');
    const { refreshToken } = await anyone(
      authApi.refresh,
      await signUp('2007-01-21'),
    );
    await refused(signUp('2007-01-21'), 'phone_taken');
    await anyone(authApi.signOut, { refreshToken });
    await refused(anyone(authApi.refresh, { refreshToken }), 'signed_out');

    const call = await as(parent);
    await call(securityApi.setLanguage, { language: 'ko' });
    expect((await call(securityApi.account)).language).toBe('ko');
    await academy.setClock('2027-01-21T16:10:00+09:00');
    await refused(call(securityApi.account), 'signed_out');

    const reset = { identifier: parent.phone, password: 'another-good-one' };
    await anyone(authApi.requestResetCode, reset);
    const code = await academy.codeFor(parent.phone);
    await anyone(authApi.completeReset, { ...reset, code });
    await refused(
      anyone(authApi.completeReset, { ...reset, code }),
      'wrong_code',
    );
    await refused(
      anyone(authApi.signIn, { ...reset, password: PASSWORD }),
      'wrong_credentials',
    );
  },
);

contract(
  'a family and its branch',
  async ({ as, parent, child, elsewhere }) => {
    const call = await as(parent);
    await call(branchesApi.districts);
    expect((await call(branchesApi.branches, { q: 'MAP' })).items).toHaveLength(
      1,
    );
    await call(familiesApi.setBranch, { branchId: elsewhere.id });
    const added = await call(familiesApi.addChild, {
      ...MINJUN,
      name: 'Seojun',
    });
    await call(familiesApi.editChild, { ...added, grade: 2 });
    expect((await call(familiesApi.home)).children).toMatchObject([
      { next: { date: '2027-01-21' } },
      { next: null },
    ]);
    await refused(
      call(familiesApi.deleteChild, { id: child.id }),
      'child_enrolled',
    );
    await call(familiesApi.deleteChild, { id: added.id });
    expect((await call(familiesApi.children)).items).toHaveLength(1);
    await refused(
      call(familiesApi.deleteAccount, { password: 'wrong' }),
      'wrong_password',
    );
    await call(familiesApi.deleteAccount, { password: PASSWORD });
    await refused(call(familiesApi.home), 'signed_out');
  },
);

contract(
  'holding a seat, giving it up and losing it',
  async ({ academy, as, parent, child, branch, bears }) => {
    const call = await as(parent);
    await call(enrollmentApi.academyClass, { id: bears.id });
    await refused(enrollIn(call, child, bears, '2027-06'), 'bad_start_month');
    const { id } = (await enrollIn(call, child, bears)).enrollment;
    await refused(enrollIn(call, child, bears), 'already_enrolled');
    await call(enrollmentApi.classes, { id: branch.id });
    await call(enrollmentApi.enrollment, { id });
    await call(enrollmentApi.cancel, { id });
    await academy.setClock('2027-01-21T15:55:00+09:00');
    await enrollIn(call, child, bears);

    await academy.setClock('2027-01-29T09:00:00+09:00');
    await academy.runJobs();
    const { items } = await (await as(parent))(enrollmentApi.enrollments);
    expect(items.map(item => item.status)).toEqual([
      'active',
      'cancelled',
      'cancelled',
    ]);
  },
);

contract(
  'paying once',
  async ({ academy, as, parent, coach, child, branch, bears }) => {
    await academy.runJobs();
    const [call, admin] = [await as(parent), await as(coach)];
    const { id } = (await enrollIn(call, child, bears)).invoice;
    await refused(
      call(tuitionApi.pay, { id, cardToken: 'test_decline' }),
      'card_declined',
    );
    expect((await call(tuitionApi.invoice, { id })).status).toBe('unpaid');
    await call(familiesApi.home);
    await admin(tuitionApi.paymentStatus, { id: branch.id });
    await refused(
      call(tuitionApi.paymentStatus, { id: branch.id }),
      'forbidden',
    );

    const { payment } = await call(tuitionApi.pay, {
      id,
      cardToken: 'test_ok',
    });
    await refused(
      call(tuitionApi.pay, { id, cardToken: 'test_ok' }),
      'nothing_owed',
    );
    await refused(admin(tuitionApi.invoice, { id }), 'not_found');
    await call(tuitionApi.receipt, { id: payment.id });
    await call(tuitionApi.invoices);
    await admin(tuitionApi.paymentStatus, { id: branch.id, month: '2027-02' });
    expect((await call(tuitionApi.payments)).items).toMatchObject([
      { status: 'succeeded' },
      { status: 'failed' },
    ]);
  },
);

for (const [cardToken, status] of [
  ['test_ok', 'active'],
  ['test_decline_renewal', 'past_due'],
]) {
  contract(
    `a subscription that is ${status} after the 1st`,
    async ({ academy, as, parent, child, bears }) => {
      let call = await as(parent);
      const { id } = (await enrollIn(call, child, bears, '2027-01')).enrollment;
      await call(tuitionApi.autopayQuote, { id });
      await refused(
        call(tuitionApi.startAutopay, { id, cardToken: 'test_decline' }),
        'card_declined',
      );
      await call(tuitionApi.startAutopay, { id, cardToken });

      await academy.setClock('2027-02-01T12:00:00+09:00');
      await academy.runJobs();
      call = await as(parent);
      const [subscription] = (await call(tuitionApi.subscriptions)).items;
      expect(subscription.status).toBe(status);
      await call(tuitionApi.payments);
      await call(tuitionApi.autopayOffers);
      await call(tuitionApi.cancelAutopay, { id: subscription.id });
    },
  );
}

contract(
  'marks, riders, scans and their notices',
  async ({ as, parent, coach, child, branch, session: { id } }) => {
    const [call, admin] = [await as(parent), await as(coach)];
    const save = change =>
      admin(attendanceApi.saveRoster, {
        id,
        changes: [{ childId: child.id, ...change }],
      });
    await admin(careApi.ofDay, { id: branch.id, date: '2027-01-22' });
    await admin(careApi.note, { id: child.id });
    await save({ shuttle: { from: false, to: true } });
    const { qrToken } = await admin(attendanceApi.setMethod, {
      id,
      method: 'qr',
    });
    for (const result of ['checked_in', 'already_checked_in'])
      expect(await call(attendanceApi.checkIn, { qrToken })).toMatchObject({
        result,
      });
    await refused(
      save({ status: { from: null, to: 'absent' } }),
      'roster_clash',
    );
    await refused(admin(attendanceApi.checkIn, { qrToken }), 'not_on_roster');
    await refused(
      call(attendanceApi.checkIn, { qrToken: 'other' }),
      'qr_unknown',
    );
    await admin(attendanceApi.setMethod, { id, method: 'manual' });
    await refused(call(attendanceApi.checkIn, { qrToken }), 'qr_expired');

    await admin(attendanceApi.roster, { id });
    await admin(attendanceApi.sessions, { id: branch.id });
    await admin(attendanceApi.shuttle, { id: branch.id });
    await admin(attendanceApi.desk, { id: branch.id });
    await call(attendanceApi.calendar, { id: child.id });
    const [newest] = (await call(inboxApi.notices)).items;
    await call(inboxApi.markRead, { id: newest.id });
    expect(await call(inboxApi.unread)).toEqual({ count: 1 });
  },
);

contract(
  'makeups',
  async ({ academy, as, parent, coach, child, branch, tigers }) => {
    const [call, admin] = [await as(parent), await as(coach)];
    for (const [date, decision] of [
      ['2027-01-07', makeupsApi.decline],
      ['2027-01-14', makeupsApi.approve],
    ]) {
      const missed = await academy.sessionOf(tigers, date);
      const absence = { childId: child.id, missedSessionId: missed.id };
      await refused(call(makeupsApi.slots, absence), 'not_an_absence');
      await admin(attendanceApi.saveRoster, {
        id: missed.id,
        changes: [{ childId: child.id, status: { from: null, to: 'absent' } }],
      });
      expect((await call(makeupsApi.unrequested)).items).toMatchObject([
        absence,
      ]);
      const [slot] = (await call(makeupsApi.slots, absence)).items;
      const choice = { ...absence, targetSessionId: slot.id, note: 'A cold' };
      const { id } = await call(makeupsApi.request, choice);
      await refused(call(makeupsApi.request, choice), 'makeup_requested');
      await admin(makeupsApi.ofBranch, { id: branch.id });
      await admin(decision, { id, reason: 'No coach' });
    }
    await call(attendanceApi.calendar, { id: child.id });
    expect((await call(makeupsApi.list)).items).toMatchObject([
      { status: 'approved' },
      { status: 'declined' },
    ]);
  },
);

contract(
  'the room and its socket',
  async ({ as, connect, parent, coach, branch: { id }, elsewhere }) => {
    const say = await connect(coach);
    await say({ type: 'ping' }, 'pong');
    await say({ type: 'message', body: 'Too soon' }, 'error');
    await say({ type: 'join', branchId: elsewhere.id }, 'error');
    await say({ type: 'join', branchId: id }, 'joined');
    await say({ type: 'message', body: ' ', clientId: 'blank' }, 'error');
    let message;
    for (const body of 'ABCD') {
      [message] = await say(
        { type: 'message', body, clientId: body },
        'message',
      );
      await say({ type: 'pin', id: message.id }, 'pinned');
    }
    await say({ type: 'message', body: 'A', clientId: 'A' }, 'message');
    await say({ type: 'unpin', id: message.id }, 'unpinned');

    const call = await as(parent);
    expect((await call(newsApi.history, { id })).pins).toMatchObject([
      { body: 'C' },
      { body: 'B' },
    ]);
    await call(newsApi.history, { id, cursor: message.id });
    await call(newsApi.changes, { id, since: message.revision });
    await call(newsApi.markRead, { id, seq: message.seq - 1 });
    expect((await call(newsApi.rooms)).items).toMatchObject([{ unread: 1 }]);
    await call(familiesApi.home);
    await call(inboxApi.notices);
  },
);

test('the contracts above reach every endpoint of the fake', () => {
  const missed = fakeRoutes
    .map(([endpoint]) => endpoint)
    .filter(endpoint => !exercised.has(endpoint));
  expect(missed.map(endpointName)).toEqual([]);
});
