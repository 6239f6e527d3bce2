import { after, DAY } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { clientFor } from '../support/http';
import { firstRelease } from '../support/release';
import { sharedAcademy } from '../support/sharedAcademy';

const { now, accounts } = firstRelease;

// As 1.0.0 would have stored it, had every class been retired and every report rejected.
const dump = `${firstRelease.dump}
  update public.classes set active = false, meets_until = '2026-12-31';
  insert into public.notices (parent_id, kind, data, created_at)
  select (select id from public.parents limit 1), 'transfer_rejected', jsonb_build_object('invoiceId', id), '${now}'
  from public.invoices where status = 'unpaid';`;
const academy = await sharedAcademy({ release: { ...firstRelease, dump } });
const coach = clientFor(academy.url, accounts[0].accessToken);

async function ledgerOf(month, status) {
  const [{ id }] = await academy.sql`
    select id from invoices i where month = ${month} and status = ${status}
      and not exists (select from payments where invoice_id = i.id and (surplus or refunded > 0))`;
  return (await coach.get(`/invoices/${id}/ledger`)).body;
}

test('a month paid for a class that 1.0.0 retired before it is a refund owed', async () => {
  const january = await ledgerOf('2027-01', 'paid');
  expect(january).toMatchObject({ status: 'paid', refundOwed: january.amount });
  expect((await ledgerOf('2026-12', 'paid')).refundOwed).toBe(0);
});

test('a rejection under 1.0.0 counts as the first', async () => {
  expect(await ledgerOf('2027-01', 'unpaid')).toMatchObject({
    rejectedAt: new Date(now).toISOString(),
    graceUntil: after(now, 3 * DAY).toISOString(),
  });
});
