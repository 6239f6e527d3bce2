import { strings } from '.';

export const homeText = strings('home', {
  hello: ['Hello, {{name}}', '{{name}} 님, 안녕하세요'],
  change: ['Change', '변경'],
  nextClass: ['{{name}} · Next class', '{{name}} · 다음 수업'],
  when: ['{{day}}, {{time}}', '{{day}} {{time}}'],
  noClass: ['No class coming up', '예정된 수업이 없습니다'],
  noClassHint: [
    'See which classes have a seat.',
    '신청할 수 있는 수업을 확인해 보세요.',
  ],
  findClass: ['Find a class', '수업 보러 가기'],
  scan: ['Scan to check in', 'QR 출석'],
  calendar: ['See the month', '출석 달력 보기'],
  shuttle: ['Shuttle', '차량 이용 예정'],
  makeup: ['Makeup', '보강'],
  checkedIn: ['Present', '출석'],
  toPay: ['To pay', '결제할 수강료'],
  pinned: ['Pinned news', '고정 공지'],
  Payments: ['Payments', '결제 내역'],
  Makeups: ['Makeups', '보강 내역'],
  Subscriptions: ['Auto-pay', '자동 결제'],
});
