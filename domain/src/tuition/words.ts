import { seoulDay, seoulTime } from '../core/dates';
import { formats } from '../core/formats';
import type { Language } from '../core/language';
import type { InvoiceLine } from './lines';
import { totalOf } from './pricing';
import type { Invoice, Receipt } from './schemas';

/** The words that screens, notices, the PDF and the CSV have in common. */
const words = {
  receipt: ['Receipt', '영수증'],
  number: ['Receipt number', '영수증 번호'],
  date: ['Date', '납부일'],
  branch: ['Branch', '지점'],
  child: ['Child', '수강생'],
  parent: ['Parent', '보호자'],
  phone: ['Phone', '연락처'],
  class: ['Class', '수업'],
  month: ['Month', '수강 월'],
  method: ['Method', '납부 방법'],
  recordedBy: ['Recorded by', '처리자'],
  businessName: ['Business', '상호'],
  registrationNumber: ['Business number', '사업자등록번호'],
  representative: ['Representative', '대표자'],
  status: ['Status', '상태'],
  amount: ['Amount', '금액'],
  refund: ['Refund', '환불'],
  refundOwed: ['Refund owed', '환불 예정'],
  net: ['After refunds', '환불 후 금액'],
  collected: ['Collected', '수납액'],
  received: ['Money in', '총 입금액'],
  returned: ['Money out', '총 환불액'],
  writtenOff: ['Written off', '결손 처리'],
  movements: ['Each movement', '입출금 내역'],
  undone: ['Undone', '기록 취소'],

  fee: ['Monthly fee', '월 수강료'],
  proration: ['Prorated', '남은 회차 계산'],
  sibling: ['Sibling discount', '형제 할인'],
  standing: ['Monthly adjustment', '매월 조정'],
  adjustment: ['Adjustment', '금액 조정'],
  extra: ['Extra', '별도 비용'],
  write_off: ['Written off', '청구 면제'],
  cancelled_lesson: ['Cancelled lesson', '휴강 차감'],
  leave: ['On leave', '휴원'],
  leaving: ['Left early', '중도 퇴원 정산'],
  stayed: ['Stayed after all', '수강 유지로 재청구'],
  total: ['Total', '합계'],
  balance: ['Left to pay', '남은 금액'],
  paidAhead: ['Paid ahead', '선납'],
  credit: ['Credit', '예치금'],
  creditUsed: ['Credit used', '예치금 사용'],
  credited: ['Kept as credit', '예치금 적립'],
  paidSoFar: ['Paid so far', '납부한 금액'],
  already_paid: ['Already paid', '이미 납부한 금액'],
  already_owed: ['Already billed', '이미 청구된 금액'],

  card_once: ['Card', '카드'],
  autopay: ['Auto-pay', '자동 결제'],
  bank_transfer: ['Bank transfer', '계좌 이체'],
  cash: ['Cash', '현금'],
  card_terminal: ['Card at the desk', '현장 카드'],
  voucher: ['Voucher or local currency', '바우처·지역화폐'],
  partPaid: ['Part paid', '일부 납부'],

  unpaid: ['Unpaid', '미납'],
  failed: ['Charge failed', '결제 실패'],
  paid: ['Paid', '납부 완료'],
  refunded: ['Refunded', '환불 완료'],
  void: ['Cancelled', '청구 취소'],

  refused: [
    'The card company did not approve it.',
    '카드사에서 승인하지 않았습니다.',
  ],
  insufficient_funds: [
    'The balance or limit is too low.',
    '잔액 또는 한도가 부족합니다.',
  ],
  expired_card: ['The card has expired.', '유효기간이 지난 카드입니다.'],
  invalid_card: ['The card cannot be used.', '사용할 수 없는 카드입니다.'],
  not_sent: [
    'The card company could not be reached.',
    '카드사에 연결하지 못했습니다.',
  ],
} as const;

export type TuitionWord = keyof typeof words;

export const tuitionWords = (language: Language) => (word: TuitionWord) =>
  words[word][language === 'ko' ? 1 : 0];

/** An invoice's status, told more exactly than the API's five. */
export function statusWord({
  status,
  amount,
  balance,
  writtenOff = 0,
}: Invoice & { writtenOff?: number }): TuitionWord {
  if (writtenOff > 0 && balance === 0) return 'writtenOff';
  return status === 'unpaid' && balance < amount ? 'partPaid' : status;
}

/** −₩14,000 */
export const signedAmount = (amount: number, language: Language) =>
  (amount < 0 ? '−' : '') + formats[language].won(Math.abs(amount));

/** What a line of an invoice is for: "Sibling discount, 10%". */
export function lineLabel(
  { kind, amount, reason, sessions, sibling, date }: InvoiceLine,
  language: Language,
) {
  if (reason && ['standing', 'adjustment', 'extra'].includes(kind))
    return reason;
  const korean = language === 'ko';
  const name = tuitionWords(language)(
    kind === 'leaving' && amount > 0 ? 'stayed' : kind,
  );
  const detail = [
    sessions &&
      (korean
        ? `${sessions.all}회 중 ${sessions.left}회`
        : `${sessions.left} of ${sessions.all} sessions`),
    sibling && `${sibling.percent}%`,
    date && formats[language].shortDate(date),
    reason,
  ]
    .filter(Boolean)
    .join(', ');
  if (!detail) return name;
  return korean ? `${name} (${detail})` : `${name}, ${detail}`;
}

/** What a receipt says above its amounts, as pairs of label and value. */
export function receiptFacts(receipt: Receipt, language: Language) {
  const word = tuitionWords(language);
  const f = formats[language];
  const { createdAt, paidOn, paidAheadFor } = receipt;
  // The time is known only of a payment that was recorded on its day.
  const time = paidOn === seoulDay(createdAt) ? ` ${seoulTime(createdAt)}` : '';
  const facts: [TuitionWord, string | null][] = [
    ['number', String(receipt.number)],
    ['date', f.fullDate(paidOn) + time],
    ['branch', receipt.branchName],
    ['child', paidAheadFor ?? receipt.childName],
    ['class', paidAheadFor ? null : receipt.classTitle],
    ['month', paidAheadFor ? word('paidAhead') : f.monthYear(receipt.month)],
    ['method', word(receipt.method)],
    ['recordedBy', receipt.recordedBy],
    ['businessName', receipt.businessName],
    ['registrationNumber', receipt.registrationNumber],
    ['representative', receipt.representative],
  ];
  return facts.flatMap(([label, value]) =>
    value ? [{ label: word(label), value }] : [],
  );
}

/** How a receipt's invoice is made up and stands. Empty where the payment was simply the fee. */
export function receiptLines(receipt: Receipt, language: Language) {
  const { lines, creditUsed, credited, balance } = receipt;
  const word = tuitionWords(language);
  const rows = [
    ...lines.map(line => ({
      label: lineLabel(line, language),
      amount: line.amount,
    })),
    { label: word('creditUsed'), amount: -creditUsed },
    { label: word('credited'), amount: credited },
    { label: word('balance'), amount: balance },
  ].filter(row => row.amount !== 0);
  return rows.length === 1 && totalOf(rows) === receipt.amount ? [] : rows;
}
