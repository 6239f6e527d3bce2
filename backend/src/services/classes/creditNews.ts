import { type CreditNews, type NoticeContent, totalOf } from '@hoopbell/domain';
import { guardiansOf, type NewNotice, payersOf } from '../../notices/notify';

/** One child's share of one cancelled lesson. */
export interface LessonCredit {
  sessionId: string;
  childId: string;
  childName: string;
  familyId: string;
  month: string;
  amount: number;
  estimated: boolean;
}

export const creditNews = (credits: LessonCredit[]): CreditNews => ({
  credit: totalOf(credits),
  estimated: credits.some(credit => credit.estimated),
});

type Cancellation = NoticeContent<
  'session_cancelled' | 'session_restored' | 'days_closed' | 'days_reopened'
>;

/** Every guardian gets the notice, and those who pay get it with what happens to their money. */
export function withCredit(
  familyId: string,
  { kind, data }: Cancellation,
  news: CreditNews,
) {
  const payers = payersOf(familyId);
  const others = guardiansOf(familyId).standings.filter(
    each => !payers.standings.includes(each),
  );
  return [
    { to: payers, kind, data: { ...data, ...news } },
    { to: { familyId, standings: others }, kind, data },
  ] as NewNotice[];
}
