import { strings } from '.';

export const firstStepsText = strings('firstSteps', {
  progress: [
    'Getting started · {{done}} of {{all}} done',
    '시작 준비 · {{all}}단계 중 {{done}}단계 완료',
  ],
  start: ['Start', '시작하기'],
  steps: ['All steps', '전체 단계'],
  done: ['Done', '완료'],
  bank: ['Enter your bank account', '입금 계좌 등록'],
  bankHint: [
    'Families see it when they pay, with your phone and address.',
    '전화번호, 주소와 함께 학부모에게 안내됩니다.',
  ],
  legal: ['Enter your legal details', '사업자 정보 입력'],
  legalHint: [
    'They appear on receipts, and in the terms that families accept.',
    '영수증과 학부모가 동의하는 약관에 표시됩니다.',
  ],
  classes: ['Add your classes', '수업 개설'],
  classesHint: [
    'Each has a weekday, a time, seats and a monthly fee.',
    '요일과 시간, 정원, 월 수강료를 정합니다.',
  ],
  children: ['Bring in your children', '원생 등록'],
  childrenHint: [
    'Import the spreadsheet that you keep, or add a family at a time.',
    '쓰던 엑셀 명단을 그대로 올리거나 한 가족씩 등록합니다.',
  ],
  invitations: ['Invite the families', '학부모 초대'],
  invitationsHint: [
    'Attendance and tuition work already. Families who join get notices too.',
    '출석과 수납은 지금도 가능합니다. 가입한 학부모는 알림도 받습니다.',
  ],
  extras: ['If you need them', '필요한 경우'],
  pricesHint: [
    'Set a sibling discount before the first invoices',
    '형제 할인은 첫 청구 전에 정해 주세요',
  ],
  staffHint: ['Invite coaches and attendants', '코치와 동승 선생님 초대'],
  fleetHint: ['Plan the shuttle, if you run one', '차량 운행 계획'],
});
