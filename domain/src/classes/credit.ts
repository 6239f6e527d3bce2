import type { Formats } from '../core/formats';
import type { InvoiceLine } from '../tuition/lines';
import { factsOf, priceMonth, totalOf } from '../tuition/pricing';

/**
 * One lesson's share of a month's tuition, among the `lessons` on that month's timetable. It is
 * rounded up to ten won, so that a month with every lesson cancelled costs nothing.
 */
export function lessonShare(lines: InvoiceLine[], lessons: number) {
  const facts = factsOf(lines);
  const amount = Math.max(
    0,
    priceMonth({ ...facts, paid: 0, owed: 0 }).amount +
      totalOf(lines.filter(line => line.kind === 'adjustment')),
  );
  const paidFor = Math.max(1, facts.sessions?.left ?? lessons);
  return Math.min(amount, Math.ceil(amount / (paidFor * 10)) * 10);
}

/** What a notice of a cancellation tells those who pay. Others get none of it. */
export interface CreditNews {
  /** 0 when tuition stays as it is, and `later` for lessons too far ahead to be priced. */
  credit?: number | 'later';
  /** Some of it is for a month not billed yet, whose price may still change. */
  estimated?: boolean;
}

export const creditGiven = {
  en({ credit, estimated }: CreditNews, f: Formats) {
    if (credit === undefined) return '';
    if (credit === 'later')
      return "\nEach lesson's share comes off that month's tuition.";
    return credit > 0
      ? `\nYou are credited ${estimated ? 'about ' : ''}${f.won(credit)} towards tuition.`
      : '\nTuition stays the same.';
  },
  ko({ credit, estimated }: CreditNews, f: Formats) {
    if (credit === undefined) return '';
    if (credit === 'later')
      return '\n휴강한 수업만큼 해당 월 수강료에서 차감해 드립니다.';
    return credit > 0
      ? `\n수강료에서 ${estimated ? '약 ' : ''}${f.won(credit)}을 차감해 드립니다.`
      : '\n수강료는 변동이 없습니다.';
  },
};

export const creditTakenBack = {
  en: ({ credit }: CreditNews, f: Formats) =>
    credit
      ? `\nThe credit${credit === 'later' ? '' : ` of ${f.won(credit)}`} is taken back.`
      : '',
  ko: ({ credit }: CreditNews, f: Formats) =>
    credit
      ? `\n수강료 ${credit === 'later' ? '' : `${f.won(credit)} `}차감은 취소됩니다.`
      : '',
};
