import { grantDuty } from '@hoopbell/backend/services/staff/duties';
import { PDFDocument, PDFRawStream, decodePDFRawStream } from '@cantoo/pdf-lib';
import { beforeEach, describe, expect, test } from 'vitest';
import { openAcademy } from '../support/academy';
import { numberedNames } from '../support/records';
import { sharedAcademy } from '../support/sharedAcademy';
import { enrolledFamily } from '../support/tuition';

const academy = await sharedAcademy();
let family, parent, coach, invoicePath;
beforeEach(async () => {
  family = await enrolledFamily(academy);
  ({ parent, coach } = family);
  invoicePath = `/invoices/${family.invoice.id}`;
});

const claim = () => parent.put(`${invoicePath}/transfer-claim`);
const refund = ({ id }, amount, headers?) =>
  coach.post(
    `/payments/${id}/refunds`,
    { amount, reason: 'Moved away' },
    headers,
  );
const status = async (query = '') =>
  (await coach.get(`/branches/${family.branch.id}/payment-status${query}`))
    .body;

test('with no provider, a transfer is the way to pay', async () => {
  const bare = await openAcademy({
    adjust: ports => ({ ...ports, billing: undefined }),
  });
  try {
    const other = await enrolledFamily(bare);
    expect((await other.pay()).body.code).toBe('cards_unavailable');
    expect((await other.startAutopay()).body.code).toBe('cards_unavailable');
    expect((await other.record('bank_transfer')).body.payment).toMatchObject({
      amount: 160_000,
      recordedBy: 'Han Sangwoo',
    });
    expect(await other.seat()).toBe('active');
  } finally {
    await bare.close();
  }
});

describe('a claimed transfer', () => {
  test('bars cards until it is withdrawn, rejected or confirmed', async () => {
    await claim();
    expect(await family.notices(coach)).toEqual(['transfer_reported']);
    expect((await family.pay()).body.code).toBe('transfer_claimed');
    expect((await family.startAutopay()).body.code).toBe('transfer_claimed');
    expect(
      (await parent.delete(`${invoicePath}/transfer-claim`)).body.claimOpen,
    ).toBe(false);
    await claim();
    expect(
      (await coach.post(`${invoicePath}/transfer-claim/reject`)).body.claimOpen,
    ).toBe(false);
    await claim();
    expect((await family.record('bank_transfer')).body.invoice).toMatchObject({
      status: 'paid',
      claimOpen: false,
    });
    expect(await family.notices()).toEqual([
      'transfer_rejected',
      'payment_received',
    ]);
  });
});

describe('money for an invoice that is not owed', () => {
  test.each([
    ['paid', () => family.pay()],
    ['void', () => parent.post(`/enrollments/${family.enrollment.id}/cancel`)],
  ])('is a refund owed when the invoice is %s', async (standing, arrange) => {
    await arrange();
    expect((await family.record('cash')).body.code).toBe('nothing_owed');
    const { payment } = (await family.record('bank_transfer')).body;
    expect((await status()).classes[0].open).toMatchObject([
      { status: standing, refundOwed: 160_000 },
    ]);
    await refund(payment, 160_000);
    expect((await status()).classes[0].open).toEqual([]);
    expect((await family.latestInvoice()).status).toBe(standing);
  });

  test('pays the invoice when the first payment is refunded instead', async () => {
    const card = (await family.pay()).body.payment;
    const transfer = (await family.record('bank_transfer')).body.payment;
    await refund(card, 160_000);
    expect(await family.latestInvoice()).toMatchObject({
      status: 'paid',
      paymentId: transfer.id,
    });
    expect((await status()).classes).toMatchObject([
      { collected: 160_000, open: [] },
    ]);
  });

  test('is not made up by a double tap or by two administrators', async () => {
    await Promise.all(
      [1, 2].map(() => family.record('bank_transfer', { key: 'a' })),
    );
    expect(
      (await family.record('bank_transfer', { onlyIfOwed: true })).status,
    ).toBe(409);
    expect(await family.list('/payments')).toHaveLength(1);
  });

  test('is a refund owed when a card charge in doubt turns out to have paid', async () => {
    await family.pay('test_lost_reply');
    expect((await family.record('bank_transfer')).body.payment.surplus).toBe(
      true,
    );
  });
});

test('refunds add up to the payment and no further, each with its reason and author', async () => {
  const { payment } = (await family.pay()).body;
  for (const amount of [0, -1, 1.5, '1,00', 'some'])
    expect((await refund(payment, amount)).body.fields.amount).toBe(
      'Enter an amount in won, like 30,000.',
    );
  await Promise.all(
    [1, 2].map(() => refund(payment, '60,000원', { 'idempotency-key': 'a' })),
  );
  expect((await family.latestInvoice()).status).toBe('paid');
  expect((await refund(payment, 100_001)).body.fields.amount).toBe(
    'At most ₩100,000 can be refunded.',
  );

  const answers = await Promise.all([1, 2].map(() => refund(payment, 100_000)));
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 422]);
  expect((await family.latestInvoice()).status).toBe('refunded');
  expect(
    (await parent.get(`/payments/${payment.id}`)).body.refunds,
  ).toMatchObject([
    { amount: 60_000, reason: 'Moved away', recordedBy: 'Han Sangwoo' },
    { amount: 100_000 },
  ]);
});

test('an administrator cannot refund their own payment to another branch', async () => {
  const { payment } = (await family.pay()).body;
  const elsewhere = await academy.addBranch();
  await grantDuty(academy.db, parent.id, elsewhere.id, 'manager');
  coach = await parent.signIn();
  expect((await refund(payment, 1000)).status).toBe(404);
});

test('a family is reminded once a day at most', async () => {
  const remind = async () =>
    (await coach.post(`${invoicePath}/reminders`)).status;
  expect((await Promise.all([remind(), remind()])).sort()).toEqual([200, 409]);
  await family.skipTo('2027-01-22');
  expect(await remind()).toBe(200);
  expect(await family.notices()).toEqual([
    'invoice_reminder',
    'invoice_reminder',
  ]);
});

test('payment status sets collected against billed, and leads to everyone who owes', async () => {
  await refund((await family.pay()).body.payment, 10_000);
  const names = numberedNames(32);
  for (const name of names) await enrolledFamily(academy, { at: family, name });
  await enrolledFamily(academy, { at: family, startMonth: '2027-03' });

  const { classes, otherMonths } = await status();
  expect(classes).toMatchObject([
    {
      billed: 33 * 160_000,
      collected: 150_000,
      refunded: 10_000,
      owed: 32 * 160_000,
      openCount: 32,
    },
  ]);
  expect(classes[0].open).toHaveLength(3);
  expect(otherMonths).toEqual([{ month: '2027-03', openCount: 1 }]);

  const path = `/classes/${family.academyClass.id}/invoices?status=open`;
  const first = (await coach.get(path)).body;
  const second = (await coach.get(`${path}&cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map(row => row.childName)).toEqual(
    names,
  );
});

test('the CSV opens in Korean Excel with no cell read as a formula', async () => {
  const { payment } = (await family.record('cash')).body;
  await academy.sql`update children set name = '=1+1,"민준"' where id = ${family.child.id}`;
  await academy.sql`update parents set name = '@이지영' where id = ${parent.id}`;
  const { body } = await coach.get(
    `/branches/${family.branch.id}/payment-status/csv`,
    undefined,
    { 'accept-language': 'ko' },
  );
  expect(Buffer.from(body.base64, 'base64').toString().split('\r\n')).toEqual([
    '\ufeff수강 월,수업,수강생,보호자,연락처,상태,금액,수납액,환불,환불 예정,납부 방법,납부일,영수증 번호,총 입금액,총 환불액,결손 처리,입출금 내역,남은 금액,예치금 사용,예치금 적립',
    `2027년 1월,Tigers (목 16:00),"'=1+1,""민준""",'@이지영,${parent.phone},납부 완료,160000,160000,0,0,현금,2027-01-21,${payment.number},160000,0,0,2027-01-21 현금 160000,0,0,0`,
    '',
  ]);
});

test("a receipt's PDF carries a glyph for each Hangul syllable, and runs on to more pages", async () => {
  const other = await enrolledFamily(academy, { at: family, name: '김똠쀍' });
  const { payment } = (await other.pay()).body;
  for (let count = 0; count < 8; count++) await refund(payment, 1000);
  const pdf = await PDFDocument.load(
    (await other.parent.get(`/payments/${payment.id}/pdf`)).body.base64,
  );
  const streams = pdf.context
    .enumerateIndirectObjects()
    .filter(([, object]) => object instanceof PDFRawStream)
    .map(([, stream]) => Buffer.from(decodePDFRawStream(stream).decode()))
    .join('');
  // The fonts' maps from glyph to character; glyph 0 is the empty box.
  for (const syllable of '김똠쀍')
    expect(streams).toMatch(
      new RegExp(
        `<(?!0000)\\w{4}> <${syllable.codePointAt(0).toString(16)}>`,
        'i',
      ),
    );
  expect(pdf.getPageCount()).toBe(2);
});

test.each(['pdf', 'csv'])(
  'an account gets twenty of %s a minute',
  async kind => {
    const { payment } = (await family.pay()).body;
    const path = {
      pdf: `/payments/${payment.id}/pdf`,
      csv: `/branches/${family.branch.id}/payment-status/csv`,
    }[kind];
    const answers = await Promise.all(
      Array.from({ length: 21 }, () => coach.get(path)),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([
      ...Array(20).fill(200),
      429,
    ]);
    await academy.advance(61_000);
    expect((await coach.get(path)).status).toBe(200);
  },
);
