import { daysOf, shiftMonth } from '@hoopbell/domain';
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { sharedAcademy } from '../support/sharedAcademy';
import {
  BANK,
  changeFee,
  enrolledFamily,
  providerLine,
} from '../support/tuition';

const line = providerLine();
const academy = await sharedAcademy({ adjust: line.adjust });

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

async function act(family, day) {
  const deed = draw(
    {
      pay: 0.07,
      transfer: 0.02,
      claim: 0.01,
      start: 0.02,
      cancel: 0.005,
      card: 0.01,
      agree: 0.05,
      end: 0.003,
      quit: 0.001,
      refund: 0.005,
    },
    'deed',
    family.card,
    day,
  );
  if (!deed) return;
  const { parent, coach, card, enrollment, offer } = family;
  await parent.signIn();
  const [bills, plan] = await Promise.all([
    family.list('/invoices'),
    family.plan(),
  ]);
  const bill =
    bills.findLast(each => /unpaid|failed/.test(each.status)) ?? bills[0];
  const { paymentId } = bills.at(-1);
  const answer = await {
    pay: () => family.pay(card, { id: bill.id }),
    transfer: () => family.record('bank_transfer', { id: bill.id }),
    claim: () => parent.put(`/invoices/${bill.id}/transfer-claim`),
    start: () => family.startAutopay(card),
    cancel: () => plan && parent.delete(`/subscriptions/${plan.id}`),
    card: () =>
      plan && parent.put(`/subscriptions/${plan.id}/card`, { cardToken: card }),
    agree: () =>
      plan &&
      parent.put(`/subscriptions/${plan.id}/fee-consent`, {
        monthlyFee: offer.monthlyFee,
      }),
    end: () =>
      parent.put(`/enrollments/${enrollment.id}/end-month`, {
        endMonth: shiftMonth(day.slice(0, 7), 1),
      }),
    quit: () => parent.post(`/enrollments/${enrollment.id}/cancel`),
    refund: () =>
      paymentId &&
      coach.post(`/payments/${paymentId}/refunds`, {
        amount: 12_345,
        reason: 'Closed for a day',
      }),
  }[deed]();
  expect(answer?.status ?? 200, `${deed} on ${day}`).toBeLessThan(500);
  if (deed === 'transfer') family.transferred += bill.amount;
  if (deed === 'start' || deed === 'agree') family.consented = true;
}

test(
  "200 families over 14 months leave our books equal to the provider's, to the won",
  { timeout: 240_000 },
  async () => {
    const branch = await academy.addBranch(BANK);
    const coach = await academy.addAdmin(branch);
    const offers = [];
    for (let n = 0; n < 8; n++)
      offers.push(
        await academy.addClass(branch, {
          title: `Class ${n}`,
          monthlyFee: 120_000 + n * 7_777,
        }),
      );
    const families = await Promise.all(
      Array.from({ length: 200 }, async (_, n) => {
        const family = await enrolledFamily(academy, {
          at: { branch, coach, offer: offers[n % 8] },
        });
        Object.assign(family, {
          card: `card_${n}`,
          transferred: 0,
          consented: false,
        });
        await family[luck('plan', n) < 0.75 ? 'startAutopay' : 'pay'](
          family.card,
        );
        return family;
      }),
    );

    const feeOnThe1st = new Map();
    const noteFees = month =>
      offers.forEach(offer =>
        feeOnThe1st.set(offer.id + month, offer.monthlyFee),
      );
    noteFees('2027-01');
    for (const day of DAYS) {
      await families[0].skipTo(day);
      if (day.endsWith('-01')) noteFees(day.slice(0, 7));
      for (const offer of offers) {
        const step = draw(
          { 5_500: 0.02, '-3300': 0.02 },
          'fee',
          offer.title,
          day,
        );
        if (step)
          await changeFee(academy, offer, offer.monthlyFee + Number(step));
      }
      line.on.payOnce = troubleOn(day);
      await Promise.all([
        isDown(day) || academy.runJobs(),
        ...families.map(family => act(family, day)),
      ]);
    }
    line.on = {};
    await families[0].liveTo('2028-02-28');

    const charges = await academy.charges();
    const payments = await academy.sql`select * from payments`;
    const cardPayments = payments.filter(
      each => each.method !== 'bank_transfer',
    );
    const lines = rows =>
      rows.map(row => `${row.invoiceId} ${row.amount} ${row.status}`).sort();
    const sum = (rows, key) => rows.reduce((total, row) => total + row[key], 0);
    expect(
      lines(cardPayments.filter(each => each.declineReason !== 'not_sent')),
    ).toEqual(lines(charges));
    expect(
      sum(
        payments.filter(each => each.method === 'bank_transfer'),
        'amount',
      ),
    ).toBe(sum(families, 'transferred'));

    const charged = charges.filter(charge => charge.status === 'succeeded');
    expect(new Set(charged.map(charge => charge.invoiceId)).size).toBe(
      charged.length,
    );

    const invoices = await academy.sql`
    select i.*, e.class_id, e.status as seat, e.end_month
    from invoices i join enrollments e on e.id = i.enrollment_id order by month`;
    expect(
      sum(
        invoices.filter(each => each.paymentId),
        'amount',
      ),
    ).toBe(
      sum(
        payments.filter(each => each.status === 'succeeded' && !each.surplus),
        'amount',
      ),
    );
    expect(sum(payments, 'refunded')).toBe(
      sum(await academy.sql`select amount from refunds`, 'amount'),
    );
    expect(
      invoices.filter(
        each => each.amount !== feeOnThe1st.get(each.classId + each.month),
      ),
    ).toEqual([]);

    const renewed = new Set(
      payments.filter(each => each.subscriptionId).map(each => each.invoiceId),
    );
    for (const { enrollment, consented, invoice: first } of families) {
      const own = invoices.filter(each => each.enrollmentId === enrollment.id);
      const [{ seat, endMonth }] = own;
      const last =
        seat === 'cancelled' ? own.at(-1).month : (endMonth ?? '2028-02');
      expect(own.map(each => each.month)).toEqual(
        MONTHS.filter(month => month <= last),
      );
      if (!consented)
        expect(
          own.filter(
            each => renewed.has(each.id) && each.amount > first.amount,
          ),
        ).toEqual([]);
    }

    // The run met each kind of trouble.
    const [met] = await academy.sql`select
    (select count(*) from payments where decline_reason = 'insufficient_funds') as declines,
    (select count(*) from payments where decline_reason = 'not_sent') as unsent,
    (select count(*) from payments where surplus) as surplus,
    (select count(*) from notices where kind = 'autopay_given_up') as given_up,
    (select count(*) from notices where kind = 'fee_consent_needed') as rises,
    (select count(*) from enrollments where status = 'ended') as ended,
    (select count(*) from enrollments where status = 'cancelled') as cancelled`;
    for (const [kind, count] of Object.entries(met))
      expect(count, kind).toBeGreaterThan(2);
    expect(charged.length).toBeGreaterThan(1500);
  },
);
