import { shiftDay } from '../core/dates';
import type { Language } from '../core/language';
import type { Payment } from './schemas';

/** From this sum on, a cash receipt must be issued unasked (소득세법 제162조의3). */
export const CASH_RECEIPT_FROM = 100_000;

/** The tax office's stand-in for a customer whose number is not known. */
export const CASH_RECEIPT_NUMBER = '010-000-1234';

export const cashReceiptDeadline = (paidOn: string) => shiftDay(paidOn, 5);

/**
 * It goes by the whole `sale`, so each part of a larger one counts. A paper voucher is cash
 * and one on a card is not, and the books do not know which it was.
 */
export function cashReceiptNeed(
  method: Payment['method'],
  sale: number,
): 'needed' | 'neededUnlessCard' | null {
  if (sale < CASH_RECEIPT_FROM) return null;
  if (method === 'voucher') return 'neededUnlessCard';
  return method === 'cash' || method === 'bank_transfer' ? 'needed' : null;
}

/** The words of the year's statement and the cash book. */
const words = {
  yearStatement: ['Tuition statement', '교육비 납입 내역서'],
  year: ['Year', '귀속 연도'],
  address: ['Address', '소재지'],
  residentNumber: ['Resident number', '주민등록번호'],
  yearNote: [
    'Amounts are by the month in which they were paid, less refunds. Write in the resident numbers yourself. This is not an official tax form.',
    '납부한 달 기준이며 환불액은 뺀 금액입니다. 주민등록번호는 직접 적어 주세요. 법정 서식이 아닌 참고용 내역서입니다.',
  ],
  issuedOn: ['Issued', '발급일'],
  cashBook: ['Money in and out', '입출금 장부'],
  byDay: ['By day', '일별 합계'],
  day: ['Date', '날짜'],
  moneyIn: ['In', '입금'],
  moneyOut: ['Out', '출금'],
  net: ['Net', '순입금'],
  reason: ['Reason', '사유'],
  cashReceipt: ['Cash receipt', '현금영수증'],
  issueBy: ['Issue by', '발급 기한'],
  issueTo: ['Issue to', '발급 번호'],
  needed: ['Needed', '발급 대상'],
  neededUnlessCard: ['Needed unless on a card', '발급 대상(카드형 제외)'],
  cancelReceipt: ['Cancel this much', '발급 취소 대상'],
} as const;

export const paperworkWords =
  (language: Language) => (word: keyof typeof words) =>
    words[word][language === 'ko' ? 1 : 0];
