import type { Formats } from '../core/formats';
import { noticeKind } from '../core/notice';
import type { DeclineReason } from './schemas';
import { tuitionWords } from './words';

interface Billed {
  invoiceId: string;
  childId: string;
  childName: string;
  classTitle: string;
  month: string;
  amount: number;
}
type Paid = Billed & { paymentId: string };
type Declined = Billed & { reason: DeclineReason };

const en = tuitionWords('en');
const ko = tuitionWords('ko');

const summary = (data: Billed, f: Formats) =>
  `${data.childName} · ${data.classTitle} · ${f.month(data.month)} · ${f.won(data.amount)}`;

const toInvoice = ({ invoiceId }: Billed) =>
  ({ to: 'invoice', invoiceId }) as const;

const aboutInvoice = (english: string, korean: string) =>
  noticeKind<Billed>({
    en: (data, f) => [english, summary(data, f)],
    ko: (data, f) => [korean, summary(data, f)],
    link: toInvoice,
  });

const aboutPayment = (english: string, korean: string) =>
  noticeKind<Paid>({
    ...aboutInvoice(english, korean),
    link: ({ paymentId }) => ({ to: 'receipt', paymentId }),
  });

/** Staff inboxes outlive a family's account, so these name no one. */
function forStaff(english: string, korean: string) {
  type Unnamed = Pick<Billed, 'classTitle' | 'month' | 'amount'>;
  const body = (data: Unnamed, f: Formats) =>
    `${data.classTitle} · ${f.month(data.month)} · ${f.won(data.amount)}`;
  return noticeKind<Unnamed>({
    en: (data, f) => [english, body(data, f)],
    ko: (data, f) => [korean, body(data, f)],
    link: () => ({ to: 'paymentStatus' }),
  });
}

export const tuitionNotices = {
  invoice_issued: aboutInvoice('Tuition is due', '수강료가 청구되었습니다'),
  invoice_reminder: aboutInvoice(
    'A reminder: tuition is unpaid',
    '수강료 납부를 부탁드립니다',
  ),
  transfer_rejected: aboutInvoice(
    'The branch could not find your transfer',
    '입금 내역을 찾지 못했습니다',
  ),
  transfer_lapsed: aboutInvoice(
    'Your transfer is not confirmed. Please call the branch',
    '입금이 확인되지 않았습니다. 지점으로 문의해 주세요',
  ),
  payment_failed: aboutInvoice(
    'Your card payment did not go through',
    '카드 결제가 완료되지 않았습니다',
  ),
  payment_received: aboutPayment('Tuition paid', '수강료가 납부되었습니다'),
  payment_surplus: aboutPayment(
    'This payment was not needed. The branch will refund it',
    '초과 납부된 금액을 지점에서 환불해 드립니다',
  ),
  refund_recorded: aboutPayment('Refund recorded', '환불이 처리되었습니다'),
  transfer_reported: forStaff('A transfer to confirm', '입금 확인 요청'),
  refund_owed: forStaff('A refund is owed', '환불할 금액이 있습니다'),
  autopay_failed: noticeKind<Declined & { retryOn: string }>({
    en: (data, f) => [
      'Auto-pay failed',
      `${summary(data, f)}. ${en(data.reason)} We will try again on ${f.date(data.retryOn)}.`,
    ],
    ko: (data, f) => [
      '자동 결제에 실패했습니다',
      `${summary(data, f)}. ${ko(data.reason)} ${f.date(data.retryOn)}에 다시 결제합니다.`,
    ],
    link: toInvoice,
  }),
  autopay_given_up: noticeKind<Declined>({
    en: (data, f) => [
      'Auto-pay failed three times and is cancelled',
      `${summary(data, f)}. ${en(data.reason)} The seat is kept; please pay another way.`,
    ],
    ko: (data, f) => [
      '3회 결제 실패로 자동 결제가 해지되었습니다',
      `${summary(data, f)}. ${ko(data.reason)} 수강은 유지되니 다른 방법으로 납부해 주세요.`,
    ],
    link: toInvoice,
  }),
  fee_consent_needed: noticeKind<Omit<Billed, 'invoiceId' | 'month'>>({
    en: (data, f) => [
      'Auto-pay needs your consent to a new fee',
      `${data.childName} · ${data.classTitle} now costs ${f.won(data.amount)} a month. Your card is not charged this until you agree.`,
    ],
    ko: (data, f) => [
      '수강료 인상에 동의가 필요합니다',
      `${data.childName} · ${data.classTitle} 수강료가 월 ${f.won(data.amount)}으로 변경되었습니다. 동의 전에는 자동 결제되지 않습니다.`,
    ],
    link: () => ({ to: 'subscriptions' }),
  }),
};
