import { strings } from '.';

export const stayText = strings('stay', {
  staySignedIn: ['Stay signed in', '로그인 상태 유지'],
  briefSignIn: [
    'You will be signed out when the browser closes, or after {{hours}} hours.',
    '브라우저를 닫거나 {{hours}}시간이 지나면 로그아웃됩니다.',
  ],
});
