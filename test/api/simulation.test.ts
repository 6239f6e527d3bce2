import { balances, credits } from '@hoopbell/backend/services/tuition/balances';
import { invoiceLines } from '@hoopbell/backend/services/tuition/lines';
import {
  balanceOf,
  daysOf,
  groupsOf,
  isOwed,
  shiftMonth,
  totalOf,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectBalancedBooks, familyWithBooks } from '../support/books';
import { BOOKS_DEEDS, booksDeedsOf } from '../support/booksDeeds';
import { leaveEarly, statementDays } from '../support/depositDeeds';
import { sharedAcademy } from '../support/sharedAcademy';
import { expectSoundSeats } from '../support/term';
import {
  monthsBilledWrongly,
  TERM_DEEDS,
  termDeedsOf,
} from '../support/termDeeds';
import { BANK, changeFee, providerLine } from '../support/tuition';

const line = providerLine();
// Notices are stored, but have no sender: ten thousand deliveries would add nothing to the books.
const academy = await sharedAcademy({
  adjust: ({ clock, billing, sheetProgram }) =>
    line.adjust({ clock, billing, sheetProgram }),
});

/** 200 makes a long run. */
const FAMILIES = Number(process.env.FAMILIES ?? 40);
const SEED = 20270121;
const MONTHS = Array.from({ length: 14 }, (_, n) => shiftMonth('2027-01', n));
const DAYS = MONTHS.slice(1).flatMap(month =>
  [0, 3, 6, 19].map(index => daysOf(month)[index]),
);

/** A number from 0 to 1 that depends only on the seed and on what it decides. */
const luck = (...subject) =>
  createHash('sha256')
    .update([SEED, ...subject].join())
    .digest()
    .readUInt32BE() /
  2 ** 32;

/** Chooses by shares of 1; what is left over chooses nothing. */
function draw(shares, ...subject) {
  let left = luck(...subject);
  return Object.keys(shares).find(key => (left -= shares[key]) < 0);
}

/** No due work runs for seven weeks of the summer, nor on a sixth of the other days. */
const isDown = day =>
  (day > '2027-06-25' && day < '2027-08-15') || luck('down', day) < 1 / 6;

/** Each card has bad months, and on any day a charge or its answer may be lost. */
function troubleOn(day) {
  return async (send, _invoiceId, charge) => {
    const [token] = Object.values(charge.card)[0].split(':');
    const fault = draw({ unsent: 0.03, unanswered: 0.06 }, 'line', token, day);
    if (
      luck('funds', token, day.slice(0, 7)) < 0.08 &&
      luck('topped up', token, day) < 0.8
    )
      charge.card = { cardToken: 'test_decline' };
    const answer = fault === 'unsent' || (await send());
    if (fault) throw new Error(fault);
    return answer;
  };
}

/** Each sum that the branch's bank account saw, with its parts by month. An undone record never happened. */
const bank = [];

/** Makes a call that records `amount` coming in or going out, and notes it if the call went through. */
async function move(family, records, amount, call) {
  const stored = () => academy.sql`
    select r.id, r.amount, i.month from ${sql.table(records)} r join invoices i on i.id = r.invoice_id
    join enrollments e on e.id = i.enrollment_id join children ch on ch.id = e.child_id
    where ch.family_id = ${family.parent.id} and r.recorded_by is not null`;
  const before = (await stored()).map(each => each.id);
  const answer = await call();
  const parts = (await stored()).filter(each => !before.includes(each.id));
  expect(totalOf(parts)).toBe(
    answer.status === 200 ? (amount ?? answer.body.payment.amount) : 0,
  );
  // A payment is undone with all its parts, and a refund part by part.
  for (const sum of groupsOf(parts, part =>
    records === 'refunds' ? part.id : '',
  ))
    bank.push({ id: sum[0].id, parts: sum, family, records });
  return answer;
}

const isUnsettled = invoice => isOwed(invoice) || invoice.claimOpen;

/** Everything that a family or the desk may do on a day. A deed with nothing to act on gives no answer. */
async function deedsOf(family, day) {
  const { parent, coach, card, enrollment, academyClass } = family;
  const invoices = await academy.sql`
    select i.*, e.child_id from invoices i join enrollments e on e.id = i.enrollment_id
    join children ch on ch.id = e.child_id where ch.family_id = ${parent.id} order by i.month, i.created_at`;
  const [subscription] = await academy.sql`
    select id from subscriptions where enrollment_id = ${enrollment.id} order by created_at desc`;
  const { id } =
    invoices.find(each => /unpaid|failed/.test(each.status)) ?? invoices.at(-1);
  // What was erased stays so, even if an undo opens a debt or a report again.
  family.erased ||=
    family.deleted &&
    !invoices.some(
      each => each.childId === family.child.id && isUnsettled(each),
    );
  const paid = invoices.findLast(each => each.paymentId);
  const reported = invoices.find(each => each.claimOpen);
  const cancel = () => parent.post(`/enrollments/${enrollment.id}/cancel`);

  const moved = (...call) => move(family, ...call);
  const transfer = invoiceId =>
    moved('payments', undefined, () =>
      family.record('bank_transfer', { id: invoiceId }),
    );
  async function undo(records) {
    const last = bank.findLast(
      each => each.family === family && each.records === records,
    );
    const answer = last && (await family.undo(records, last));
    if (answer?.status === 200) bank.splice(bank.indexOf(last), 1);
    return answer;
  }
  const refund = async () =>
    paid &&
    moved('refunds', 12_345, () =>
      coach.post(`/payments/${paid.paymentId}/refunds`, {
        amount: 12_345,
        reason: 'Closed for a day',
      }),
    );
  async function enrollAgain() {
    await cancel();
    const answer = await parent.post('/enrollments', {
      childId: family.child.id,
      classId: academyClass.id,
      startMonth: day.slice(0, 7),
    });
    if (!answer.body.enrollment) return answer;
    Object.assign(family, {
      enrollment: answer.body.enrollment,
      returned: true,
    });
    return parent.post(`/enrollments/${family.enrollment.id}/autopay`, {
      cardToken: card,
    });
  }

  const ofDesk = {
    ...booksDeedsOf(family, invoices, moved, day),
    transfer: () => transfer(id),
    confirm: () => reported && transfer(reported.id),
    reject: () => reported && family.reject(reported.id),
    refund,
    undoPayment: () => undo('payments'),
    undoRefund: () => undo('refunds'),
    writeOff: () => family.writeOff(id),
  };
  if (family.deleted) return ofDesk;
  await parent.signIn();
  return {
    ...ofDesk,
    pay: () => family.pay(card, { id }),
    report: () => family.report(id),
    reportInVain: () => family.report(id).then(() => family.reject(id)),
    withdraw: () => reported && family.withdraw(reported.id),
    start: () =>
      parent.post(`/enrollments/${enrollment.id}/autopay`, { cardToken: card }),
    cancel: () =>
      subscription && parent.delete(`/subscriptions/${subscription.id}`),
    card: () =>
      subscription &&
      parent.put(`/subscriptions/${subscription.id}/card`, { cardToken: card }),
    agree: () =>
      subscription &&
      parent.put(`/subscriptions/${subscription.id}/fee-consent`, {
        monthlyFee: academyClass.monthlyFee,
      }),
    end: () =>
      parent.put(`/enrollments/${enrollment.id}/end-month`, {
        endMonth: shiftMonth(day.slice(0, 7), 1),
      }),
    quit: cancel,
    leaveEarly: () => leaveEarly(family),
    enrollAgain,
    enrollAfterRefund: () => refund().then(enrollAgain),
    async deleteAccount() {
      const answer = await parent.post('/me/deletion', {
        password: parent.password,
      });
      family.deleted = answer.status === 204;
      return answer;
    },
  };
}

const DEEDS = {
  pay: 0.07,
  transfer: 0.02,
  report: 0.025,
  reportInVain: 0.01,
  withdraw: 0.01,
  confirm: 0.02,
  reject: 0.02,
  start: 0.02,
  cancel: 0.005,
  card: 0.01,
  agree: 0.05,
  end: 0.003,
  quit: 0.001,
  refund: 0.005,
  undoPayment: 0.01,
  undoRefund: 0.015,
  writeOff: 0.01,
  enrollAgain: 0.004,
  enrollAfterRefund: 0.002,
  deleteAccount: 0.002,
  ...BOOKS_DEEDS,
  leaveEarly: 0.002,
};

// However few the families, the rarest deed is still drawn about ten times.
for (const deed in DEEDS) DEEDS[deed] = Math.max(DEEDS[deed], 0.2 / FAMILIES);

/** A few at a time, since the server turns away a queue that is too long. */
const AT_ONCE = 4;
const forEachFamily = work =>
  Promise.all(
    Array.from({ length: AT_ONCE }, async (_, first) => {
      for (let n = first; n < FAMILIES; n += AT_ONCE) await work(n);
    }),
  );

const IN_SMALL_CLASS = 3 + Math.floor(FAMILIES / 40);
/** The families from this one on also move, wait and take leaves, in four small classes of their own. */
const FIRST_RESTLESS = FAMILIES - 4 * IN_SMALL_CLASS;

async function changeTerm(family, day) {
  const deed = draw(TERM_DEEDS, 'term', family.card, day);
  if (!deed || !family.smallClasses || family.deleted) return;
  const pick = (what, list) =>
    list[Math.floor(luck(what, family.card, day) * list.length)];
  await family.parent.signIn();
  const { deeds, follow } = await termDeedsOf(
    academy,
    family,
    family.smallClasses,
    day,
    pick,
  );
  const answer = await deeds[deed]?.();
  expect(answer?.status ?? 200, `${deed} on ${day}`).toBeLessThan(500);
  await follow();
}

async function act(family, day) {
  await changeTerm(family, day);
  const deed = draw(DEEDS, 'deed', family.card, day);
  if (!deed) return;
  const answer = await (await deedsOf(family, day))[deed]?.();
  expect(answer?.status ?? 200, `${deed} on ${day}`).toBeLessThan(500);
  if (deed === 'start' || deed === 'agree') family.consented = true;
}

test(
  `${FAMILIES} families over 14 months leave our books equal to the provider's and the bank's, to the won`,
  { timeout: 900_000 },
  async () => {
    const branch = await academy.addBranch(BANK);
    const coach = await academy.addAdmin(branch);
    const classes = [];
    for (let n = 0; n < 8; n++)
      classes.push(
        await academy.addClass(branch, {
          title: `Class ${n}`,
          capacity: 60,
          monthlyFee: 120_000 + n * 7_777,
        }),
      );
    const smallClasses = [];
    for (let n = 0; n < 4; n++)
      smallClasses.push(
        await academy.addClass(branch, {
          title: `Small ${n}`,
          weekday: n,
          capacity: IN_SMALL_CLASS + 1,
          monthlyFee: 125_000 + n * 11_111,
        }),
      );
    classes.push(...smallClasses);
    const families = [];
    await forEachFamily(async n => {
      const restless = n >= FIRST_RESTLESS;
      const academyClass = restless ? smallClasses[n % 4] : classes[n % 8];
      const family = await familyWithBooks(academy, {
        at: { branch, coach, academyClass },
      });
      const card = `card_${n}`;
      await family[luck('subscription', n) < 0.75 ? 'startAutopay' : 'pay'](
        card,
      );
      families[n] = Object.assign(family, {
        card,
        siblingClass: classes[(n + 3) % 8],
        smallClasses: restless && smallClasses,
      });
    });

    // Once first months are prorated, what was paid nearly always covers a second enrollment.
    for (const family of families.slice(1, 7))
      await (await deedsOf(family, '2027-01-21')).enrollAfterRefund();

    await families[0].setPrices({
      siblingPercent: 15,
      prorateFirstMonth: true,
      dueDay: 10,
    });

    const feeOnThe1st = new Map();
    const noteFees = month =>
      classes.forEach(academyClass =>
        feeOnThe1st.set(academyClass.id + month, academyClass.monthlyFee),
      );
    noteFees('2027-01');
    const highestFee = new Map(feeOnThe1st);
    const matchDeposits = statementDays(academy, families, bank, draw);
    for (const day of DAYS) {
      await families[0].skipTo(day);
      if (day.endsWith('-01')) noteFees(day.slice(0, 7));
      for (const academyClass of classes) {
        const step = draw(
          { 5_500: 0.02, '-3300': 0.02 },
          'fee',
          academyClass.title,
          day,
        );
        if (step)
          await changeFee(
            academy,
            academyClass,
            academyClass.monthlyFee + Number(step),
          );
        const key = academyClass.id + day.slice(0, 7);
        highestFee.set(
          key,
          Math.max(
            highestFee.get(key) ?? feeOnThe1st.get(key),
            academyClass.monthlyFee,
          ),
        );
      }
      line.on.payOnce = troubleOn(day);
      await Promise.all([
        isDown(day) || academy.runJobs(),
        forEachFamily(n => act(families[n], day)),
      ]);
      if (day.endsWith('-07')) await matchDeposits(day);
      await expectBalancedBooks(academy);
      await expectSoundSeats(academy);
    }
    line.on = {};
    // The desk settles most debts of deleted accounts in time, so a few are left open at the end.
    for (const family of families.slice(1).filter(each => !each.deleted)) {
      const debtors =
        await academy.sql`select from parents where debt_phone is not null`;
      if (debtors.length > 2) break;
      if ((await family.books()).open.length > 0)
        await (await deedsOf(family, DAYS.at(-1))).deleteAccount();
    }
    await families[0].liveTo('2028-02-28');

    const childIds = some => some.map(family => family.child.id);
    const restlessIds = childIds(families.filter(each => each.smallClasses));
    expect(
      await monthsBilledWrongly(academy, childIds(families), '2028-02'),
    ).toEqual([]);

    const charges = await academy.charges();
    const payments = await academy.sql`select * from payments`;
    const cardPayments = payments
      .filter(each => !each.recordedBy && !each.partOf)
      .map(first => ({
        ...first,
        amount: totalOf([
          first,
          ...payments.filter(each => each.partOf === first.id),
        ]),
      }));
    const lines = rows =>
      rows.map(row => `${row.invoiceId} ${row.amount} ${row.status}`).sort();
    const sum = (rows, key) => rows.reduce((total, row) => total + row[key], 0);
    expect(
      lines(cardPayments.filter(each => each.declineReason !== 'not_sent')),
    ).toEqual(lines(charges));

    const charged = charges.filter(charge => charge.status === 'succeeded');
    // A card is charged a second time only for an invoice that became owed again.
    expect(
      await academy.sql`
      select invoice_id from payments p where status = 'succeeded' and recorded_by is null
        and not exists (select from adjustments where invoice_id = p.invoice_id)
        and not exists (select from credit_moves where invoice_id = p.invoice_id)
        and not exists (select from payments where invoice_id = p.invoice_id and recorded_by is not null)
      group by 1 having sum(amount) > (select amount from invoices where id = invoice_id)`,
    ).toEqual([]);

    const invoices = await academy.sql`
    select i.*, ch.family_id, e.child_id, e.class_id, e.start_month, e.status as seat, e.end_month
      from invoices i join enrollments e on e.id = i.enrollment_id join children ch on ch.id = e.child_id order by month`;

    // For every family, as the desk's screens show it: money in less money out is billed less owed, plus credit.
    const shown = [];
    // A seat can be offered, and paid by credit, for a month to come.
    for (const month of new Set(invoices.map(each => each.month)))
      for (const { id } of classes)
        for (let cursor = ''; cursor !== undefined;) {
          const { body } = await coach.get(
            `/classes/${id}/invoices?month=${month}${cursor && `&cursor=${cursor}`}`,
          );
          shown.push(...body.items);
          cursor = body.nextCursor;
        }
    const keepable = new Map(invoices.map(each => [each.id, each.keepable]));
    for (const family of families) {
      const own = shown.filter(each => each.familyId === family.parent.id);
      const banked = records =>
        totalOf(
          bank
            .filter(each => each.family === family && each.records === records)
            .flatMap(each => each.parts),
        );
      const byCard = totalOf(
        charged.filter(charge =>
          own.some(each => each.id === charge.invoiceId),
        ),
      );
      let billed = 0;
      for (const { id, status, amount, refunded } of own)
        // Of a month that was given up, what stays billed is what the branch keeps.
        if (keepable.get(id) !== null)
          billed += Math.min(keepable.get(id), (await family.ledger(id)).held);
        else if (status !== 'void') billed += amount - refunded;
      const owed = balanceOf(
        own.filter(each => keepable.get(each.id) === null),
      );
      expect(banked('payments') + byCard - banked('refunds'), family.card).toBe(
        billed - owed + (await family.credit()) + sum(own, 'refundOwed'),
      );
    }

    const monthOf = new Map(invoices.map(each => [each.id, each.month]));
    for (const month of MONTHS) {
      const moved = records =>
        sum(
          bank
            .filter(each => each.records === records)
            .flatMap(each => each.parts)
            .filter(each => each.month === month),
          'amount',
        );
      // One charge can be for several months. Its parts were held to the provider's sum above.
      const byCard = sum(
        payments.filter(
          each =>
            !each.recordedBy &&
            each.status === 'succeeded' &&
            monthOf.get(each.invoiceId) === month,
        ),
        'amount',
      );
      const expected = [moved('payments') + byCard, moved('refunds')];

      const { classes: takings } = (
        await coach.get(`/branches/${branch.id}/payment-status?month=${month}`)
      ).body;
      expect(
        [sum(takings, 'received'), sum(takings, 'returned')],
        month,
      ).toEqual(expected);
      expect(sum(takings, 'billed'), month).toBe(
        sum(takings, 'collected') +
          sum(takings, 'refunded') +
          sum(takings, 'owed'),
      );

      const [header, ...rows] = (await families[0].csv(month))
        .trim()
        .split('\r\n')
        .map(row => row.split(','));
      const column = name =>
        sum(
          rows.map(row => row.map(Number)),
          header.indexOf(name),
        );
      expect([column('Money in'), column('Money out')], month).toEqual(
        expected,
      );
    }

    // A first month is priced on the day of enrolling, and every other on its 1st.

    expect(
      invoices.filter(
        each =>
          (each.month !== each.startMonth || each.month === '2027-01') &&
          each.lines[0].amount !== feeOnThe1st.get(each.classId + each.month),
      ),
    ).toEqual([]);
    const asked = new Map();
    for (const {
      childId,
      classId,
      month,
      owed,
      kept,
      extras,
    } of await balances(academy.db)
      .select([
        'e.childId',
        'e.classId',
        sql`jsonb_path_query_array(${invoiceLines}, '$[*] ? (@.kind != "fee" && @.amount > 0)')`.as(
          'extras',
        ),
      ])
      // A manager may choose to keep more than a month's fee.
      .where(sql`coalesce(i.keepable, 0) = 0`)
      // A child who waits may come to hold two seats.
      .where('e.childId', 'not in', restlessIds)
      .execute()) {
      const total =
        (asked.get(childId + month) ?? 0) + owed + kept - totalOf(extras);
      asked.set(childId + month, total);
      expect(total, 'owed and kept for one month').toBeLessThanOrEqual(
        highestFee.get(classId + month),
      );
    }

    expect(
      await academy.sql`
        select data->>'invoiceId' from notices where kind in ('transfer_reported', 'transfer_waiting')
        group by 1, (created_at at time zone 'Asia/Seoul')::date having count(*) > 1`,
    ).toEqual([]);
    for (const { child, parent, erased } of families.filter(
      each => each.deleted,
    )) {
      const [{ hasCredit, ...kept }] = await academy.sql`
        select ch.name, p.debt_phone, exists (select from ${credits} credit where family_id = p.id) as has_credit
        from children ch join parents p on p.id = ch.family_id where ch.id = ${child.id}`;
      if (
        !erased &&
        invoices.some(each => each.childId === child.id && isUnsettled(each))
      )
        expect(kept).toEqual({ name: child.name, debtPhone: parent.phone });
      if (
        !hasCredit &&
        !shown.some(
          each =>
            each.familyId === parent.id &&
            (isUnsettled(each) || each.refundOwed > 0),
        )
      )
        expect(kept).toEqual({ name: '—', debtPhone: null });
    }

    const renewed = ({ id }) =>
      totalOf(
        payments.filter(
          each =>
            each.subscriptionId &&
            each.invoiceId === id &&
            each.status === 'succeeded',
        ),
      );
    for (const { enrollment, consented, invoice: first } of families.filter(
      each => !each.returned && !each.smallClasses,
    )) {
      const own = invoices.filter(each => each.enrollmentId === enrollment.id);
      const [{ seat, endMonth }] = own;
      const last =
        seat === 'cancelled' || (seat === 'ended' && !endMonth)
          ? own.at(-1).month
          : (endMonth ?? '2028-02');
      expect(own.map(each => each.month)).toEqual(
        MONTHS.filter(month => month <= last),
      );
      if (!consented)
        expect(own.filter(each => renewed(each) > first.amount)).toEqual([]);
    }

    // The run met each kind of trouble.
    const [met] = await academy.sql`select
    (select count(*) from payments where decline_reason = 'insufficient_funds') as declines,
    (select count(*) from payments where decline_reason = 'not_sent') as unsent,
    (select count(*) from payments where surplus) as surplus,
    (select count(*) from notices where kind = 'autopay_given_up') as given_up,
    (select count(*) from notices where kind = 'fee_consent_needed') as rises,
    (select count(payment_id) from corrections) as undone_payments,
    (select count(refund_id) from corrections) as undone_refunds,
    (select count(*) from adjustments where kind = 'write_off') as write_offs,
      (select count(adjustment_id) from corrections) as undone_adjustments,
      (select count(*) from refunds where payment_id is null) as conversions,
      (select count(*) from audit_entries where action = 'credit.undone') as undone_conversions,
      (select count(*) from notices where kind = 'paid_by_credit') as paid_by_credit,
      (select count(*) from notices where kind = 'tuition_overdue') as overdue,
      (select count(part_of) from payments where recorded_by is null) as paid_all,
      (select count(*) from invoices where lines @> '[{"kind": "proration"}]') as prorated,
      (select count(*) from invoices where lines @> '[{"sibling": {"late": true}}]') as discounted_late,
      (select count(*) from invoices where lines @> '[{"kind": "standing"}]') as with_standing_lines,
    (select count(moved_to) from enrollments) as moves,
    (select count(*) from audit_entries where action = 'move.undone') as undone_moves,
    (select count(*) from audit_entries where action = 'ending.undone') as undone_endings,
    (select count(*) from subscriptions s join enrollments e on e.id = s.enrollment_id where s.created_at < e.created_at) as carried_autopay,
    (select count(*) from leaves) as leaves,
    (select count(*) from adjustments where kind = 'leave') as leave_credits,
    (select count(*) from audit_entries where action = 'leave.shortened') as early_returns,
    (select count(*) from enrollments where offered) as seats_offered,
    (select count(*) from lesson_credits) as lesson_credits,
    (select count(*) from deposits where decision is null and family_id is not null) as matched_deposits,
    (select count(*) from deposits where decision = 'chosen') as chosen_deposits,
    (select count(*) from invoices where refund_lines is not null and keepable > 0) as leaving_refunds,
    (select count(rejected_at) from invoices) as rejections,
    (select count(*) from payments where answered_report) as confirmations,
    (select count(*) - count(distinct child_id) from enrollments) as enrolled_again,
    (select count(*) from invoices where lines @> '[{"kind": "already_paid"}]') as part_billed,
    (select count(deleted_at) from parents) as deleted,
    (select count(debt_phone) from parents) as deleted_owing,
    (select count(*) from enrollments where status = 'ended') as ended,
    (select count(*) from enrollments where status = 'cancelled') as cancelled`;
    for (const [kind, count] of Object.entries(met))
      expect(count, kind).toBeGreaterThan(FAMILIES / 100);
    expect(charged.length).toBeGreaterThan(6 * FAMILIES);
  },
);
