import { strings } from '.';

export const familyText = strings('family', {
  stay: ['Not now', '계속 입력'],
  leaveTitle: ['Leave without saving?', '저장하지 않고 나갈까요?'],
  leaveMessage: [
    'What you entered here will be lost.',
    '입력한 내용이 사라집니다.',
  ],
  leave: ['Discard and leave', '나가기'],
  yourName: ['Your name', '본인 이름'],
  phone: ['Mobile number', '휴대폰 번호'],
  email: ['E-mail (optional)', '이메일 (선택)'],
  birthDate: ['Birth date', '생년월일'],
  adultHint: [
    'Year first: 19850312. You must be 20 or older.',
    '예: 19850312 · 만 20세 이상',
  ],
  childName: ["Child's name", '자녀 이름'],
  childBirthHint: ['Year first: 20160514.', '예: 20160514'],
  gender: ['Gender', '성별'],
  M: ['Boy', '남'],
  F: ['Girl', '여'],
  school: ['School', '학교'],
  district: ['School district', '학군'],
  districtHint: [
    'Team classes go by district. Pick one, or type it.',
    '팀 수업은 학군별로 운영됩니다. 선택하거나 직접 입력하세요.',
  ],
  districtsInUse: ['Districts in use', '운영 중인 학군'],
  grade: ['Grade', '학년'],
  startsSchool: ['Starts school in March', '예비 초1 (3월 입학)'],
  gradeHint: [
    "Today's grade. It moves up by itself on 1 March.",
    '현재 학년을 선택하세요. 3월 1일에 자동으로 올라갑니다.',
  ],
  chooseBranch: ['Choose a branch', '지점 선택'],
  searchBranches: ['Search by name or district', '지점명 또는 지역 검색'],
  branches: ['Branches', '지점'],
  noMatch: ['No branch matches', '검색 결과가 없습니다'],
  noMatchHint: [
    'Check the spelling, or try part of the name or district.',
    '지점명이나 지역의 일부, 또는 초성으로 검색해 보세요.',
  ],
  showAll: ['Show all branches', '전체 지점 보기'],
  noBranches: ['No branch is open yet', '아직 운영 중인 지점이 없습니다'],
  noBranchesHint: [
    'Ask your academy when it opens in HoopBell.',
    '아카데미에 오픈 일정을 문의해 주세요.',
  ],
  branchScope: [
    'Classes and news follow this branch. Your enrollments stay as they are.',
    '수업과 소식은 선택한 지점 기준으로 표시되며, 수강 내역은 그대로 유지됩니다.',
  ],
  branchChanged: [
    'Your branch is now {{name}}',
    '이제 내 지점은 {{name}}입니다',
  ],
});
