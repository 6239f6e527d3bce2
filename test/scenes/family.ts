import { authText } from '../../mobile/src/i18n/auth';
import { commonText } from '../../mobile/src/i18n/common';
import { familyText } from '../../mobile/src/i18n/family';
import { homeText } from '../../mobile/src/i18n/home';
import { legalText } from '../../mobile/src/i18n/legal';
import { myPageText } from '../../mobile/src/i18n/myPage';
import { signUpText } from '../../mobile/src/i18n/signUp';
import { fillChild, fillParent } from '../support/signUp';
import { tab, tap } from './stage';

const next = tap(signUpText, 'next');
const koreanChild = { name: '김지호', school: '대치초', district: '강남구' };
const signUp = [
  ({ phone, say }) => fillParent(phone, {}, say),
  next,
  ({ phone, say, language }) =>
    fillChild(
      phone,
      {
        birthDate: '20160514',
        district: 'Yeonsu-gu',
        ...(language === 'ko' && koreanChild),
      },
      say,
    ),
];
const branches = [
  ({ phone, say }) => phone.text(say(homeText, 'toPay')).waitFor(),
  tap(homeText, 'change'),
];
const myPage = tab(commonText, 'MyPage');
const type =
  (key, text) =>
  ({ phone, say }) =>
    phone.fill(say(familyText, key), text);

export const familyScenes = [
  { name: 'sign-up-parent', steps: [tap(authText, 'createAccount')] },
  { name: 'sign-up-children', steps: signUp },
  {
    name: 'sign-up-branch',
    steps: [...signUp, next, ({ phone }) => phone.choose(/^Songdo/)],
  },
  {
    name: 'privacy',
    steps: [tap(authText, 'createAccount'), tap(legalText, 'privacy')],
  },
  { name: 'home', as: 'parent', reads: true },
  { name: 'home-new', as: 'newcomer' },
  { name: 'home-no-children', as: 'childless' },
  {
    name: 'branches',
    as: 'parent',
    steps: branches,
    reads: true,
  },
  {
    name: 'branches-no-match',
    as: 'parent',
    steps: [...branches, type('searchBranches', 'ㅎㅇㄷ')],
  },
  { name: 'my-page', as: 'parent', steps: [myPage], reads: true },
  {
    name: 'edit-account',
    as: 'newcomer',
    steps: [
      myPage,
      tap(myPageText, 'editAccount'),
      type('phone', '010-0008-0077'),
    ],
  },
  {
    name: 'add-child-refused',
    as: 'childless',
    steps: [tap(commonText, 'addChild'), tap(commonText, 'save')],
  },
  {
    name: 'delete-child-refused',
    as: 'parent',
    steps: [
      myPage,
      ({ phone }) => phone.tap(/^(Kim Minjun Grade|김민준 초)/),
      ({ phone }) => phone.tap(/^Delete |삭제$/),
      tap(myPageText, 'delete'),
      ({ phone }) => phone.page.getByRole('alert').waitFor(),
    ],
  },
  {
    name: 'delete-account',
    as: 'parent',
    steps: [myPage, tap(myPageText, 'deleteAccount')],
  },
];
