import { authText } from '../../mobile/src/i18n/auth';
import { commonText } from '../../mobile/src/i18n/common';
import { securityText } from '../../mobile/src/i18n/security';
import { tab, tap } from './stage';

const signIn = tap(authText, 'signIn');
const type =
  (key, text) =>
  ({ phone, say }) =>
    phone.fill(say(authText, key), text);
const security = [tab(commonText, 'MyPage'), tap(securityText, 'securityHint')];

export const authScenes = [
  { name: 'welcome' },
  {
    name: 'sign-in',
    steps: [
      signIn,
      type('identifier', '010-0000-1001'),
      type('password', 'swish-and-bell'),
    ],
  },
  {
    name: 'sign-in-refused',
    steps: [
      signIn,
      type('identifier', '010-0000-7777'),
      type('password', 'not the one'),
      signIn,
      ({ phone }) => phone.page.getByRole('alert').waitFor(),
    ],
  },
  { name: 'request-code', steps: [signIn, tap(authText, 'getCode')] },
  {
    name: 'sign-in-code',
    steps: [
      signIn,
      tap(authText, 'getCode'),
      type('identifier', '010-0000-1001'),
      tap(authText, 'sendCode'),
      type('code', '482'),
    ],
  },
  {
    name: 'new-password',
    steps: [
      signIn,
      tap(authText, 'forgot'),
      type('identifier', 'jiyoung@example.com'),
      tap(authText, 'sendCode'),
      type('code', '482913'),
    ],
  },
  { name: 'security', as: 'newcomer', steps: security, reads: true },
  {
    name: 'sign-out-others',
    as: 'newcomer',
    steps: [...security, tap(securityText, 'signOutOthers')],
  },
  {
    name: 'change-password',
    as: 'parent',
    steps: [...security, tap(securityText, 'changePassword')],
  },
  {
    name: 'confirm-number',
    as: 'newcomer',
    steps: [...security, tap(securityText, 'confirm_sms'), type('code', '48')],
  },
];
