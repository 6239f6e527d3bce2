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
  movesMakeups: [
    'Families with a makeup booked here pick another slot.',
    '이 수업에 보강을 잡은 학부모는 시간을 다시 선택해야 합니다.',
  ],
  movesRiders: [
    'Shuttle riders and excused marks set for the old days are cleared.',
    '기존 날짜에 미리 저장한 차량 탑승과 공결은 지워집니다.',
  ],
  newFee: [
    '{{fee}} applies from the next invoice. Auto-pay takes a higher fee only once the parent agrees.',
    '다음 청구분부터 {{fee}}이 적용됩니다. 인상된 금액은 학부모가 동의해야 자동 결제됩니다.',
  ],
  retire: ['Retire this class', '폐강하기'],
  retireTitle: ['Retire {{title}}?', '{{title}} 수업을 폐강할까요?'],
  retireMessage: [
    'It leaves the catalog now and cannot be brought back. Its enrollments, invoices and auto-pay end with it, and the families are told.',
    '수강 신청이 바로 마감되며 되돌릴 수 없습니다. 수강, 청구, 자동 결제가 함께 종료되고 학부모에게 알림이 갑니다.',
  ],
  lastClass: ['Classes stop', '폐강 시점'],
  now: ['Right now', '바로 폐강'],
  afterMonth: ['After {{month}}', '{{month}} 말'],
  prepaid: [
    {
      one: '1 paid invoice covers classes that will not be held. Record its refund in Payment status.',
      other:
        '{{count}} paid invoices cover classes that will not be held. Record their refunds in Payment status.',
    },
    '진행되지 않을 수업의 수강료 {{count}}건이 이미 납부되었습니다. 수납 현황에서 환불을 기록해 주세요.',
  ],
  confirmRetire: ['Retire class', '폐강'],
  retired: ['{{title}} is retired', '{{title}} 수업을 폐강 처리했습니다'],
});
