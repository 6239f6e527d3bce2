import { seoulDay, seoulTime } from '../core/dates';
import { formats } from '../core/formats';
import type { Language } from '../core/language';
import type { Receipt } from './schemas';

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
  status: ['Status', '상태'],
  amount: ['Amount', '금액'],
  refund: ['Refund', '환불'],
  refundOwed: ['Refund owed', '환불 예정'],
  net: ['After refunds', '환불 후 금액'],
  collected: ['Collected', '수납액'],

  card_once: ['Card', '카드'],
  autopay: ['Auto-pay', '자동 결제'],
  bank_transfer: ['Bank transfer', '계좌 이체'],
  cash: ['Cash', '현금'],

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

/** What a receipt says above its amounts, as pairs of label and value. */
export function receiptFacts(receipt: Receipt, language: Language) {
  const word = tuitionWords(language);
  const f = formats[language];
  const { createdAt } = receipt;
  const facts: [TuitionWord, string | null][] = [
    ['number', String(receipt.number)],
    ['date', `${f.fullDate(seoulDay(createdAt))} ${seoulTime(createdAt)}`],
    ['branch', receipt.branchName],
    ['child', receipt.childName],
    ['class', receipt.classTitle],
    ['month', f.monthYear(receipt.month)],
    ['method', word(receipt.method)],
    ['recordedBy', receipt.recordedBy],
  ];
  return facts.flatMap(([label, value]) =>
    value ? [{ label: word(label), value }] : [],
  );
}
