import { strings } from '.';

export const closuresText = strings('closures', {
  title: ['Cancellations', '휴강·휴관'],
  closedDays: ['Closed days', '휴관일'],
  oneSession: ['One session', '수업별 휴강'],
  none: ['No closed days ahead', '예정된 휴관일이 없습니다'],
  noneHint: [
    'Close the branch for a holiday, and every family is told.',
    '명절이나 방학 휴관을 등록하면 학부모에게 알림이 갑니다.',
  ],
  days: [{ one: '1 day', other: '{{count}} days' }, '{{count}}일간'],
  closeDays: ['Close days', '휴관 등록'],
  closeCount: [
    { one: 'Close 1 day', other: 'Close {{count}} days' },
    '{{count}}일 휴관 등록',
  ],
  closeTitle: ['Close these days?', '휴관을 등록할까요?'],
  confirmClose: ['Close and tell', '등록하고 알리기'],
  pickDays: [
    'Tap the first closed day, then the last.',
    '휴관 시작일과 종료일을 차례로 누르세요.',
  ],
  reason: ['Reason', '사유'],
  reasonHint: [
    'Families see this on their calendars.',
    '학부모의 출석 달력에 표시됩니다.',
  ],
  effect: [
    'Families are told and nobody is marked absent. Shuttle riders and makeups are released.',
    '학부모에게 알림이 가며 결석으로 처리되지 않습니다. 차량 이용과 보강 예약은 취소됩니다.',
  ],
  closed: [
    'Closed. Families have been told',
    '휴관을 등록하고 알림을 보냈습니다',
  ],
  tuition: ['Tuition', '수강료'],
  noCredit: ['Stays the same', '그대로 청구'],
  credit: ['Credit families', '휴강분 차감'],
  noCreditHint: [
    'The notice says that tuition stays the same.',
    '수강료는 변동이 없다고 안내됩니다.',
  ],
  creditHint: [
    "Each lesson's share comes off its month, if that is billed here. What is already paid goes towards the next invoice.",
    '휴강한 수업만큼 앱에서 청구하는 해당 월 수강료에서 차감합니다. 이미 납부했다면 다음 수강료에서 빠집니다.',
  ],
  credited: ['Credited', '수강료 차감'],
  reopen: ['Reopen', '휴관 취소'],
  reopenTitle: ['Reopen these days?', '휴관을 취소할까요?'],
  undoEffect: [
    'Families are told that classes meet as usual. Shuttle riders and makeups have to be set again.',
    '학부모에게 정상 수업 알림이 갑니다. 차량 이용과 보강은 다시 등록해야 합니다.',
  ],
  reopenEffect: [
    'Families are told. A session cancelled on its own, or already over, stays cancelled. Shuttle riders and makeups have to be set again.',
    '학부모에게 알림이 갑니다. 따로 휴강했거나 이미 지난 수업은 그대로 휴강입니다. 차량 이용과 보강은 다시 등록해야 합니다.',
  ],
  reopened: [
    'Reopened. Families have been told',
    '휴관을 취소하고 알림을 보냈습니다',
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
