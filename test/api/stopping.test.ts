import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { sharedAcademy } from '../support/sharedAcademy';
import { enrolledFamily, providerLine } from '../support/tuition';

const line = providerLine();
const academy = await sharedAcademy({ adjust: line.adjust });

test('a stopping server records a charge whose payer has hung up', async () => {
  const family = await enrolledFamily(academy);
  const { reached, release } = line.holdCharges();
  const caller = new AbortController();
  fetch(`${academy.url}/invoices/${family.invoice.id}/pay`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${family.parent.accessToken}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ cardToken: 'test_ok' }),
    signal: caller.signal,
  }).catch(() => {});
  await reached;
  caller.abort();

  // The provider answers well after the last connection has closed.
  await Promise.all([academy.restart(), setTimeout(500).then(release)]);
  expect(await family.invoices()).toEqual(['2027-01 paid 160000']);
});
