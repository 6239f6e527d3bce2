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
  seatsFrom: [
    { one: '1 seat from {{month}}', other: '{{count}} seats from {{month}}' },
    '{{month}}부터 {{count}}자리',
  ],
  gradesFrom: ['{{grades}} from {{month}}', '{{month}}부터 {{grades}}'],
  noSeats: ['0 seats left', '마감'],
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
  already_paid: [
    '{{amount}} is already paid for {{month}}, and is not billed again.',
    '{{month}} 수강료 {{amount}}은 이미 납부하셔서 다시 청구되지 않습니다.',
  ],
  already_owed: [
    '{{amount}} is still owed for {{month}} from before, and is not billed twice.',
    '{{month}} 수강료 {{amount}}이 미납으로 남아 있으며, 중복 청구되지 않습니다.',
  ],
  toPay: ['To pay for {{month}}', '{{month}} 납부할 금액'],
  enrolledPaid: [
    'Enrolled. {{month}} is already paid',
    '수강이 확정되었습니다. {{month}} 수강료는 납부 완료입니다',
  ],
  held: [
    'The seat is held until {{time}}. Pay by then to keep it.',
    '{{time}}까지 자리가 유지됩니다. 그 전에 결제하면 수강이 확정됩니다.',
  ],
  feeFor: ['Fee for {{month}}', '{{month}} 수강료'],
  billingProrated: [
    'The start month is billed for the sessions left, and later months in full on the 1st until you end the enrollment.',
    '시작 월은 남은 수업 횟수만큼 청구되며, 이후 수강을 종료할 때까지 매월 1일에 한 달 수강료가 청구됩니다.',
  ],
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
  gender_needed: [
    "Add {{name}}'s gender on My page first",
    '마이페이지에서 {{name}} 학생의 성별을 먼저 입력해 주세요',
  ],
  district_needed: [
    "Add {{name}}'s school district on My page first",
    '마이페이지에서 {{name}} 학생의 학군을 먼저 입력해 주세요',
  ],
  beforeSchool: [
    '{{name}} starts school in March',
    '{{name}} 학생은 3월에 입학합니다',
  ],
  wrong_gender: ['{{gender}} only', '{{gender}} 전용 수업입니다'],
  wrong_district: [
    'For children of {{district}}',
    '{{district}} 학군 전용입니다',
  ],
  no_sessions_left: [
    'No sessions are left in {{month}}',
    '{{month}}에는 남은 수업이 없습니다',
  ],
  time_clash: [
    '{{name}} has {{title}} at that time',
    '{{title}} 수업과 시간이 겹칩니다',
  ],
  too_many_unpaid_seats: [
    'Pay for or cancel one of your {{most}} unpaid seats first',
    '결제 대기 중인 {{most}}건을 먼저 결제하거나 취소해 주세요',
  ],
  barred: [
    'Your account is barred here. Call the branch',
    '이용이 제한되었습니다. 지점에 문의해 주세요',
  ],
  opensIn: [
    '{{name}} can start in {{month}}',
    '{{month}}부터 시작할 수 있습니다',
  ],
});
