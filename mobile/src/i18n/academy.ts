import { strings } from '.';

export const academyText = strings('academy', {
  title: ['Legal details', '사업자 정보'],
  menuHint: [
    'Shown in the terms and the privacy notice',
    '이용약관과 개인정보 처리방침에 표시됩니다',
  ],
  missing: ['Not entered', '미입력'],
  public: [
    'Anyone can read these, in the terms, the privacy notice and the page for deleting an account.',
    '이용약관, 개인정보 처리방침, 회원 탈퇴 안내에 표시되며 누구나 볼 수 있습니다.',
  ],
  business: ['Business', '사업자'],
  enquiries: ['Enquiries', '문의처'],
  saved: ['Legal details saved', '사업자 정보를 저장했습니다'],
});
