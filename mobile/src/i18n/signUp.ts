import { strings } from '.';

export const signUpText = strings('signUp', {
  progress: [
    'Step {{number}} of 3: {{name}}',
    '3단계 중 {{number}}단계: {{name}}',
  ],
  parent: ['You', '보호자'],
  children: ['Children', '자녀'],
  branchId: ['Branch', '지점'],
  parentHint: [
    'The account is yours. Children need no login.',
    '보호자 명의로 가입합니다. 자녀는 따로 가입하지 않습니다.',
  ],
  childrenHint: [
    'Tell us who will play, to see the classes that fit.',
    '자녀 정보를 입력하면 맞는 수업을 찾아 드립니다.',
  ],
  branchIdHint: [
    'Choose where to play. You can change it later.',
    '다닐 지점을 선택하세요. 나중에 바꿀 수 있습니다.',
  ],
  termsConsent: [
    'I agree to the terms and the privacy notice',
    '이용약관과 개인정보 수집·이용에 동의합니다 (필수)',
  ],
  guardianConsent: [
    "As legal guardian, I agree to the use of my children's details",
    '법정대리인으로서 자녀의 개인정보 수집·이용에 동의합니다 (필수)',
  ],
  child: ['Child {{number}}', '자녀 {{number}}'],
  anotherChild: ['Add another child', '자녀 추가'],
  removeChild: ['Remove child {{number}}', '자녀 {{number}} 삭제'],
  removeChildHint: [
    'What you entered for this child will be lost.',
    '이 자녀에 대해 입력한 내용이 사라집니다.',
  ],
  remove: ['Remove', '삭제'],
  branchNeeded: ['Choose a branch to finish.', '지점을 선택해 주세요.'],
  previous: ['Previous', '이전'],
  next: ['Next', '다음'],
  finish: ['Create account', '가입 완료'],
  signInInstead: ['Sign in with this number', '이 번호로 로그인'],
});
