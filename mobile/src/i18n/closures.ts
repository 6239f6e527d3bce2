import { strings } from '.';

export const closuresText = strings('closures', {
  title: ['Cancellations', '휴강·휴원'],
  closedDays: ['Closed days', '휴원일'],
  oneSession: ['One session', '수업별 휴강'],
  none: ['No closed days ahead', '예정된 휴원일이 없습니다'],
  noneHint: [
    'Close the branch for a holiday, and every family is told.',
    '명절이나 방학 휴원을 등록하면 학부모에게 알림이 갑니다.',
  ],
  days: [{ one: '1 day', other: '{{count}} days' }, '{{count}}일간'],
  closeDays: ['Close days', '휴원 등록'],
  closeCount: [
    { one: 'Close 1 day', other: 'Close {{count}} days' },
    '{{count}}일 휴원 등록',
  ],
  pickDays: [
    'Tap the first closed day, then the last.',
    '휴원 시작일과 종료일을 차례로 누르세요.',
  ],
  reason: ['Reason', '사유'],
  reasonHint: [
    'Families see this on their calendars.',
    '학부모의 출석 달력에 표시됩니다.',
  ],
  effect: [
    'Families are told and nobody is marked absent. Shuttle riders and makeups are released. Tuition stays the same.',
    '학부모에게 알림이 가며 결석으로 처리되지 않습니다. 차량 탑승과 보강 예약은 취소되고, 수강료는 그대로입니다.',
  ],
  closed: [
    'Closed. Families have been told',
    '휴원을 등록하고 알림을 보냈습니다',
  ],
  reopen: ['Reopen', '휴원 취소'],
  reopenTitle: ['Reopen these days?', '휴원을 취소할까요?'],
  undoEffect: [
    'Families are told that classes meet as usual. Shuttle riders and makeups have to be set again.',
    '학부모에게 정상 수업 알림이 갑니다. 차량 탑승과 보강은 다시 등록해야 합니다.',
  ],
  reopened: [
    'Reopened. Families have been told',
    '휴원을 취소하고 알림을 보냈습니다',
  ],
  cancel: ['Cancel this session', '이 수업 휴강하기'],
  cancelTitle: ['Cancel this session?', '이 수업을 휴강할까요?'],
  confirmCancel: ['Cancel session', '휴강'],
  cancelled: ['The session is cancelled', '휴강 처리했습니다'],
  restore: ['Restore this session', '이 수업 휴강 취소'],
  restoreTitle: ['Hold this session after all?', '휴강을 취소할까요?'],
  confirmRestore: ['Restore session', '휴강 취소'],
  restored: ['The session is back on', '휴강을 취소했습니다'],
});
