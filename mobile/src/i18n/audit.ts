import { strings } from '.';

export const auditText = strings('audit', {
  title: ['Audit log', '활동 기록'],
  menuHint: ['Who changed or opened what', '누가 무엇을 바꾸고 열람했는지'],
  search: ['Staff, parent or child', '직원, 보호자, 학생 이름'],
  topic: ['Show', '분류'],
  all: ['Everything', '전체'],
  money: ['Money', '수납'],
  enrollments: ['Enrollments', '수강'],
  families: ['Families and guardians', '가족과 보호자'],
  staff: ['Duties', '직책'],
  accounts: ['Sign-in help', '로그인 지원'],
  branch: ['Bank account and branch', '계좌와 지점'],
  viewed: ['Pages opened', '열람'],
  exported: ['Exports', '내보내기'],
  period: ['Up to', '기간'],
  latest: ['Up to now', '지금까지'],
  upTo: ['Up to {{date}}', '{{date}}까지'],
  oneActor: ['One colleague only', '직원 한 명의 기록'],
  system: ['System', '시스템'],
  none: ['None', '없음'],
  fromTo: [
    '{{label}}: from {{before}} to {{after}}',
    '{{label}}: 변경 전 {{before}}, 변경 후 {{after}}',
  ],
  origin: ['from {{origin}}', '접속 주소 {{origin}}'],
  kept: [
    'Entries are kept for three years. Nobody can edit them.',
    '기록은 3년 동안 보관되며 누구도 수정할 수 없습니다.',
  ],
  empty: ['Nothing recorded yet', '아직 기록이 없습니다'],
  emptyHint: [
    'Changes to money, enrollments, guardians and duties will show up here.',
    '수납, 수강, 보호자, 직책이 바뀌면 여기에 기록됩니다.',
  ],
  noMatch: ['Nothing matches', '조건에 맞는 기록이 없습니다'],
  noMatchHint: [
    'Try another name, kind or day.',
    '이름이나 분류, 날짜를 바꿔 보세요.',
  ],
  clear: ['Show everything', '전체 보기'],
});
