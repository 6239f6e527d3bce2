import type { Duty } from '../access';
import { formats } from '../core/formats';
import type { Language } from '../core/language';
import { DUTY_NAMES } from '../staff/words';
import { signedAmount, type TuitionWord, tuitionWords } from '../tuition/words';

type Show<T> = (value: T, language: Language) => string;

const text: Show<string | number> = String;
const won: Show<number> = signedAmount;
const month: Show<string> = (value, language) =>
  formats[language].monthYear(value);
const day: Show<string> = (value, language) =>
  formats[language].fullDate(value);
const percent: Show<number> = value => `${value}%`;
const duty: Show<Duty> = (value, language) => DUTY_NAMES[value][language];
const tuitionWord: Show<TuitionWord> = (word, language) =>
  tuitionWords(language)(word);
const oneOf =
  <K extends string>(words: Record<K, [string, string]>): Show<K> =>
  (value, language) =>
    words[value][language === 'ko' ? 1 : 0];
const onOrOff: Show<boolean> = (value, language) =>
  oneOf({ true: ['On', '사용'], false: ['Off', '사용 안 함'] })(
    `${value}`,
    language,
  );

/** What an entry may hold as its before and after: English, Korean, and how the value is shown. */
export const AUDIT_FACTS = {
  amount: ['Amount', '금액', won],
  balance: ['Owed', '미납액', won],
  refunded: ['Refunded', '환불액', won],
  method: ['Method', '납부 방법', tuitionWord],
  paidOn: ['Paid on', '납부일', day],
  monthlyFee: ['Monthly fee', '월 수강료', won],
  siblingPercent: ['Sibling discount', '형제 할인', percent],
  prorateFirstMonth: ['Prorated first month', '첫 달 일할 계산', onOrOff],
  dueDay: ['Due day', '납부 기한일', text],
  refundRule: [
    'Refund rule',
    '환불 기준',
    oneOf({
      sports_facility: ['Sports facility', '체육시설'],
      academy: ['Academy (학원)', '학원'],
    }),
  ],
  date: ['Day', '날짜', day],
  month: ['Month', '대상 월', month],

  status: [
    'Status',
    '상태',
    oneOf({
      pending: ['Pending', '결제 대기'],
      active: ['Active', '수강 중'],
      ended: ['Ended', '종료'],
      cancelled: ['Cancelled', '취소'],
    }),
  ],
  startMonth: ['First month', '시작 월', month],
  endMonth: ['Last month', '마지막 월', month],
  firstDay: ['First day', '시작일', day],
  lastDay: ['Last day', '마지막 날', day],
  classTitle: ['Class', '수업', text],
  position: ['Place in line', '대기 순번', text],

  duty: ['Duty', '직책', duty],
  access: [
    'Access',
    '권한',
    oneOf({ full: ['Full', '전체 권한'], view: ['View only', '보기 전용'] }),
  ],
  /** The only personal fact. It is erased with the person. */
  phone: ['Number', '휴대폰 번호', text],

  branchName: ['Name', '지점 이름', text],
  district: ['District', '지역', text],
  bankName: ['Bank', '은행', text],
  bankAccount: ['Account', '계좌번호', text],
  bankHolder: ['Holder', '예금주', text],

  count: ['Count', '건수', text],
} as const satisfies Record<string, [string, string, Show<never>]>;

type Facts = typeof AUDIT_FACTS;

export type AuditFacts = {
  [K in keyof Facts]?: Parameters<Facts[K][2]>[0] | null;
};
