import type { Language } from '../core/language';

/** The words that the report's screens and its files have in common. */
const WORDS = {
  billed: ['Billed', '청구액'],
  collected: ['Collected', '수납액'],
  refunded: ['Refunded', '환불액'],
  owed: ['Unpaid', '미납액'],
  children: ['Children', '재원생'],
  joined: ['Joined', '신규'],
  left: ['Left', '퇴원'],
  attendance: ['Attendance', '출석률'],
  seats: ['Seats filled', '수강 인원'],
  waiting: ['Waiting', '대기'],
  calls: ['Worth a call', '상담이 필요한 원생'],
  capacity: ['Seats', '정원'],
  present: ['Present', '출석'],
  absent: ['Absent', '결석'],
  excused: ['Excused', '인정 결석'],
  month: ['Month', '월'],
  branch: ['Branch', '지점'],
  class: ['Class', '수업'],
  child: ['Child', '학생'],
  guardian: ['Guardian', '보호자'],
  phone: ['Mobile', '연락처'],
  byMonth: ['By month', '월별 현황'],
  byBranch: ['By branch', '지점별 현황'],
  byClass: ['By class', '수업별 현황'],
  standing: ['Status', '상태'],
  enrolled: ['Enrolled', '수강 중'],
  pending: ['Not paid yet', '결제 대기'],
  on_leave: ['On leave', '휴원'],
  firstDay: ['First day', '등록일'],
  lastDay: ['Last day', '퇴원일'],
  position: ['Place in line', '대기 순번'],
  since: ['Since', '신청일'],
  why: ['Why', '사유'],
} as const;
export type ReportWord = keyof typeof WORDS;

export const reportWords = (language: Language) => (word: ReportWord) =>
  WORDS[word][language === 'ko' ? 1 : 0];
