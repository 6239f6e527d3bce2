import { PDFDocument } from '@cantoo/pdf-lib';
import { receiptFacts } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { familyWithBooks } from '../support/books';
import { sharedAcademy } from '../support/sharedAcademy';
import { rowsIn } from '../support/sheets';

const academy = await sharedAcademy();

test("a receipt carries the business's name, number and representative", async () => {
  const family = await familyWithBooks(academy);
  const owner = await academy.addAdmin(family.branch, { duty: 'owner' });
  await owner.put('/academy', {
    businessName: '훕벨 스포츠',
    registrationNumber: '1234567890',
    representative: '백승호',
  });
  const receipt = (
    await family.parent.get(`/payments/${(await family.transfer()).id}`)
  ).body;
  expect(receiptFacts(receipt, 'ko').slice(-3)).toEqual([
    { label: '상호', value: '훕벨 스포츠' },
    { label: '사업자등록번호', value: '123-45-67890' },
    { label: '대표자', value: '백승호' },
  ]);
});

test("a year's statement goes by the day paid, less refunds, and counts credit for the child whom it paid for", async () => {
  const family = await familyWithBooks(academy);
  await family.send(60_000, family.invoice.id, { paidOn: '2026-12-30' });
  await family.refund(await family.send(100_000), 10_000);
  await family.send(25_000);
  await family.addSibling();
  expect(
    (await family.list('/year-statements')).map(
      each => `${each.year} ${each.childName} ${each.amount}`,
    ),
  ).toEqual(['2027 Minjun 90000', '2027 Seoyeon 25000', '2026 Minjun 60000']);

  const fetchPdf = (year, childId = family.child.id) =>
    family.parent.get(
      `/families/${family.parent.id}/year-statements/${childId}?year=${year}`,
    );
  const { body } = await fetchPdf(2027);
  expect(body.name).toBe('hoopbell-tuition-2027-Minjun.pdf');
  expect((await PDFDocument.load(body.base64)).getPageCount()).toBe(1);
  const stranger = await familyWithBooks(academy);
  await stranger.transfer();
  for (const refused of [
    await fetchPdf(2025),
    await fetchPdf(2027, stranger.child.id),
  ])
    expect(refused.body.code).toBe('nothing_paid_that_year');
});

test('the export has each movement on its day, and marks cash receipts by the whole sale', async () => {
  const family = await familyWithBooks(academy);
  const { coach, branch, invoice, booksPath } = family;
  await family.undo('payments', await family.send(5000));
  const part = await family.send(60_000, invoice.id, {
    method: 'cash',
    paidOn: '2027-01-18',
  });
  await family.send(100_000, invoice.id, {
    method: 'card_terminal',
    paidOn: '2027-01-18',
  });
  const cheap = await family.addSibling({ monthlyFee: 90_000 });
  await family.send(90_000, cheap.invoice.id, { paidOn: '2027-01-19' });
  await family.addSibling({ name: 'Jiho', monthlyFee: 50_000 });
  await family.addSibling({ name: '=Yuna', monthlyFee: 50_000 });
  await coach.post(`${booksPath}/payments`, {
    method: 'bank_transfer',
    amount: 100_000,
    paidOn: '2027-01-20',
  });
  await family.refund(part, 20_000);

  const { body: file } = await coach.get(
    `/branches/${branch.id}/cash-book/file?period=2027-01`,
  );
  const [header, ...rows] = rowsIn(file);
  const columns = ['Date', 'In', 'Out', 'Cash receipt', 'Issue by'].map(name =>
    header.indexOf(name),
  );
  expect(rows.map(row => columns.map(at => row[at]))).toEqual([
    ['2027-01-18', 60_000, '', 'Needed', '2027-01-23'],
    ['2027-01-18', 100_000, '', '', ''],
    ['2027-01-19', 90_000, '', '', ''],
    ['2027-01-20', 100_000, '', 'Needed', '2027-01-25'],
    ['2027-01-21', '', 20_000, 'Cancel this much', ''],
  ]);
  expect(rowsIn(file, 1).at(-1).slice(-3)).toEqual([350_000, 20_000, 330_000]);
  expect(
    (
      await coach.get(`/branches/${branch.id}/cash-book?month=2027-01`)
    ).body.items.at(-1),
  ).toEqual({
    day: '2027-01-18',
    received: 160_000,
    returned: 0,
    movements: 2,
    cashReceipts: 1,
  });
  expect(
    (await coach.get(`/branches/${branch.id}/audit`)).body.items[0].action,
  ).toBe('cashBook.exported');
});
