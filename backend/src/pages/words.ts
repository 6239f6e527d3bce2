import { type Language, LEGAL_TEXT } from '@hoopbell/domain';

const WORDS = {
  ...LEGAL_TEXT,
  openApp: ['Open the app', '앱 열기'],
  otherLanguage: ['한국어', 'English'],
  branches: ['Branches', '지점 연락처'],
  'delete-account': ['Delete account', '회원 탈퇴'],
  how: ['How to delete your account', '탈퇴 방법'],
  howText: [
    'You can do it here, without installing the app. Sign in, check what will end, and confirm with your password. In the app, open My page and choose “Delete account”. It takes effect at once and cannot be undone.',
    '앱을 설치하지 않아도 여기에서 탈퇴할 수 있습니다. 로그인한 뒤 종료되는 내용을 확인하고 비밀번호를 입력해 주세요. 앱에서는 마이페이지에서 “회원 탈퇴”를 선택하면 됩니다. 탈퇴는 즉시 처리되며 되돌릴 수 없습니다.',
  ],
  goDelete: ['Sign in and delete my account', '로그인하고 탈퇴하기'],
  lockedOut: ['If you cannot sign in', '로그인할 수 없다면'],
  lockedOutText: [
    'Choose “Forgot password?” on the sign-in screen, or call your branch, which can give you a code after checking who you are.',
    '로그인 화면에서 “비밀번호 찾기”를 선택하거나 지점에 연락해 주세요. 본인 확인 후 재설정 코드를 받을 수 있습니다.',
  ],
  erased: ['What is erased, and what is kept', '파기되는 정보와 보관되는 정보'],
} as const;

export type Word = keyof typeof WORDS;

export const wordsIn = (language: Language) => (word: Word) =>
  WORDS[word][language === 'ko' ? 1 : 0];
