import { adminText } from '../../mobile/src/i18n/admin';
import { autopayText } from '../../mobile/src/i18n/autopay';
import { homeText } from '../../mobile/src/i18n/home';
import { ledgerText } from '../../mobile/src/i18n/ledger';
import { tuitionText } from '../../mobile/src/i18n/tuition';
import { tab, tap } from './stage';

const pay = ({ phone, say }) => phone.tap(say(tuitionText, 'pay'));
const history = [tap(homeText, 'Payments'), tab(tuitionText, 'history')];
const plans = tap(homeText, 'Subscriptions');
const status = tap(adminText, 'unpaid');
const first =
  name =>
  ({ phone }) =>
    phone.role('button', name).first().click();
const receipt = first(/(Receipt|영수증)$/);
const toClass = [status, first(/ · .* \d\d:\d\d .*(₩|원)/)];
const toInvoice = [...toClass, first(/(Paid|납부 완료)$/)];

/** The latest renewal has failed twice, and the class has gone up in price. */
const troubledPlan = ({ academy, account }) => academy.sql`
  with latest as (
    select id, invoice_id from payments where parent_id = ${account.id} and method = 'autopay'
    order by number desc limit 1),
  declined as (
    update payments set status = 'failed', decline_reason = 'expired_card' where id in (select id from latest)),
  failed as (
    update invoices set status = 'failed', payment_id = null, paid_at = null
    where id in (select invoice_id from latest) returning enrollment_id),
  plan as (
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

export const tuitionScenes = [
  { name: 'pay', as: 'parent', steps: [pay], reads: true },
  {
    name: 'pay-card',
    as: 'parent',
    steps: [
      pay,
      tap(tuitionText, 'payOnce'),
      ({ phone }) => phone.page.getByRole('dialog').waitFor(),
    ],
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
    as: 'parent',
    steps: [pay, tap(tuitionText, 'setUpAutopay')],
    reads: true,
  },
  { name: 'autopay', as: 'parent', steps: [plans], reads: true },
  { name: 'autopay-empty', as: 'newcomer', steps: [plans] },
  { name: 'payment-status', as: 'admin', steps: [status], reads: true },
  { name: 'payment-status-empty', as: 'newAdmin', steps: [status] },
  {
    name: 'record-payment',
    as: 'admin',
    steps: [status, first(/^(Record|수납):/)],
  },
  { name: 'class-ledger', as: 'admin', steps: toClass, reads: true },
  { name: 'invoice-ledger', as: 'admin', steps: toInvoice, reads: true },
  {
    name: 'refund',
    as: 'admin',
    steps: [...toInvoice, receipt, tap(ledgerText, 'recordRefund')],
  },
  {
    name: 'pay-transfer-claimed',
    as: 'parent',
    steps: [
      pay,
      tap(tuitionText, 'sent'),
      ({ phone, say }) => phone.button(say(tuitionText, 'notSent')).waitFor(),
    ],
  },
  {
    name: 'autopay-past-due',
    as: 'parent',
    arrange: troubledPlan,
    steps: [plans],
  },
  {
    name: 'autopay-fee-consent',
    as: 'parent',
    steps: [plans, tap(autopayText, 'reviewFee')],
  },
];
