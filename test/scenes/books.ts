import { tuitionWords } from '@hoopbell/domain';
import { booksText } from '../../mobile/src/i18n/books';
import { commonText } from '../../mobile/src/i18n/common';
import { homeText } from '../../mobile/src/i18n/home';
import { ledgerText } from '../../mobile/src/i18n/ledger';
import { pricesText } from '../../mobile/src/i18n/prices';
import { sessionsText } from '../../mobile/src/i18n/sessions';
import { tuitionText } from '../../mobile/src/i18n/tuition';
import { NOW } from '../support/academy';
import { payByCard } from '../support/card';
import { confirm, tap, underMore } from './stage';

const NAMES = {
  en: {
    sibling: 'Seoyeon Montgomery',
    pupil: 'Kim Minjun',
    sister: 'Kim Seoyeon',
    classes: ['Tigers', 'First Bounce'],
    bank: 'Shinhan Bank',
    uniform: 'Uniform',
    shuttle: 'Shuttle fee',
  },
  ko: {
    sibling: '남궁서연',
    pupil: '김민준',
    sister: '김서연',
    classes: ['타이거즈', '첫 드리블'],
    bank: '신한은행',
    uniform: '유니폼',
    shuttle: '차량비',
  },
};

/** Enrolls a family's two children at a branch with a sibling discount and a due day, and gives their invoices. */
async function enrollBoth({ academy, language }, parent, desk) {
  const { classes, bank } = NAMES[language];
  const branch = { id: parent.currentBranchId };
  await academy.sql`update branches set bank_name = ${bank}, bank_account = '000-000-000100', bank_holder = 'HoopBell ' || name where id = ${branch.id}`;
  await desk.put(`/branches/${branch.id}/pricing`, {
    siblingPercent: 10,
    dueDay: 25,
  });
  const invoices = [];
  for (const [at, child] of (
    await parent.get('/children')
  ).body.items.entries()) {
    const { id: classId } = await academy.addClass(branch, {
      title: classes[at],
      monthlyFee: 160_000 - at * 20_000,
    });
    const { body } = await parent.post('/enrollments', {
      childId: child.id,
      classId,
      startMonth: '2027-01',
    });
    invoices.push(body.invoice);
  }
  await academy.sql`update enrollments set status = 'active' where id = any(${invoices.map(each => each.enrollmentId)})`;
  return invoices;
}

/** The parent owes for two children, less what she paid too much in December. */
async function owingForTwo(stage) {
  const { academy, account, language } = stage;
  const desk = await academy.addAdmin({ id: account.currentBranchId });
  await academy.addChild(account, {
    name: NAMES[language].sibling,
    birthDate: '2018-04-02',
  });
  const [{ enrollmentId }] = await enrollBoth(stage, account, desk);
  const { id } = await academy.insert('invoices', {
    enrollmentId,
    month: '2026-12',
    amount: 160_000,
    createdAt: NOW,
  });
  await desk.post(`/invoices/${id}/manual-payment`, { amount: 180_000 });
}

/** A family at the manager's branch, which has paid so much towards its elder child's invoice. */
const paying = (amount, then?) => async stage => {
  const { academy, account, language } = stage;
  const { pupil, sister, uniform, shuttle } = NAMES[language];
  const parent = await academy.addParent(
    { id: account.adminBranchId },
    language === 'ko' ? { name: '이지영' } : {},
  );
  await academy.addChild(parent, { name: pupil });
  await academy.addChild(parent, { name: sister, birthDate: '2018-04-02' });
  const [{ id, enrollmentId }] = await enrollBoth(stage, parent, account);
  await account.post(`/invoices/${id}/adjustments`, {
    amount: 30_000,
    reason: uniform,
  });
  await account.post(`/enrollments/${enrollmentId}/standing-lines`, {
    amount: 20_000,
    reason: shuttle,
  });
  await account.post(`/invoices/${id}/manual-payment`, {
    method: 'voucher',
    amount,
  });
  await then?.(account, `/invoices/${id}`, parent);
};
const paidTwice = paying(190_000, (desk, path) =>
  desk.post(`${path}/manual-payment`, {}),
);
const leftOverpaid = paying(350_000, (_desk, _path, parent) =>
  parent.post('/me/deletion', { password: parent.password }),
);

/** Gives the address of the receipt of a family that is billed only from February. */
async function paidAhead({ academy, account, language }) {
  const { pupil, sister } = NAMES[language];
  const branch = { id: account.adminBranchId };
  const parent = await academy.addParent(branch);
  const academyClass = await academy.addClass(branch);
  for (const name of [pupil, sister])
    await academy.addEnrollment(
      await academy.addChild(parent, { name }),
      academyClass,
      { startMonth: '2027-02' },
    );
  const { body } = await account.post(
    `/branches/${branch.id}/books/${parent.id}/payments`,
    { method: 'cash', amount: 320_000 },
  );
  return `${academy.url}/app/receipt?paymentId=${body.payment.id}`;
}

const status = tap(sessionsText, 'unpaid');
const search = ({ phone, say, language }) =>
  phone.fill(
    say(ledgerText, 'search'),
    language === 'ko' ? 'ㄱㅁㅈ' : 'minjun',
  );
const results = ({ phone, say }) =>
  phone.button(say(commonText, 'nextMonth')).waitFor({ state: 'detached' });
const toInvoice = [
  status,
  search,
  results,
  ({ phone, language }) => phone.tap(new RegExp(`^${NAMES[language].pupil}`)),
];
const type =
  (label, text) =>
  ({ phone, language }) =>
    phone.fill(tuitionWords(language)(label), text);
const reason = ({ phone, say }) =>
  phone.fill(say(ledgerText, 'reason'), 'Agreed');
const switchOn =
  key =>
  ({ phone, say }) =>
    phone.role('checkbox', say(pricesText, key)).check();
const payAll = tap(tuitionText, 'payAll');

export const booksScenes = [
  { name: 'home-pay-all', as: 'newcomer', arrange: owingForTwo },
  {
    name: 'pay-all',
    as: 'newcomer',
    arrange: owingForTwo,
    steps: [payAll],
    reads: true,
    commit: [tap(tuitionText, 'sent')],
    success: 'The branch is confirming your transfer',
  },
  {
    name: 'pay-all-receipt',
    as: 'newcomer',
    arrange: owingForTwo,
    steps: [
      payAll,
      tap(tuitionText, 'payOnce'),
      ({ phone }) => payByCard(phone),
      ({ phone, say }) => phone.text(say(tuitionText, 'paid')).waitFor(),
    ],
    success: 'Payment complete',
  },
  {
    name: 'payment-status-search',
    as: 'newAdmin',
    arrange: paying(100_000),
    steps: [status, search, results],
  },
  {
    name: 'remind-all',
    as: 'newAdmin',
    arrange: paying(100_000),
    steps: [status],
    commit: [tap(ledgerText, 'remindAll', { count: 1 })],
    success: '1 family reminded',
  },
  {
    name: 'invoice-part-paid',
    as: 'newAdmin',
    arrange: paying(100_000),
    steps: toInvoice,
  },
  {
    name: 'adjust-invoice',
    as: 'newAdmin',
    arrange: paying(100_000),
    steps: [...toInvoice, tap(booksText, 'adjust'), type('amount', '100000')],
    commit: [reason, confirm('Adjust the amount')],
    success: 'The invoice is adjusted',
  },
  {
    name: 'former-member-refund',
    as: 'newAdmin',
    arrange: leftOverpaid,
    steps: [status, toInvoice.at(-1)],
  },
  {
    name: 'former-member-credit',
    as: 'newAdmin',
    arrange: leftOverpaid,
    steps: [status, toInvoice.at(-1), tap(booksText, 'familyBooks')],
  },
  {
    name: 'undo-adjustment',
    as: 'newAdmin',
    arrange: paying(350_000),
    steps: [
      ...toInvoice,
      tap(booksText, 'undo_adjustment'),
      ({ phone }) => phone.page.getByRole('dialog').waitFor(),
    ],
    commit: [reason, confirm('Undo adjustment')],
    success: 'The record is corrected',
  },
  {
    name: 'invoice-refund-owed',
    as: 'newAdmin',
    arrange: paidTwice,
    steps: toInvoice,
    commit: [tap(booksText, 'convert'), confirm('Keep as credit')],
    success: 'The refund is now credit',
  },
  {
    name: 'family-books',
    as: 'newAdmin',
    arrange: paying(350_000),
    steps: [...toInvoice, tap(booksText, 'familyBooks')],
    reads: true,
    commit: [tap(booksText, 'refundCredit'), reason, confirm('Refund credit')],
    success: 'Refund recorded',
  },
  {
    name: 'family-payment',
    as: 'newAdmin',
    arrange: paying(100_000),
    steps: [
      ...toInvoice,
      tap(booksText, 'familyBooks'),
      tap(ledgerText, 'recordPayment'),
      ({ phone, say }) => phone.fill(say(booksText, 'amountReceived'), '25만'),
    ],
    commit: [confirm('Record payment')],
    success: 'Payment recorded',
  },
  {
    name: 'receipt-paid-ahead',
    as: 'newAdmin',
    arrange: paidAhead,
    steps: [
      ({ phone, arranged }) => phone.page.goto(arranged),
      ({ phone, language }) =>
        phone.text(tuitionWords(language)('paidAhead')).waitFor(),
    ],
  },
  {
    name: 'credits',
    as: 'newAdmin',
    arrange: paying(350_000),
    steps: [status, tap(booksText, 'credits')],
    reads: true,
  },
  {
    name: 'standing-lines',
    as: 'newAdmin',
    arrange: paying(100_000),
    steps: [...toInvoice, tap(pricesText, 'standing')],
    reads: true,
    commit: [
      tap(pricesText, 'add'),
      type('amount', '5000'),
      reason,
      confirm('Save'),
    ],
    success: 'The monthly price is changed',
  },
  {
    name: 'prices',
    as: 'admin',
    steps: underMore(pricesText, 'menuHint'),
    reads: true,
  },
  {
    name: 'prices-preview',
    as: 'admin',
    steps: [
      ...underMore(pricesText, 'menuHint'),
      ...['dueDay', 'prorate', 'sibling'].map(switchOn),
    ],
    commit: [tap(commonText, 'save')],
    success: 'Prices saved',
  },
  {
    name: 'autopay-discounted',
    as: 'newcomer',
    async arrange(stage) {
      await owingForTwo(stage);
      const { items } = (await stage.account.get('/enrollments')).body;
      for (const { id } of items)
        await stage.account.post(`/enrollments/${id}/autopay`, {
          cardToken: 'test_ok',
        });
    },
    steps: [tap(homeText, 'Subscriptions')],
  },
];
