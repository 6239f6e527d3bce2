import {
  familyCredit,
  isOwedBack,
  money,
  owedBack,
} from '@hoopbell/backend/services/tuition/balances';
import { checking } from '@hoopbell/backend/services/tuition/invoices';
import { invoiceLines } from '@hoopbell/backend/services/tuition/lines';
import { billsOf, isOwed, totalOf } from '@hoopbell/domain';
import { deepStrictEqual } from 'node:assert';
import { expectDerivedColumns } from './derived';
import { familyAtDesk } from './desk';

/**
 * Holds every family's books to the bank's: money in less money out is what was billed and
 * stands, less what is owed, plus credit and refunds owed. The left side and the bills are
 * added up from the bare records here, and the rest is what the server works out.
 */
export async function expectBalancedBooks(academy) {
  await expectDerivedColumns(academy);
  const invoices = await academy.sql`
    select i.id, i.status, i.amount, ${invoiceLines} as lines, m.*, ch.family_id, c.branch_id,
      ${familyCredit} as credit, ${checking} as checking,
      (select coalesce(sum(amount - refunded), 0) from payments where invoice_id = i.id and status = 'succeeded') as banked
    from invoices i join enrollments e on e.id = i.enrollment_id
    join children ch on ch.id = e.child_id join classes c on c.id = e.class_id, lateral ${money} m`;
  const none = (fault, rows) =>
    deepStrictEqual({ [fault]: rows }, { [fault]: [] });

  none(
    'amount is not its lines',
    invoices.filter(each => each.amount !== totalOf(each.lines)),
  );
  none(
    'status is not its balance',
    invoices.filter(each => isOwed(each) !== each.owed > 0),
  );
  none(
    'holds less than nothing',
    invoices.filter(
      each => Math.min(each.held, each.kept, each.owedBack, each.credit) < 0,
    ),
  );
  none(
    'owed beside credit',
    invoices.filter(each => each.owed > 0 && each.credit > 0 && !each.checking),
  );
  const listed =
    await academy.sql`select id, ${owedBack} as owed_back from invoices i where ${isOwedBack}`;
  const refundOwed = new Map(listed.map(each => [each.id, each.owedBack]));

  for (const bill of billsOf(invoices)) {
    const sum = figure => bill.reduce((total, each) => total + figure(each), 0);
    const givenUp = sum(each => each.refunded + each.collected - each.kept);
    const billed =
      sum(each => (each.status === 'void' ? 0 : totalOf(each.lines))) - givenUp;
    const owedToThem =
      bill[0].credit + sum(each => refundOwed.get(each.id) ?? 0);
    if (
      sum(each => each.banked) !==
      billed - sum(each => each.owed) + owedToThem
    )
      none('out of balance', bill);
  }
}

/** A family at the desk, with the ways to take any amount from it. */
export async function familyWithBooks(academy, options = {}) {
  const family = await familyAtDesk(academy, options);
  const { parent, coach, branch, invoice } = family;
  const booksPath = `/branches/${branch.id}/books/${parent.id}`;
  const books = async () => (await coach.get(booksPath)).body;

  return Object.assign(family, {
    booksPath,
    billPath: `/families/${parent.id}/bills/${branch.id}`,
    books,
    credit: async () => (await books()).credit,
    /** Gives the payment. */
    send: async (amount, id = invoice.id, more = {}) =>
      (await family.record('bank_transfer', { id, amount, ...more })).body
        .payment,
    adjust: (amount, id = invoice.id, reason = 'Goodwill', kind?) =>
      coach.post(`/invoices/${id}/adjustments`, { amount, reason, kind }),
    setPrices: prices => coach.put(`/branches/${branch.id}/pricing`, prices),
    /** Like '2027-01 Minjun 160000 60000': the amount, then the balance. */
    balances: async () =>
      (await family.list('/invoices'))
        .map(
          each =>
            `${each.month} ${each.childName} ${each.amount} ${each.balance}`,
        )
        .sort(),

    /** Enrolls another child, in a new class unless one is given. */
    async addSibling({
      name = 'Seoyeon',
      monthlyFee = 140_000,
      academyClass = undefined,
      startMonth = invoice.month,
    } = {}) {
      const child = await academy.addChild(parent, { name });
      const taken =
        academyClass ??
        (await academy.addClass(branch, { title: 'First Bounce', monthlyFee }));
      const { body } = await parent.post('/enrollments', {
        childId: child.id,
        classId: taken.id,
        startMonth,
      });
      return { child, academyClass: taken, ...body };
    },
  });
}
