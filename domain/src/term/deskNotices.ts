import { noticeKind } from '../core/notice';
import { monthRange, type OfPupil } from './notices';
import type { ChangeRequest } from './records';

type OfFamily = OfPupil & { familyId: string };

const toFamily = ({ familyId }: OfFamily) =>
  ({ to: 'family', parentId: familyId }) as const;

/** What a branch's managers hear of their families' changes. */
export const termDeskNotices = {
  change_asked: noticeKind<
    OfPupil & Pick<ChangeRequest, 'move' | 'leave'> & { enrollmentId: string }
  >({
    en: ({ childName, classTitle, move, leave }, f) => [
      `${childName} asks ${move ? 'to change class' : 'for a leave'}`,
      `${classTitle}${move ? ` → ${move.classTitle}, from ${f.date(move.firstDay)}` : ''}${leave ? ` · ${monthRange(leave, f)}` : ''}`,
    ],
    ko: ({ childName, classTitle, move, leave }, f) => [
      `${childName} 학생 ${move ? '반 변경' : '휴원'} 신청`,
      `${classTitle}${move ? ` → ${move.classTitle}, ${f.date(move.firstDay)}부터` : ''}${leave ? ` · ${monthRange(leave, f)}` : ''}`,
    ],
    link: ({ enrollmentId }) => ({ to: 'changeRequests', enrollmentId }),
  }),
  family_leaving: noticeKind<
    OfFamily & { endMonth: string | null; reason?: string | null }
  >({
    en: ({ childName, classTitle, endMonth, reason }, f) => [
      endMonth
        ? `${childName} leaves ${classTitle} after ${f.month(endMonth)}`
        : `${childName} has given up a seat in ${classTitle}`,
      reason ? `Reason: ${reason}` : 'No reason is on record.',
    ],
    ko: ({ childName, classTitle, endMonth, reason }, f) => [
      `${childName} 학생 ${classTitle} ${endMonth ? `${f.month(endMonth)} 말 수강 종료` : '수강 취소'}`,
      reason ? `사유: ${reason}` : '남겨진 사유가 없습니다.',
    ],
    link: toFamily,
  }),
  family_staying: noticeKind<
    OfFamily & { instead: 'end' | 'move' | 'leave'; date: string }
  >({
    en: ({ childName, classTitle, instead, date }, f) => [
      `${childName} is in ${classTitle} after all`,
      `The family has ${{ end: 'put off its end', move: 'called off its change of class', leave: 'cut its leave short' }[instead]}, from ${f.date(date)}.`,
    ],
    ko: ({ childName, classTitle, instead, date }, f) => [
      `${childName} 학생 ${classTitle} 계속 수강`,
      `보호자가 ${{ end: '수강 종료를 미뤄', move: '반 변경을 취소해', leave: '휴원을 앞당겨 끝내' }[instead]} ${f.date(date)} 이후에도 수강합니다.`,
    ],
    link: toFamily,
  }),
};
