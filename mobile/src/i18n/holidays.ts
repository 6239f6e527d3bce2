import { strings } from './index';

export const holidaysText = strings('holidays', {
  title: ['Public holidays', '공휴일'],
  menuHint: [
    'See the year ahead, and pick which to close',
    '1년 치 공휴일 중 휴관할 날 고르기',
  ],
  until: ['Until {{date}}', '{{date}}까지'],
  hint: [
    'Classes meet unless you close the day.',
    '휴관으로 등록하지 않은 공휴일에는 정상 수업합니다.',
  ],
  lessons: [
    { one: '1 lesson', other: '{{count}} lessons' },
    '수업 {{count}}개',
  ],
  noLessons: ['No lessons', '수업 없음'],
  closed: ['Closed', '휴관'],
  all: ['Select all', '모두 선택'],
  clear: ['Clear', '선택 해제'],
  pickFirst: ['Tick the holidays to close', '휴관할 공휴일을 선택해 주세요'],
  close: [
    { one: 'Close 1 holiday', other: 'Close {{count}} holidays' },
    '공휴일 {{count}}건 휴관 등록',
  ],
  none: ['No holidays to offer', '표시할 공휴일이 없습니다'],
  unpublished: [
    'Holidays after {{date}} are not known here yet. Close those with Close days.',
    '{{date}} 이후의 공휴일은 아직 반영되지 않았습니다. 휴관 등록에서 직접 입력해 주세요.',
  ],
});
