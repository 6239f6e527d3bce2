import { strings } from '.';

export const staffText = strings('staff', {
  people: ['People and access', '직원과 계정'],
  staff: ['Staff', '직원'],
  staffHint: ['Invite, change a duty, remove', '초대, 직책 변경, 해제'],
  you: ['{{name}} (you)', '{{name}} (나)'],
  aloneHint: [
    'Invite your coaches and shuttle attendants. Each signs in as themselves and sees only what their duty needs.',
    '코치와 동승 선생님을 초대해 보세요. 각자 본인 계정으로 로그인하고 직책에 필요한 화면만 봅니다.',
  ],
  invite: ['Invite staff', '직원 초대'],
  theirNumber: ['Their mobile number', '초대할 분의 휴대폰 번호'],
  theirNumberHint: [
    'Only an account with this number can accept.',
    '이 번호의 계정만 초대를 수락할 수 있습니다.',
  ],
  makeInvitation: ['Make the invitation', '초대장 만들기'],

  duty: ['Duty', '직책'],
  may_attendant: [
    "Shuttle runs, with riders' contacts and care notes. Nothing about money.",
    '차량 운행, 탑승 학생의 연락처와 돌봄 메모. 수강료는 볼 수 없습니다.',
  ],
  may_coach: [
    'Rosters, the shuttle, makeups and news. Sees who has paid, but records no money.',
    '출석부, 차량, 보강, 소식. 납부 여부는 보지만 수납은 할 수 없습니다.',
  ],
  may_manager: [
    'Everything at this branch: money, families, classes, the bank account, coaches and attendants.',
    '지점의 모든 업무: 수납, 회원, 수업, 입금 계좌, 코치와 동승 선생님 관리.',
  ],
  may_owner: [
    'Everything at every branch. Adds branches, and appoints or removes managers and owners.',
    '전 지점의 모든 업무. 지점을 추가하고 지점장과 대표를 지정하거나 해제합니다.',
  ],
  ownerDecides: [
    'Only an owner can change this duty.',
    '이 직책은 대표만 변경할 수 있습니다.',
  ],
  changeTitle: ["Change {{name}}'s duty?", '{{name}} 님의 직책을 바꿀까요?'],
  changeMessage: [
    'From {{from}} to {{to}}, at once. They will be told.',
    '{{from}} → {{to}}. 바로 적용되며 본인에게 알림이 갑니다.',
  ],
  losesBranches: [
    '{{name}} will no longer work at any other branch.',
    '{{name}} 님은 다른 지점의 업무도 볼 수 없게 됩니다.',
  ],
  losesInvitations: [
    'Invitations that they made and nobody has accepted are revoked.',
    '이분이 보낸 초대 중 아직 수락되지 않은 것은 취소됩니다.',
  ],
  change: ['Change duty', '직책 변경'],
  changed: ['Duty changed', '직책을 변경했습니다'],
  remove: ['Remove from the staff', '직원에서 해제'],
  removeTitle: ['Remove {{name}}?', '{{name}} 님의 직책을 해제할까요?'],
  removeMessage: [
    "They lose this branch's screens at once. Their account and what they recorded stay, and you can invite them again.",
    '이 지점의 업무 화면을 바로 볼 수 없게 됩니다. 계정과 그동안의 기록은 남으며 다시 초대할 수 있습니다.',
  ],
  removeConfirm: ['Remove', '해제'],
  removed: ['{{name}} was removed', '{{name}} 님의 직책을 해제했습니다'],
  gone: ['No longer on the staff', '지금은 직원이 아닙니다'],
  goneHint: [
    'You can invite them again from the staff list.',
    '직원 목록에서 다시 초대할 수 있습니다.',
  ],
  lastOwner: [
    "You are the academy's only owner. Make someone else an owner first, or nobody can add branches or managers in the app.",
    '유일한 대표 계정입니다. 다른 분을 먼저 대표로 지정하지 않으면 앱에서 지점과 지점장을 추가할 수 없습니다.',
  ],
  activity: ['What they have done', '활동 기록 보기'],

  switch: ['Switch', '전환'],
  switchTitle: ['Where are you working?', '근무 지점 선택'],
  switched: ['Now at {{name, branch}}', '근무 지점: {{name, branch}}'],
  myFamily: ['My family', '우리 아이 홈'],
  myFamilyHint: [
    'Next classes, check-in and what is new',
    '다음 수업, 출석 체크, 새 소식',
  ],

  branches: ['Branches', '전체 지점'],
  branchesHint: ['Add or rename a branch', '지점 추가와 이름 변경'],
  workingHere: ['Here', '근무 중'],
  addBranch: ['Add a branch', '지점 추가'],
  addBranchHint: [
    'Families can choose it as soon as it is added. Then switch to it from the top of Admin, to add its bank account, classes and staff.',
    '추가하면 학부모가 바로 선택할 수 있습니다. 관리 화면 위쪽에서 새 지점으로 전환해 계좌와 수업, 직원을 등록해 주세요.',
  ],
  renameBranch: ['Rename the branch', '지점 이름 변경'],
  renameHint: [
    'The new name shows everywhere at once, also on past receipts.',
    '새 이름은 지난 영수증을 포함한 모든 화면에 바로 표시됩니다.',
  ],
  branchName: ['Branch name', '지점 이름'],
  district: ['District', '지역'],
  branchAdded: ['{{name, branch}} added', '지점을 추가했습니다: {{name}}'],
  branchSaved: ['Branch saved', '지점을 저장했습니다'],
  removeBranch: ['Remove this branch', '지점 삭제'],
  removeBranchTitle: ['Remove {{name, branch}}?', '{{name, branch}} 삭제'],
  removeBranchMessage: [
    'Only a branch added by mistake can go: one with no classes, families, messages or staff of its own.',
    '수업, 회원, 소식, 소속 직원이 없는, 잘못 추가한 지점만 삭제할 수 있습니다.',
  ],
  branchRemoved: ['Branch removed', '지점을 삭제했습니다'],
});
