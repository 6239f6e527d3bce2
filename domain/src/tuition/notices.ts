import type { Formats } from '../core/formats';
import { type NoticeKind, noticeKind } from '../core/notice';
import type { FamilyAtBranch } from './rules';
import type { DeclineReason } from './schemas';
import { tuitionWords } from './words';

interface Billed {
  invoiceId: string;
  childId: string;
  childName: string;
  classTitle: string;
  month: string;
  amount: number;
  /** It came before the family's first billed month, and is for no one child, class or month. */
  paidAhead?: boolean;
  /** Present where the amount is of several invoices, of which the one named is the oldest. */
  together?: FamilyAtBranch & { others: number };
}
/** What the family then owes on the invoice, and has as credit. */
interface Afterwards {
  balance?: number;
  credit?: number;
}
type Paid = Billed & { paymentId: string };
type Declined = Billed & { reason: DeclineReason };
/** Those that release 1.0.0 stored name neither the child nor the invoice. */
type ForStaff = Partial<Billed> & Pick<Billed, 'month' | 'amount'>;

const en = tuitionWords('en');
const ko = tuitionWords('ko');

const summaryIn =
  (word: typeof en, others: (count: number) => string) =>
  (
    { childName, classTitle, month, amount, together, paidAhead }: ForStaff,
    f: Formats,
  ) =>
    [
      ...(paidAhead
        ? [word('paidAhead')]
        : [
            childName,
            classTitle,
            f.month(month) + (together ? others(together.others) : ''),
          ]),
      f.won(amount),
    ]
      .filter(Boolean)
      .join(' · ');
const summary = {
  en: summaryIn(en, count => ` and ${count} more`),
  ko: summaryIn(ko, count => ` 외 ${count}건`),
};

const afterwards = {
  en: ({ balance, credit }: Afterwards, f: Formats) =>
    (balance ? `. ${f.won(balance)} is left to pay` : '') +
    (credit
      ? `. You have ${f.won(credit)} of credit for your next invoice`
      : ''),
  ko: ({ balance, credit }: Afterwards, f: Formats) =>
    (balance ? `. 남은 금액은 ${f.won(balance)}입니다` : '') +
    (credit ? `. 예치금 ${f.won(credit)}은 다음 수강료에서 차감됩니다` : ''),
};

const toReceipt = ({ paymentId }: Paid) =>
  ({ to: 'receipt', paymentId }) as const;

const toInvoice = ({ invoiceId, together }: Billed) =>
  ({
    to: 'invoice',
    invoiceId,
    bill: together && {
      familyId: together.familyId,
      branchId: together.branchId,
    },
  }) as const;

const aboutInvoice = (english: string, korean: string) =>
  noticeKind<Billed>({
    en: (data, f) => [english, summary.en(data, f)],
    ko: (data, f) => [korean, summary.ko(data, f)],
    link: toInvoice,
  });

const aboutPayment = (english: string, korean: string) =>
  noticeKind<Paid>({
    ...aboutInvoice(english, korean),
    link: toReceipt,
  });

/** Says what was wrong with a record, under one title for every correction. */
const corrected = <D extends Billed>(
  english: string,
  korean: string,
  link: NoticeKind<D>['link'],
) =>
  noticeKind<D>({
    en: (data, f) => [
      'The branch corrected a record',
      `${summary.en(data, f)}. ${english}`,
    ],
    ko: (data, f) => [
      '수납 기록이 정정되었습니다',
      `${summary.ko(data, f)}. ${korean}`,
    ],
    link,
  });

const forStaff = (english: string, korean: string) =>
  noticeKind<ForStaff>({
    en: (data, f) => [english, summary.en(data, f)],
    ko: (data, f) => [korean, summary.ko(data, f)],
    link: ({ invoiceId, month }) => ({ to: 'paymentStatus', invoiceId, month }),
  });

export const tuitionNotices = {
  invoice_issued: aboutInvoice('Tuition is due', '수강료가 청구되었습니다'),
  invoice_reminder: aboutInvoice(
    'A reminder: tuition is unpaid',
    '수강료 납부를 부탁드립니다',
  ),
  tuition_due_soon: noticeKind<Billed & { dueOn: string }>({
    en: (data, f) => [
      `Tuition is due by ${f.date(data.dueOn)}`,
      summary.en(data, f),
    ],
    ko: (data, f) => [
      `${f.date(data.dueOn)}까지 수강료를 납부해 주세요`,
      summary.ko(data, f),
    ],
    link: toInvoice,
  }),
  tuition_overdue: aboutInvoice(
    'Tuition is past its due day',
    '수강료 납부 기한이 지났습니다',
  ),
  paid_by_credit: aboutInvoice(
    'Tuition was paid from your credit',
    '예치금으로 수강료가 납부되었습니다',
  ),
  refund_credited: aboutInvoice(
    'Your refund is kept as credit for your next invoice',
    '환불 금액을 예치금으로 적립했습니다',
  ),
  refund_changed: aboutInvoice(
    'The branch changed the refund that it owes',
    '환불 예정 금액이 변경되었습니다',
  ),
  invoice_adjusted: noticeKind<Billed & Afterwards & { by: number }>({
    en: (data, f) => [
      `An invoice was ${data.by > 0 ? 'raised' : 'lowered'} by ${f.won(Math.abs(data.by))}`,
      summary.en(data, f) + afterwards.en(data, f),
    ],
    ko: (data, f) => [
      `청구 금액이 ${f.won(Math.abs(data.by))} ${data.by > 0 ? '추가' : '감액'}되었습니다`,
      summary.ko(data, f) + afterwards.ko(data, f),
    ],
    link: toInvoice,
  }),
  price_changed: noticeKind<
    Omit<Billed, 'invoiceId'> & { enrollmentId: string }
  >({
    en: (data, f) => [
      'Your monthly tuition changes',
      `${data.childName} · ${data.classTitle} costs ${f.won(data.amount)} from ${f.month(data.month)}.`,
    ],
    ko: (data, f) => [
      '월 수강료 변경 안내',
      `${data.childName} · ${data.classTitle} 수강료가 ${f.month(data.month)}부터 ${f.won(data.amount)}으로 변경됩니다.`,
    ],
    link: ({ enrollmentId }) => ({ to: 'enrollments', enrollmentId }),
  }),
  transfer_rejected: aboutInvoice(
    'The branch could not find your transfer',
    '입금 내역을 찾지 못했습니다',
  ),
  // No longer sent, but inboxes hold those of release 1.0.0.
  transfer_lapsed: aboutInvoice(
    'Your transfer is not confirmed. Please call the branch',
    '입금이 확인되지 않았습니다. 지점으로 문의해 주세요',
  ),
  payment_failed: aboutInvoice(
    'Your card payment did not go through',
    '카드 결제가 완료되지 않았습니다',
  ),
  payment_received: noticeKind<Paid & Afterwards>({
    en: (data, f) => [
      data.balance ? 'Part of the tuition is paid' : 'Tuition paid',
      summary.en(data, f) + afterwards.en(data, f),
    ],
    ko: (data, f) => [
      `수강료가 ${data.balance ? '일부 ' : ''}납부되었습니다`,
      summary.ko(data, f) + afterwards.ko(data, f),
    ],
    link: toReceipt,
  }),
  payment_surplus: aboutPayment(
    'This payment was not needed. The branch will refund it',
    '초과 납부된 금액을 지점에서 환불해 드립니다',
  ),
  refund_recorded: aboutPayment('Refund recorded', '환불이 처리되었습니다'),
  invoice_written_off: aboutInvoice(
    'You no longer owe this tuition',
    '수강료 청구가 취소되었습니다',
  ),
  payment_corrected: corrected<Paid>(
    'This payment was recorded by mistake.',
    '잘못 입력된 납부 기록을 취소했습니다.',
    toReceipt,
  ),
  refund_corrected: corrected<Paid>(
    'This refund was recorded by mistake.',
    '잘못 입력된 환불 기록을 취소했습니다.',
    toReceipt,
  ),
  adjustment_corrected: corrected<Billed>(
    'This invoice was adjusted by mistake, and that is undone.',
    '잘못 입력된 금액 조정을 취소했습니다.',
    toInvoice,
  ),
  conversion_corrected: corrected<Billed>(
    'This was kept as credit by mistake, and will be refunded.',
    '예치금 적립을 취소하고 환불해 드립니다.',
    toInvoice,
  ),
  write_off_corrected: corrected<Billed>(
    'This invoice was cancelled by mistake, and stands again.',
    '잘못 취소된 수강료를 다시 청구합니다.',
    toInvoice,
  ),
  transfer_reported: forStaff('A transfer to confirm', '입금 확인 요청'),
  transfer_waiting: forStaff(
    'A transfer is still waiting to be confirmed',
    '아직 확인하지 않은 입금이 있습니다',
  ),
  refund_owed: forStaff('A refund is owed', '환불할 금액이 있습니다'),
  autopay_failed: noticeKind<Declined & { retryOn: string }>({
    en: (data, f) => [
      'Auto-pay failed',
      `${summary.en(data, f)}. ${en(data.reason)} We will try again on ${f.date(data.retryOn)}.`,
    ],
    ko: (data, f) => [
      '자동 결제에 실패했습니다',
      `${summary.ko(data, f)}. ${ko(data.reason)} ${f.date(data.retryOn)}에 다시 결제합니다.`,
    ],
    link: toInvoice,
  }),
  autopay_given_up: noticeKind<Declined>({
    en: (data, f) => [
      'Auto-pay failed three times and is cancelled',
      `${summary.en(data, f)}. ${en(data.reason)} The seat is kept; please pay another way.`,
    ],
    ko: (data, f) => [
      '3회 결제 실패로 자동 결제가 해지되었습니다',
      `${summary.ko(data, f)}. ${ko(data.reason)} 수강은 유지되니 다른 방법으로 납부해 주세요.`,
    ],
    link: toInvoice,
  }),
  fee_consent_needed: noticeKind<
    Omit<Billed, 'invoiceId' | 'month'> & { subscriptionId?: string }
  >({
    en: (data, f) => [
      'Auto-pay needs your consent to a new fee',
      `${data.childName} · ${data.classTitle} now costs ${f.won(data.amount)} a month. Your card is not charged this until you agree.`,
    ],
    ko: (data, f) => [
      '수강료 인상에 동의가 필요합니다',
      `${data.childName} · ${data.classTitle} 수강료가 월 ${f.won(data.amount)}으로 변경되었습니다. 동의 전에는 자동 결제되지 않습니다.`,
    ],
    link: ({ subscriptionId }) => ({ to: 'subscriptions', subscriptionId }),
  }),
};
