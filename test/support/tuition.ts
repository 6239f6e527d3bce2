import { recordFeeChange } from '@hoopbell/backend/services/tuition/fees';
import { seoulMonth } from '@hoopbell/domain';

export const BANK = {
  bankName: 'Shinhan Bank',
  bankAccount: '110-123-456789',
  bankHolder: 'HoopBell Gangnam',
};

/**
 * The line between the server and local billing. Setting `line.on.payOnce = (send, ...args) => ...`
 * lets a test delay, drop or answer a call itself. Hand `adjust` to the academy.
 */
export function providerLine() {
  const line = {
    on: {},
    adjust: ports => ({
      ...ports,
      billing: Object.fromEntries(
        Object.entries(ports.billing).map(([name, real]) => [
          name,
          async (...args) =>
            line.on[name]
              ? line.on[name](() => real(...args), ...args)
              : real(...args),
        ]),
      ),
    }),
    cut(name) {
      line.on[name] = () =>
        Promise.reject(new Error('No route to the provider'));
    },
    /** Keeps charges on their way until released. */
    holdCharges() {
      let release;
      const released = new Promise(resolve => (release = resolve));
      const reached = new Promise(resolve => {
        line.on.payOnce = send => {
          resolve();
          return released.then(send);
        };
      });
      return { reached, release };
    },
  };
  return line;
}

export const changeFee = (academy, academyClass, to) =>
  academy.db.transaction().execute(async trx => {
    await trx
      .updateTable('classes')
      .set({ monthlyFee: to })
      .where('id', '=', academyClass.id)
      .execute();
    await recordFeeChange(academy.context, trx, academyClass.id, {
      from: academyClass.monthlyFee,
      to,
    });
    academyClass.monthlyFee = to;
  });

/** A family with a pending enrollment and its invoice, at a new branch unless `at` gives `{branch, coach, academyClass}`. */
export async function enrolledFamily(
  academy,
  { at = undefined, name = 'Minjun', startMonth = undefined } = {},
) {
  const branch =
    at?.branch ?? (await academy.addBranch({ ...BANK, phone: '02-555-0123' }));
  const coach = at?.coach ?? (await academy.addAdmin(branch));
  const academyClass = at?.academyClass ?? (await academy.addClass(branch));
  const parent = await academy.addParent(branch);
  const child = await academy.addChild(parent, { name });
  const { enrollment, invoice } = (
    await parent.post('/enrollments', {
      childId: child.id,
      classId: academyClass.id,
      startMonth: startMonth ?? seoulMonth(academy.context.clock.now()),
    })
  ).body;
  const list = async path => (await parent.get(path)).body.items;
  const keyed = key => (key ? { 'idempotency-key': key } : {});

  const family = {
    branch,
    coach,
    academyClass,
    parent,
    child,
    enrollment,
    invoice,
    list,
    pay: (cardToken = 'test_ok', { key = undefined, id = invoice.id } = {}) =>
      parent.post(`/invoices/${id}/pay`, { cardToken }, keyed(key)),
    startAutopay: (cardToken = 'test_ok', { key = undefined, ...rest } = {}) =>
      parent.post(
        `/enrollments/${enrollment.id}/autopay`,
        { cardToken, ...rest },
        keyed(key),
      ),
    record: (method, { key = undefined, id = invoice.id, ...rest } = {}) =>
      coach.post(
        `/invoices/${id}/manual-payment`,
        { method, ...rest },
        keyed(key),
      ),
    seat: async () => (await list('/enrollments'))[0].status,
    subscription: async () => (await list('/subscriptions'))[0],
    latestInvoice: async () => (await list('/invoices'))[0],
    /** Like '2027-01 paid 160000', oldest first. */
    invoices: async () =>
      (await list('/invoices'))
        .map(each => `${each.month} ${each.status} ${each.amount}`)
        .reverse(),
    /** The statuses of the family's charges, as the provider saw them. */
    async charges() {
      const ids = (await list('/invoices')).map(each => each.id);
      return (await academy.charges())
        .filter(charge => ids.includes(charge.invoiceId))
        .map(charge => charge.status);
    },
    notices: async (account = parent) =>
      (
        await academy.sql`select kind from notices where parent_id = ${account.id} order by id`
      ).map(notice => notice.kind),
    /** Moves to a day or minute in Seoul without running any due work. */
    async skipTo(when) {
      await academy.setClock(
        `${when}${when.includes('T') ? '' : 'T09:00'}:00+09:00`,
      );
      await Promise.all([parent.signIn(), coach.signIn()]);
    },
    async liveTo(when) {
      await family.skipTo(when);
      await academy.runJobs();
    },
  };
  return family;
}
