import { strings } from '.';

export const unpaidSeatsText = strings('unpaidSeats', {
  title: ['Unpaid seats', '미결제 자리'],
  menuHint: [
    'Held by families who have never paid',
    '납부 이력이 없는 회원이 신청한 자리',
  ],
  intro: [
    'These families hold seats and have never paid your branch. Tick the seats that you want to free now.',
    '우리 지점에 납부한 적이 없는 회원의 결제 대기 자리입니다. 지금 취소할 신청을 선택하세요.',
  ],
  partial: [
    'Showing {{shown}} of {{total}} seats. The rest appear as these are released.',
    '전체 {{total}}건 중 {{shown}}건입니다. 취소하면 나머지가 표시됩니다.',
  ],
  none: ['No seats to look into', '확인할 자리가 없습니다'],
  noneHint: [
    'A new family appears here from enrolling until its first payment.',
    '신규 회원은 수강 신청 후 첫 납부 전까지 여기에 표시됩니다.',
  ],
  seats: [{ one: '1 seat', other: '{{count}} seats' }, '{{count}}건'],
  all: ['Select all', '전체 선택'],
  allOf: ['All seats of {{name}}', '{{name}} 님의 신청 전체'],
  heldUntil: ['Held until {{time}}', '{{time}}까지 유지'],
  reported: ['Transfer reported', '입금 확인 요청 중'],
  staysOwed: [
    '{{amount}} stays owed for lessons taken',
    '수강한 달의 {{amount}}은 미납으로 남음',
  ],
  call: ['Call', '전화'],
  pick: ['Tick a seat to release', '취소할 신청을 선택하세요'],
  release: [
    { one: 'Release 1 seat', other: 'Release {{count}} seats' },
    '신청 {{count}}건 취소',
  ],
  effect: [
    'These enrollments are cancelled with their invoices, and each family is told. They can enroll again unless you bar them.',
    '아래 수강 신청과 청구서가 취소되고 보호자에게 알림이 갑니다. 이용을 제한하지 않으면 다시 신청할 수 있습니다.',
  ],
  checkBank: [
    'A transfer has been reported for {{names}}. Check your bank account first.',
    '{{names}} 학생의 입금 확인 요청이 있습니다. 통장을 먼저 확인해 주세요.',
  ],
  released: [
    { one: '1 seat released', other: '{{count}} seats released' },
    '신청 {{count}}건을 취소했습니다',
  ],
  kept: [
    'Not released, because a payment, a transfer report or attendance came in meanwhile: {{seats}}',
    '그사이 결제, 입금 확인 요청 또는 출석이 있어 취소하지 않았습니다: {{seats}}',
  ],
});
