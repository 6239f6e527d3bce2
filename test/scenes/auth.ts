import { MINUTE } from '@hoopbell/domain';
import { authText } from '../../mobile/src/i18n/auth';
import { commonText } from '../../mobile/src/i18n/common';
import { securityText } from '../../mobile/src/i18n/security';
import { confirm, enter, ownPassword, press, tab, tap } from './stage';

const signIn = tap(authText, 'signIn');
const type =
  (key, text) =>
  ({ phone, say }) =>
    phone.fill(say(authText, key), text);
const codeSentTo = address => async stage =>
  stage.phone.fill(
    'Six-digit code',
    await stage.academy.codeFor(address(stage)),
  );
const newPassword = enter('New password', 'three point line');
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
    commit: [signIn],
    success: 'Hello, Lee Jiyoung',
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
    commit: [codeSentTo(() => '010-0000-1001')],
    success: 'Hello, Lee Jiyoung',
  },
  {
    name: 'new-password',
    arrange: async ({ academy }) =>
      academy.addParent(await academy.addBranch()),
    steps: [
      signIn,
      tap(authText, 'forgot'),
      stage => type('identifier', stage.arranged.email)(stage),
      tap(authText, 'sendCode'),
      type('code', '482913'),
    ],
    commit: [
      codeSentTo(({ arranged }) => arranged.email),
      newPassword,
      press('Save and sign in'),
    ],
    success: 'Password changed',
  },
  {
    name: 'codes-locked',
    async arrange({ academy }) {
      const identifier = '010-0000-7778';
      for (const wait of [-MINUTE, MINUTE]) {
        await academy.advance(wait);
        await academy.anyone.post('/auth/code', { identifier });
        for (let tries = 0; tries < 5; tries++)
          await academy.anyone.post('/auth/code/verify', {
            identifier,
            code: '111111',
          });
      }
    },
    steps: [
      signIn,
      tap(authText, 'getCode'),
      type('identifier', '010-0000-7778'),
      tap(authText, 'sendCode'),
      ({ phone }) => phone.text(/23:5\d:/).waitFor(),
    ],
  },
  {
    name: 'call-branch',
    steps: [signIn, tap(authText, 'forgot'), tap(authText, 'callBranch')],
  },
  {
    name: 'texts-in-other-language',
    as: 'newcomer',
    arrange: ({ account, language }) =>
      account.put('/me/language', {
        language: language === 'ko' ? 'en' : 'ko',
      }),
    steps: [
      tab(commonText, 'MyPage'),
      ({ phone, say }) =>
        phone
          .button(say(securityText, 'textsInThisLanguage'))
          .scrollIntoViewIfNeeded(),
    ],
  },
  { name: 'security', as: 'newcomer', steps: security, reads: true },
  {
    name: 'sign-out-others',
    as: 'newcomer',
    steps: [...security, tap(securityText, 'signOutOthers')],
    commit: [confirm('Sign out')],
    success: 'Signed out there',
  },
  {
    name: 'change-password',
    as: 'newcomer',
    steps: [...security, tap(securityText, 'changePassword')],
    commit: [ownPassword, newPassword, press('Change password')],
    success: 'Password changed',
  },
  {
    name: 'confirm-number',
    as: 'newcomer',
    steps: [...security, tap(securityText, 'confirm_sms'), type('code', '48')],
    commit: [codeSentTo(({ account }) => account.phone)],
    success: 'Codes can now reach you',
  },
];
