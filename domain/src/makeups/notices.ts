import type { Formats } from '../core/formats';
import { noticeKind } from '../core/notice';
import { slotLostText } from './rules';
import type { MakeupSession, SlotRefusal } from './schemas';

interface About {
  /** Missing from notices stored by 1.0.0. */
  makeupId?: string;
  childId: string;
  childName: string;
}

type AboutSession = About & { session: MakeupSession };

const when = ({ title, date, startTime }: MakeupSession, f: Formats) =>
  `${title} · ${f.day(date)} ${startTime}`;

const aside = (session: MakeupSession | null | undefined, f: Formats) =>
  session ? ` (${when(session, f)})` : '';

const request = ({ makeupId }: About) => ({ to: 'makeups', makeupId }) as const;

export const makeupsNotices = {
  makeup_requested: noticeKind<AboutSession & { again?: boolean }>({
    en: (d, f) => [
      `${d.childName}: makeup ${d.again ? 'slot changed' : 'requested'}`,
      when(d.session, f),
    ],
    ko: (d, f) => [
      `${d.childName}: 보강 ${d.again ? '시간 변경' : '신청'}`,
      when(d.session, f),
    ],
    link: ({ makeupId }) => ({ to: 'makeupApprovals', makeupId }),
  }),
  makeup_approved: noticeKind<AboutSession>({
    en: (d, f) => [`${d.childName}: makeup approved`, when(d.session, f)],
    ko: (d, f) => [`${d.childName}: 보강 승인`, when(d.session, f)],
    link: request,
  }),
  makeup_declined: noticeKind<About & { reason: string }>({
    en: d => [`${d.childName}: makeup declined`, d.reason],
    ko: d => [`${d.childName}: 보강 반려`, d.reason],
    link: request,
  }),
  makeup_given_up: noticeKind<AboutSession>({
    en: (d, f) => [
      `${d.childName}: the family withdrew the makeup`,
      when(d.session, f),
    ],
    ko: (d, f) => [
      `${d.childName}: 보호자가 보강을 철회했습니다`,
      when(d.session, f),
    ],
    link: ({ makeupId }) => ({ to: 'makeupApprovals', makeupId }),
  }),
  makeup_slot_turned_down: noticeKind<AboutSession & { reason: string }>({
    en: (d, f) => [
      `${d.childName}: pick another makeup slot`,
      d.reason + aside(d.session, f),
    ],
    ko: (d, f) => [
      `${d.childName}: 보강 시간을 다시 선택해 주세요`,
      d.reason + aside(d.session, f),
    ],
    link: request,
  }),
  makeup_slot_lost: noticeKind<
    About & { bar: SlotRefusal; session?: MakeupSession | null }
  >({
    en: (d, f) => [
      `${d.childName}: pick another makeup slot`,
      slotLostText(d.bar, 'en') + aside(d.session, f),
    ],
    ko: (d, f) => [
      `${d.childName}: 보강 시간을 다시 선택해 주세요`,
      slotLostText(d.bar, 'ko') + aside(d.session, f),
    ],
    link: request,
  }),
  makeup_withdrawn: noticeKind<AboutSession>({
    en: ({ childName, session }, f) => [
      `${childName}: makeup withdrawn`,
      `${session.title} on ${f.day(session.date)} no longer counts as an absence.`,
    ],
    ko: ({ childName, session }, f) => [
      `${childName}: 보강 철회`,
      `${f.day(session.date)} ${session.title} 수업의 결석 기록이 정정되었습니다.`,
    ],
    link: request,
  }),
  makeup_restored: noticeKind<
    AboutSession & { status: 'pending' | 'approved' }
  >({
    en: (d, f) => [
      `${d.childName}: makeup ${d.status === 'approved' ? 'is back on' : 'request is open again'}`,
      when(d.session, f),
    ],
    ko: (d, f) => [
      `${d.childName}: ${d.status === 'approved' ? '보강이 다시 확정되었습니다' : '보강 신청이 다시 접수되었습니다'}`,
      when(d.session, f),
    ],
    link: request,
  }),
};
