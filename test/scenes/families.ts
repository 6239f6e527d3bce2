import { sessionsText } from '../../mobile/src/i18n/sessions';
import { authText } from '../../mobile/src/i18n/auth';
import { childrenText } from '../../mobile/src/i18n/children';
import { commonText } from '../../mobile/src/i18n/common';
import { directoryText } from '../../mobile/src/i18n/directory';
import { familyText } from '../../mobile/src/i18n/family';
import { homeText } from '../../mobile/src/i18n/home';
import { legalText } from '../../mobile/src/i18n/legal';
import { myPageText } from '../../mobile/src/i18n/myPage';
import { securityText } from '../../mobile/src/i18n/security';
import { signUpText } from '../../mobile/src/i18n/signUp';
import { unpaidSeatsText } from '../../mobile/src/i18n/unpaidSeats';
import { fillChild, fillParent } from '../support/signUp';
import { confirm, ownPassword, press, tab, tap, underMore } from './stage';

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

const firstChild = ({ phone }) => phone.tap(/^(Kim Minjun Grade|김민준 초)/);
const deleteAccount = tap(myPageText, 'deleteAccount');
const branchMenu = tap(sessionsText, 'manageBranch');
const unpaidSeats = underMore(unpaidSeatsText, 'menuHint');

/** Two families with unpaid seats at the account's own branch. Gives the second's parent. */
async function seatHolders({ academy, account, language }) {
  const branch = { id: account.adminBranchId };
  const [title, ...families] =
    language === 'ko'
      ? ['타이거즈', ['남궁하늘', '남궁한결', '남궁한별'], ['이지영', '박서준']]
      : [
          'Tigers',
          ['Alexandra Montgomery', 'Christopher', 'Ella'],
          ['Lee Jiyoung', 'Park Seojun'],
        ];
  const { id: classId } = await academy.addClass(branch, { title });
  let parent;
  for (const [name, ...children] of families) {
    parent = await academy.addParent(branch, { name });
    for (const childName of children) {
      const { id: childId } = await academy.addChild(parent, {
        name: childName,
      });
      await parent.post('/enrollments', {
        childId,
        classId,
        startMonth: '2027-01',
      });
    }
  }
  return parent;
}

async function deletedDebtor(stage) {
  const { id, password, post } = await seatHolders(stage);
  await stage.academy
    .sql`update enrollments set status = 'active', first_day = '2027-01-01'
    where child_id in (select id from children where family_id = ${id})`;
  await post('/me/deletion', { password });
}

/** January is unpaid and reported in one class, and February is paid ahead in another. */
async function openMoney({ academy, account, language }) {
  const [child] = (await account.get('/children')).body.items;
  const enroll = async (titles, weekday, startMonth) => {
    const { id: classId } = await academy.addClass(
      { id: account.currentBranchId },
      { title: titles[language], weekday },
    );
    return (
      await account.post('/enrollments', {
        childId: child.id,
        classId,
        startMonth,
      })
    ).body.invoice;
  };
  const unpaid = await enroll({ en: 'Tigers', ko: '타이거즈' }, 4, '2027-01');
  const ahead = await enroll(
    { en: 'Shooting Lab', ko: '슈팅 클리닉' },
    6,
    '2027-02',
  );
  await account.post(`/invoices/${ahead.id}/pay`, { cardToken: 'test_ok' });
  await academy.sql`update enrollments set status = 'active', first_day = '2027-01-01' where id = ${unpaid.enrollmentId}`;
  await academy.sql`update invoices set claim_open = true, claimed_at = created_at where id = ${unpaid.id}`;
}

export const familiesScenes = [
  { name: 'sign-up-parent', steps: [tap(authText, 'createAccount')] },
  { name: 'sign-up-children', steps: signUp },
  {
    name: 'sign-up-branch',
    steps: [...signUp, next, ({ phone }) => phone.choose(/^Songdo/)],
    commit: [press('Create account')],
    success: 'Hello, Kim Sora',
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
    commit: [({ phone }) => phone.choose(/^분당/)],
    success: 'Your branch is now 분당',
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
    commit: [ownPassword, press('Save')],
    success: 'Your details are saved',
  },
  {
    name: 'add-child-refused',
    as: 'childless',
    steps: [tap(commonText, 'addChild'), tap(commonText, 'save')],
    commit: [({ phone }) => fillChild(phone), press('Save')],
    success: 'Jiho is saved',
  },
  {
    name: 'delete-child-refused',
    as: 'parent',
    steps: [
      myPage,
      firstChild,
      ({ phone }) => phone.tap(/^Delete |삭제$/),
      tap(myPageText, 'delete'),
      ({ phone }) => phone.page.getByRole('alert').waitFor(),
    ],
  },
  {
    name: 'edit-child',
    as: 'newcomer',
    steps: [myPage, ({ phone }) => phone.tap(/^(Christopher|남궁한결)/)],
    commit: [press(/^Delete Christopher/), confirm('Delete')],
    success: 'Christopher Montgomery is deleted',
  },
  {
    name: 'delete-account',
    as: 'parent',
    steps: [myPage, deleteAccount],
    reads: true,
  },
  {
    name: 'delete-account-confirm',
    as: 'newcomer',
    arrange: openMoney,
    steps: [
      myPage,
      deleteAccount,
      ({ phone, say, account }) =>
        phone.fill(say(securityText, 'currentPassword'), account.password),
      deleteAccount,
    ],
    commit: [confirm('Delete for good')],
    success: 'Your account is deleted',
  },
  {
    name: 'delete-account-last-admin',
    as: 'newAdmin',
    steps: [myPage, deleteAccount],
  },
  {
    name: 'edit-child-misfit',
    as: 'parent',
    steps: [
      myPage,
      firstChild,
      type('district', '마포구'),
      tap(commonText, 'save'),
      ({ phone }) => phone.page.getByRole('dialog').waitFor(),
    ],
    commit: [confirm('Save anyway')],
    success: 'Kim Minjun is saved',
  },
  {
    name: 'unpaid-seats',
    as: 'newAdmin',
    arrange: seatHolders,
    steps: unpaidSeats,
    reads: true,
  },
  { name: 'unpaid-seats-empty', as: 'newAdmin', steps: unpaidSeats },
  {
    name: 'unpaid-seats-release',
    as: 'newAdmin',
    arrange: seatHolders,
    steps: [
      ...unpaidSeats,
      ({ phone, say }) =>
        phone.role('checkbox', say(unpaidSeatsText, 'all')).click(),
      tap(unpaidSeatsText, 'release', { count: 3 }),
    ],
    commit: [confirm('Release 3 seats')],
    success: '3 seats released',
  },
  {
    name: 'family-deleted',
    as: 'newAdmin',
    arrange: deletedDebtor,
    steps: [
      branchMenu,
      tap(childrenText, 'menuHint'),
      tab(directoryText, 'owing'),
      tap(directoryText, 'deleted'),
    ],
  },
];
