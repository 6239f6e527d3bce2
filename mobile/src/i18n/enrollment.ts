import { strings } from '.';

export const enrollmentText = strings('enrollment', {
  classType: ['Class type', '수업 종류'],
  teamIs: [
    'Teammates share a school district, grade and gender.',
    '학군, 학년, 성별이 같은 친구들이 한 팀으로 배웁니다.',
  ],
  openIs: [
    'No team needed: children of any district play together.',
    '팀이 없어도 여러 학군의 친구들과 함께 배웁니다.',
  ],
  privateIs: [
    'One coach, with one to four children.',
    '코치 한 명이 1~4명을 집중 지도합니다.',
  ],
  branch: ['Branch', '지점'],
  enroll: ['Enroll', '수강 신청'],
  enrollIn: ['Enroll in {{title}}', '{{title}} 수강 신청'],
  enrollAndPay: ['Enroll and pay', '신청하고 결제하기'],
  seatsLeft: [
    { one: '1 seat left', other: '{{count}} seats left' },
    '{{count}}자리 남음',
  ],
  perMonth: ['/ month', '/ 월'],
  child: ['Child', '수강할 자녀'],
  startMonth: ['Start month', '시작 월'],
  from: ['From {{month}}', '{{month}} 시작'],
  startMonthHint: [
    "Classes are matched to your child's grade in the month they start. Grades move up on 1 March.",
    '시작 월의 학년을 기준으로 신청할 수 있습니다. 학년은 3월 1일에 올라갑니다.',
  ],
  sessionsLeft: [
    { one: '1 session left', other: '{{count}} sessions left' },
    '남은 수업 {{count}}회',
  ],
  sessions: [
    { one: '1 session', other: '{{count}} sessions' },
    '수업 {{count}}회',
  ],
  noSessionsLeft: [
    'No sessions are left in {{month}}, but its whole fee is billed. A later month may suit you better.',
    '{{month}}에는 남은 수업이 없어도 수강료가 전액 청구됩니다. 다음 달 시작을 권합니다.',
  ],
  held: [
    'The seat is held until {{time}}. Pay by then to keep it.',
    '{{time}}까지 자리가 유지됩니다. 그 전에 결제하면 수강이 확정됩니다.',
  ],
  feeFor: ['Fee for {{month}}', '{{month}} 수강료'],
  billing: [
    'The start month is billed in full, and later months on the 1st until you end the enrollment.',
    '시작 월 수강료는 전액 청구되며, 이후 수강을 종료할 때까지 매월 1일에 청구됩니다.',
  ],
  noClasses: ['No classes at this branch', '이 지점에는 수업이 없습니다'],
  noClassesHint: [
    'Another branch may have one that suits you.',
    '다른 지점의 수업을 확인해 보세요.',
  ],
  changeBranch: ['Change branch', '지점 변경'],
  noneOfType: ['No {{type}} classes here', '{{type}} 수업이 없습니다'],
  noneOfTypeHint: [
    'This branch runs classes of another type.',
    '이 지점의 다른 수업을 확인해 보세요.',
  ],
  seeType: ['See {{type}} classes', '{{type}} 수업 보기'],
  childNeeded: ['Add a child to enroll', '자녀 등록 후 신청 가능'],
  already_enrolled: ['{{name}} is already enrolled', '이미 신청한 수업입니다'],
  class_full: ['This class is full', '정원이 마감되었습니다'],
  graduated: ['Classes end with grade 12', '고3까지만 신청할 수 있습니다'],
  wrong_grade: [
    '{{name}} is in grade {{number}}',
    '{{name}} 학생은 {{grade}}입니다',
  ],
  wrong_gender: ['{{gender}} only', '{{gender}} 전용 수업입니다'],
  wrong_district: [
    'For children of {{district}}',
    '{{district}} 학군 전용입니다',
  ],
  opensIn: [
    '{{name}} can start in {{month}}',
    '{{month}}부터 시작할 수 있습니다',
  ],
});
