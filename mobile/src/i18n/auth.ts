import { strings } from '.';

export const authText = strings('auth', {
  tagline: [
    "Your child's basketball, in one place",
    '우리 아이 농구 수업을 한곳에서',
  ],
  pitch: [
    'Enroll, pay tuition, and follow attendance and the shuttle.',
    '수강 신청과 수강료 결제, 출석과 차량 이용까지 확인하세요.',
  ],
  expired: [
    'You were signed out because this sign-in expired or was ended on another device. Please sign in again.',
    '로그인이 만료되었거나 다른 기기에서 종료되었습니다. 다시 로그인해 주세요.',
  ],
  signIn: ['Sign in', '로그인'],
  createAccount: ['Create an account', '회원가입'],
  newHere: ['New here?', '처음이신가요?'],
  welcomeBack: ['Welcome back', '다시 만나 반가워요'],
  signInHint: [
    "Sign in to see your children's classes.",
    '로그인하고 자녀의 수업을 확인하세요.',
  ],
  identifier: ['Mobile number or e-mail', '휴대폰 번호 또는 이메일'],
  password: ['Password', '비밀번호'],
  forgot: ['Forgot password?', '비밀번호 찾기'],
  getCode: ['Get a sign-in code', '인증번호로 로그인'],
  resetTitle: ['Reset your password', '비밀번호 재설정'],
  sendsBy_both: [
    'We will send a six-digit code to the mobile number or e-mail that you have confirmed.',
    '인증을 마친 휴대폰 번호나 이메일로 6자리 인증번호를 보내 드립니다.',
  ],
  sendsBy_sms: [
    'We will text a six-digit code to the mobile number that you have confirmed.',
    '인증을 마친 휴대폰 번호로 6자리 인증번호를 보내 드립니다.',
  ],
  sendsBy_email: [
    'We will send a six-digit code to the e-mail that you have confirmed.',
    '인증을 마친 이메일로 6자리 인증번호를 보내 드립니다.',
  ],
  sendsBy_none: [
    'This academy does not send codes. Ask your branch to help you back in.',
    '인증번호 발송을 지원하지 않습니다. 지점에 문의해 주세요.',
  ],
  sentBy_both: [
    'If {{identifier}} has an account, a code is on its way to its confirmed number or e-mail.',
    '{{identifier}} 계정이 있다면 인증을 마친 휴대폰 번호나 이메일로 인증번호를 보냈습니다.',
  ],
  sentBy_sms: [
    'If {{identifier}} has an account, a code is on its way to its confirmed number.',
    '{{identifier}} 계정이 있다면 인증을 마친 휴대폰 번호로 인증번호를 보냈습니다.',
  ],
  sentBy_email: [
    'If {{identifier}} has an account, a code is on its way to its confirmed e-mail.',
    '{{identifier}} 계정이 있다면 인증을 마친 이메일로 인증번호를 보냈습니다.',
  ],
  askedEarlier: [
    'A code was asked for a moment ago. Enter that one.',
    '방금 요청한 인증번호를 입력해 주세요.',
  ],
  noCode: ['No code after a minute?', '인증번호가 오지 않나요?'],
  lookIn_both: [
    'Look in both your texts and your e-mail, spam included. Codes go only to a confirmed number or e-mail.',
    '문자와 이메일, 스팸함을 모두 확인해 주세요. 인증을 마친 연락처로만 발송됩니다.',
  ],
  lookIn_sms: [
    'Look in your blocked texts too. Codes go only to a confirmed number.',
    '스팸 문자함도 확인해 주세요. 인증을 마친 번호로만 발송됩니다.',
  ],
  lookIn_email: [
    'Look in your spam folder too. Codes go only to a confirmed e-mail.',
    '스팸 메일함도 확인해 주세요. 인증을 마친 이메일로만 발송됩니다.',
  ],
  callBranch: ['Call your branch', '지점에 전화하기'],
  askAtDesk: [
    "No branch has listed its number. Please ask at your branch's desk.",
    '등록된 지점 전화번호가 없습니다. 지점 데스크에 문의해 주세요.',
  ],
  usePassword: ['Use your password', '비밀번호로 로그인'],
  askBranch: [
    'Never confirmed one, or no longer have it? Your branch can help you back in.',
    '인증한 연락처가 없거나 바뀌었다면 지점에 문의해 주세요.',
  ],
  sendCode: ['Send code', '인증번호 받기'],
  haveCode: ['I already have a code', '이미 인증번호를 받았어요'],
  typeNewest: [
    'Enter the newest code that you were sent.',
    '가장 최근에 받은 인증번호를 입력해 주세요.',
  ],
  enterCode: ['Enter your code', '인증번호 입력'],
  code: ['Six-digit code', '인증번호 6자리'],
  resend: ['Send a new code', '인증번호 다시 받기'],
  resendIn: [
    'You can ask for a new code in {{time}}',
    '{{time}} 후에 다시 받을 수 있습니다',
  ],
  resent: [
    'Requested. Only the newest code works.',
    '다시 요청했습니다. 마지막 인증번호만 사용할 수 있습니다.',
  ],
  chooseNew: ['Choose a new password', '새 비밀번호 설정'],
  newPassword: ['New password', '새 비밀번호'],
  passwordHint: [
    'At least 8 characters. A few words together work well.',
    '8자 이상. 여러 단어를 이어 쓰면 안전합니다.',
  ],
  saveAndSignIn: ['Save and sign in', '저장하고 로그인'],
  passwordChanged: [
    'Password changed. Other devices were signed out.',
    '비밀번호를 변경하고 다른 기기에서 로그아웃했습니다.',
  ],
});
