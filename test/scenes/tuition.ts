import { sessionsText } from '../../mobile/src/i18n/sessions';
import { autopayText } from '../../mobile/src/i18n/autopay';
import { correctionsText } from '../../mobile/src/i18n/corrections';
import { homeText } from '../../mobile/src/i18n/home';
import { ledgerText } from '../../mobile/src/i18n/ledger';
import { tuitionText } from '../../mobile/src/i18n/tuition';
import { NOW } from '../support/academy';
import { payByCard } from '../support/card';
import { confirm, tab, tap, withAClass } from './stage';

const pay = ({ phone, say }) => phone.tap(say(tuitionText, 'pay'));
const history = [tap(homeText, 'Payments'), tab(tuitionText, 'history')];
const subscriptions = tap(homeText, 'Subscriptions');
const status = tap(sessionsText, 'unpaid');
const first =
  name =>
  ({ phone }) =>
    phone.role('button', name).first().click();
const receipt = first(/(Receipt|영수증)$/);
const toClass = [status, first(/ · .* \d\d:\d\d .*(₩|원)/)];
const toInvoice = [...toClass, first(/(Paid|납부 완료)$/)];

const card = ({ phone }) => payByCard(phone);

async function unpaidSeat({ academy, account, language }) {
  const [child] = (await account.get('/children')).body.items;
  const { id: classId } = await academy.addClass(
    { id: account.currentBranchId },
    { title: language === 'ko' ? '타이거즈' : 'Tigers' },
  );
  await account.post('/enrollments', {
    childId: child.id,
    classId,
    startMonth: '2027-01',
  });
}

/** The latest renewal has failed twice, and the class has gone up in price. */
const troubledSubscription = ({ academy, account }) => academy.sql`
  with latest as (
    select id, invoice_id from payments where parent_id = ${account.id} and method = 'autopay'
    order by number desc limit 1),
  declined as (
    update payments set status = 'failed', decline_reason = 'expired_card' where id in (select id from latest)),
  failed as (
    update invoices set status = 'failed', payment_id = null, paid_at = null
    where id in (select invoice_id from latest) returning enrollment_id),
  subscription as (
    update subscriptions set status = 'past_due', failure_count = 2, next_charge_date = '2027-01-23'
    where enrollment_id in (select * from failed))
  update classes set monthly_fee = monthly_fee + 15000
  where id in (select class_id from enrollments where id in (select * from failed))`;

async function partRefund({ academy, account, language }) {
  const [payment] =
    await academy.sql`select id from payments where parent_id = ${account.id} order by number desc`;
  const korean = language === 'ko';
  const coach = await academy.addAdmin(
    { id: account.currentBranchId },
    korean ? { name: '정대현' } : {},
  );
  await coach.post(`/payments/${payment.id}/refunds`, {
    amount: 20_000,
    reason: korean ? '체육관 공사로 1회 휴강' : 'Gym closed for repairs',
  });
}

const sheet = ({ phone }) => phone.page.getByRole('dialog').waitFor();

/** Every payment came by transfer, so whichever is opened can be undone. */
const paidByTransfer = ({ academy, account }) => academy.sql`
  update payments set method = 'bank_transfer', recorded_by = ${account.id}
  where method = 'card_once' and status = 'succeeded'`;

/** The family's report was rejected, and it may have made another. */
const rejected =
  ({ again }) =>
  ({ academy, account }) => academy.sql`
    update invoices set claim_open = ${again}, claimed_at = ${NOW}, rejected_at = ${NOW},
      grace_until = ${NOW}::timestamptz + interval '3 days'
    where status = 'unpaid' and enrollment_id in (
      select e.id from enrollments e join children ch on ch.id = e.child_id where ch.family_id = ${account.id})`;

const giveReason = ({ phone, say, language }) =>
  phone.fill(
    say(ledgerText, 'reason'),
    language === 'ko' ? '다른 학생 입금을 잘못 입력' : 'Wrong child',
  );

const toDebt = [status, first(/(Unpaid|미납)$/)];
const toReceipt = [...toInvoice, receipt];

/** Presses one of the corrections' buttons, and confirms its sheet. */
const correct = key => [
  tap(correctionsText, key),
  giveReason,
  tap(correctionsText, key),
  ({ phone }) => phone.page.getByRole('dialog').waitFor({ state: 'detached' }),
];

export const tuitionScenes = [
  { name: 'pay', as: 'parent', steps: [pay], reads: true },
  {
    name: 'pay-card',
    as: 'newcomer',
    arrange: unpaidSeat,
    steps: [
      pay,
      tap(tuitionText, 'payOnce'),
      ({ phone }) => phone.page.getByRole('dialog').waitFor(),
    ],
    commit: [card],
    success: 'Payment complete',
  },
  { name: 'payments', as: 'parent', steps: history.slice(0, 1), reads: true },
  { name: 'payments-empty', as: 'newcomer', steps: history },
  {
    name: 'receipt',
    as: 'parent',
    arrange: partRefund,
    steps: [...history, receipt],
    reads: true,
  },
  { name: 'payments-history', as: 'parent', steps: history },
  {
    name: 'autopay-start',
    as: 'newcomer',
    arrange: unpaidSeat,
    steps: [pay, tap(tuitionText, 'setUpAutopay')],
    reads: true,
    commit: [tap(autopayText, 'agreeAndStart'), card],
    success: 'Payment complete',
  },
  { name: 'autopay', as: 'parent', steps: [subscriptions], reads: true },
  { name: 'autopay-empty', as: 'newcomer', steps: [subscriptions] },
  {
    name: 'payment-status',
    as: 'admin',
    steps: [status],
    reads: true,
    commit: [first(/^Remind:/)],
    success: 'Reminder sent',
  },
  {
    name: 'payment-status-empty',
    as: 'newAdmin',
    arrange: withAClass,
    steps: [status],
  },
  { name: 'class-ledger', as: 'admin', steps: toClass, reads: true },
  { name: 'invoice-ledger', as: 'admin', steps: toInvoice, reads: true },
  {
    name: 'refund',
    as: 'admin',
    steps: [...toReceipt, tap(ledgerText, 'recordRefund')],
  },
  {
    name: 'undo-payment',
    as: 'admin',
    arrange: paidByTransfer,
    steps: [...toReceipt, tap(correctionsText, 'undoPayment'), sheet],
  },
  {
    name: 'receipt-undone',
    as: 'admin',
    arrange: paidByTransfer,
    steps: [...toReceipt, ...correct('undoPayment')],
    success: 'Recorded by mistake, and undone',
  },
  {
    name: 'undo-refund',
    as: 'admin',
    steps: [
      ...toReceipt,
      tap(ledgerText, 'recordRefund'),
      ({ phone, say }) => phone.fill(say(ledgerText, 'refundAmount'), '40000'),
      giveReason,
      tap(ledgerText, 'recordRefund'),
      tap(correctionsText, 'undoRefund'),
      sheet,
    ],
    commit: [giveReason, confirm('Undo refund')],
    success: 'The record is corrected',
  },
  {
    name: 'write-off',
    as: 'admin',
    steps: [...toDebt, tap(correctionsText, 'writeOff'), sheet],
  },
  {
    name: 'undo-write-off',
    as: 'admin',
    steps: [
      ...toDebt,
      ...correct('writeOff'),
      tap(correctionsText, 'undoWriteOff'),
      sheet,
    ],
    commit: [giveReason, confirm('Undo write-off')],
    success: 'The record is corrected',
  },
  {
    name: 'record-payment',
    as: 'admin',
    steps: [status, first(/^(Record|수납):/)],
    commit: [confirm('Record payment')],
    success: 'Payment recorded',
  },
  {
    name: 'reject-report',
    as: 'admin',
    steps: [status, first(/^(Reject|반려):/), sheet],
    commit: [confirm('Reject')],
    success: 'The family has been told',
  },
  { name: 'payment-status-refunds', as: 'admin', steps: [status] },
  {
    name: 'pay-transfer-claimed',
    as: 'parent',
    steps: [
      pay,
      tap(tuitionText, 'sent'),
      ({ phone, say }) => phone.button(say(tuitionText, 'notSent')).waitFor(),
    ],
    success: 'The branch is confirming your transfer',
  },
  {
    name: 'pay-withdraw-report',
    as: 'parent',
    arrange: rejected({ again: true }),
    steps: [tap(tuitionText, 'view'), tap(tuitionText, 'notSent'), sheet],
    commit: [confirm('Take it back')],
    success: "I've sent it",
  },
  {
    name: 'payments-rejected',
    as: 'parent',
    arrange: rejected({ again: false }),
    steps: history.slice(0, 1),
  },
  {
    name: 'pay-rejected',
    as: 'parent',
    arrange: rejected({ again: false }),
    steps: [pay],
  },
  {
    name: 'autopay-past-due',
    as: 'parent',
    arrange: troubledSubscription,
    steps: [subscriptions],
  },
  {
    name: 'autopay-fee-consent',
    as: 'parent',
    steps: [subscriptions, tap(autopayText, 'reviewFee')],
    commit: [confirm('Agree')],
    success: 'Auto-pay goes on at the new fee',
  },
];
