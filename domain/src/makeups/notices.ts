import type { Formats } from '../core/formats';
import { noticeKind } from '../core/notice';
import { makeupsProblems } from './problems';
import type { MakeupSession, SlotBar } from './schemas';

interface About {
  childId: string;
  childName: string;
}

type AboutSession = About & { session: MakeupSession };

const when = ({ title, date, startTime }: MakeupSession, f: Formats) =>
  `${title} · ${f.day(date)} ${startTime}`;

export const makeupsNotices = {
  makeup_requested: noticeKind<AboutSession>({
    en: (d, f) => [`${d.childName}: makeup requested`, when(d.session, f)],
    ko: (d, f) => [`${d.childName}: 보강 신청`, when(d.session, f)],
    link: () => ({ to: 'makeupApprovals' }),
  }),
  makeup_approved: noticeKind<AboutSession>({
    en: (d, f) => [`${d.childName}: makeup approved`, when(d.session, f)],
    ko: (d, f) => [`${d.childName}: 보강 승인`, when(d.session, f)],
    link: () => ({ to: 'makeups' }),
  }),
  makeup_declined: noticeKind<About & { reason: string }>({
    en: d => [`${d.childName}: makeup declined`, d.reason],
    ko: d => [`${d.childName}: 보강 반려`, d.reason],
    link: () => ({ to: 'makeups' }),
  }),
  makeup_slot_lost: noticeKind<About & { bar: SlotBar }>({
    en: d => [
      `${d.childName}: pick another makeup slot`,
      makeupsProblems[d.bar][1],
    ],
    ko: d => [
      `${d.childName}: 보강 시간을 다시 선택해 주세요`,
      makeupsProblems[d.bar][2],
    ],
    link: () => ({ to: 'makeups' }),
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
    link: () => ({ to: 'makeups' }),
  }),
};
