import { strings } from '.';

export const timetableText = strings('timetable', {
  classes: ['Classes', '수업 관리'],
  weekly: [
    { one: '1 class a week', other: '{{count}} classes a week' },
    '주 {{count}}개 수업',
  ],
  none: ['No classes yet', '개설된 수업이 없습니다'],
  noneHint: [
    'Add the first one, and families can enroll at once.',
    '수업을 개설하면 바로 수강 신청을 받을 수 있습니다.',
  ],
  endsOn: ['Ends {{date}}', '{{date}} 폐강'],
  newClass: ['New class', '수업 개설'],
  editClass: ['Edit class', '수업 수정'],
  gone: ['This class has been retired', '폐강된 수업입니다'],
  goneHint: [
    'Go back to see the classes that still meet.',
    '이전 화면에서 운영 중인 수업을 확인해 주세요.',
  ],
  title: ['Class name', '수업 이름'],
  type: ['Class type', '수업 종류'],
  weekday: ['Day of the week', '요일'],
  startTime: ['Start time', '시작 시각'],
  timeHint: ['Like 1630 or 4:30', '예: 1630, 4:30'],
  duration: ['Minutes', '수업 시간 (분)'],
  grades: ['Grades', '대상 학년'],
  gradesHint: [
    '{{grades}}. Tap the lowest, then the highest.',
    '{{grades}} · 최저 학년과 최고 학년을 차례로 누르세요.',
  ],
  gender: ['For', '대상 성별'],
  capacity: ['Seats', '정원'],
  privateSeats: ['1 to 4', '1~4명'],
  taken: ['{{count}} taken', '{{count}}명 등록'],
  fee: ['Monthly fee', '월 수강료'],
  feeHint: ['Like 160,000', '예: 160,000'],
  create: ['Create class', '개설하기'],
  created: [
    '{{title}} is open for enrollment',
    '{{title}} 수업을 개설했습니다',
  ],
  saved: ['{{title}} is saved', '{{title}} 수업을 저장했습니다'],
  tellTitle: ['Save and tell the families?', '저장하고 학부모에게 알릴까요?'],
  tell: ['Save and tell', '저장하고 알리기'],
  moves: [
    'Sessions still to come move to {{weekday}}s, {{time}}, each within its own week. Past ones stay as they were.',
    '남은 수업이 같은 주의 {{weekday}} {{time}} 수업으로 바뀝니다. 지난 수업은 그대로 남습니다.',
  ],
  staysThisWeek: [
    "This week's new time has passed, so the session of {{date}} stays where it is. If it will not meet, cancel it under Cancellations.",
    '이번 주는 새 시간이 이미 지나 {{date}} 수업은 그대로 남습니다. 수업하지 않는다면 휴강·휴관에서 휴강 처리해 주세요.',
  ],
  newFee: [
    '{{fee}} applies from the next invoice, in place of {{was}}. Invoices already issued for this month stay as they are.',
    '다음 청구분부터 월 수강료가 {{was}}에서 {{fee}}으로 바뀝니다. 이미 청구된 이번 달 수강료는 그대로입니다.',
  ],
  fewerSeats: [
    {
      one: 'The class will have 1 seat.',
      other: 'The class will have {{count}} seats.',
    },
    '정원이 {{count}}명으로 줄어듭니다.',
  ],
  saveAnyway: ['Save anyway', '그래도 저장'],
  contested: [
    'A colleague has just saved: {{stored}}. Saving replaces what you both changed.',
    '다른 관리자가 방금 저장했습니다: {{stored}}. 저장하면 겹치는 항목은 입력한 내용으로 바뀝니다.',
  ],
  retire: ['Retire this class', '폐강하기'],
  retireTitle: ['Retire {{title}}?', '{{title}} 수업을 폐강할까요?'],
  retireMessage: [
    'It leaves the catalog now and cannot be brought back. Its enrollments and their billing end with it, and the families are told.',
    '수강 신청이 바로 마감되며 되돌릴 수 없습니다. 수강과 수강료 청구가 함께 종료되고 학부모에게 알림이 갑니다.',
  ],
  lastClass: ['Classes stop', '폐강 시점'],
  now: ['Right now', '바로 폐강'],
  afterMonth: ['After {{month}}', '{{month}} 말'],
  confirmRetire: ['Retire class', '폐강'],
  retired: ['{{title}} is retired', '{{title}} 수업을 폐강 처리했습니다'],
});
