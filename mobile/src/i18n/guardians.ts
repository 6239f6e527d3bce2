import { strings } from '.';

export const guardiansText = strings('guardians', {
  family: ['Family', '가족'],
  guardians: ['Guardians and care', '보호자·돌봄 메모'],
  menuHint: [
    'Invitations, allergies, who may collect',
    '가족 초대, 알레르기, 하원 인계',
  ],
  of: ['Guardians of {{names}}', '{{names}}의 보호자'],
  ofNobody: ['Your family', '우리 가족'],
  atDesk: ['Guardians', '등록된 보호자'],
  pitch: ['No more sharing a password', '이제 각자의 계정으로'],
  pitchHint: [
    'Each guardian gets their own sign-in, language and notices.',
    '보호자마다 따로 로그인하고 알림도 각자 받습니다.',
  ],
  you: ['{{name}} (you)', '{{name}} (나)'],
  first: ['First guardian', '대표 보호자'],
  firstHint: [
    'The branch calls this guardian first, and only the branch can remove them.',
    '지점에서 가장 먼저 연락드리는 보호자이며, 지점에서만 해제할 수 있습니다.',
  ],
  access: ['Access', '권한'],
  fullHint: [
    'Everything: enrolling, paying, editing and inviting.',
    '수강 신청, 결제, 정보 수정, 보호자 초대까지 모두 할 수 있습니다.',
  ],
  viewHint: [
    "The schedule, attendance, rides, check-in and saying that a child can't come. No money and no edits.",
    '일정, 출석, 차량 확인과 QR 출석, 결석 알림만 가능합니다. 수강료는 보이지 않고 수정도 할 수 없습니다.',
  ],
  invite: ['Invite a guardian', '보호자 초대'],
  theirNumber: ['Their mobile number', '초대할 분의 휴대폰 번호'],
  theirNumberHint: [
    'Only an account with this number can accept.',
    '이 번호의 계정으로만 수락할 수 있습니다.',
  ],
  make: ['Make the invitation', '초대 만들기'],
  none: ['You are in no family yet', '등록된 가족이 없습니다'],
  noneHint: [
    'Accept an invitation, or add a child of your own on My page.',
    '초대를 수락하거나 마이페이지에서 자녀를 등록해 주세요.',
  ],

  full: ['Give full access', '전체 권한 주기'],
  fullTitle: [
    'Give {{name}} full access?',
    '{{name}} 님께 전체 권한을 줄까요?',
  ],
  fullEffect: [
    '{{name}} will see every invoice and receipt, and can enroll, pay, edit the children and change the guardians.',
    '{{name}} 님이 모든 청구서와 영수증을 보고, 수강 신청과 결제, 자녀 정보와 보호자 변경을 할 수 있게 됩니다.',
  ],
  fullDone: [
    '{{name}} has full access',
    '{{name}} 님께 전체 권한을 주었습니다',
  ],
  view: ['Make view only', '보기 전용으로 변경'],
  viewTitle: [
    'Make {{name}} view only?',
    '{{name}} 님을 보기 전용으로 바꿀까요?',
  ],
  viewEffect: [
    '{{name}} goes on following the children, but sees nothing about money and edits nothing.',
    '{{name}} 님은 일정과 출석은 계속 보지만, 수강료를 보거나 정보를 수정할 수 없게 됩니다.',
  ],
  viewDone: [
    '{{name}} is now view only',
    '{{name}} 님을 보기 전용으로 바꿨습니다',
  ],
  remove: ['Remove from the family', '보호자 해제'],
  removeTitle: ['Remove {{name}}?', '{{name}} 님을 보호자에서 해제할까요?'],
  removeEffect: [
    '{{name}} stops seeing the children at once, and is told. A new invitation lets them back in.',
    '{{name}} 님은 즉시 자녀 정보를 볼 수 없게 되며 해제 알림을 받습니다. 다시 초대하면 되돌릴 수 있습니다.',
  ],
  removeDone: ['{{name}} is removed', '{{name}} 님을 보호자에서 해제했습니다'],
  leave: ['Leave this family', '가족에서 나가기'],
  leaveTitle: ['Leave this family?', '가족에서 나갈까요?'],
  leaveEffect: [
    'You stop seeing its children at once. Coming back takes a new invitation.',
    '즉시 이 가족의 자녀 정보를 볼 수 없게 됩니다. 다시 들어오려면 새 초대가 필요합니다.',
  ],
  leaveDone: ['You have left the family', '가족에서 나왔습니다'],
  autopayStops: [
    "Auto-pay on {{name}}'s card stops",
    '{{name}} 님 카드의 자동 결제가 해지됩니다',
  ],
  invitationsGo: [
    {
      one: 'Their open invitation is revoked',
      other: 'Their {{count}} open invitations are revoked',
    },
    '보낸 초대 {{count}}건이 취소됩니다',
  ],
  successor: [
    '{{name}} becomes the first guardian',
    '{{name}} 님이 대표 보호자가 됩니다',
  ],
  collectorsAsked: [
    'The family is asked to check who may collect the children',
    '데려갈 수 있는 분 명단을 확인하도록 가족에게 알립니다',
  ],

  whichFamily: ['Add to the family of', '등록할 가족'],
  foundsFamily: [
    "This starts a family of your own. By saving you agree, as the child's legal guardian, to the use of their details.",
    '내 가족이 새로 만들어집니다. 저장하면 법정대리인으로서 자녀의 개인정보 수집·이용에 동의하게 됩니다.',
  ],
  staysWith: [
    '{{child}} stays with {{guardian}}',
    '{{child}} 학생은 {{guardian}} 님 계정에 남습니다',
  ],
  childrenStay: [
    'The children keep their classes and records',
    '자녀의 수강과 기록은 유지됩니다',
  ],
  viewersGo: [
    'Guardians who only view lose the children too',
    '보기 전용 보호자도 함께 해제됩니다',
  ],
  receiptsStay: [
    'The family keeps its receipts. Save any that you need now.',
    '영수증은 남은 보호자가 계속 볼 수 있습니다. 필요한 영수증은 미리 저장하세요.',
  ],
  ownDetailsGo: [
    'Yours, with your messages, and those of any child who has no other guardian.',
    '본인의 정보와 메시지, 다른 보호자가 없는 자녀의 정보가 삭제됩니다.',
  ],
  othersCard: ["{{name}}'s card", '{{name}} 님의 카드'],
  othersConsent: [
    'The fee is now {{amount}}. It is not charged until {{name}} agrees.',
    '수강료가 {{amount}}으로 인상되었습니다. {{name}} 님이 동의하기 전에는 자동 결제되지 않습니다.',
  ],

  weekly: ['Every week', '주간 시간표'],
  starts: ['From {{date}}', '{{date}}부터'],
  ends: ['Until {{date}}', '{{date}}까지'],
  noClasses: [
    '{{name}} is in no class now',
    '{{name}} 학생이 수강 중인 수업이 없습니다',
  ],
  othersEnroll: [
    'A guardian with full access does the enrolling.',
    '수강 신청은 전체 권한이 있는 보호자가 합니다.',
  ],
});
