import { authText } from '../../mobile/src/i18n/auth';
import { careText } from '../../mobile/src/i18n/care';
import { commonText } from '../../mobile/src/i18n/common';
import { guardiansText } from '../../mobile/src/i18n/guardians';
import { invitationsText } from '../../mobile/src/i18n/invitations';
import { myPageText } from '../../mobile/src/i18n/myPage';
import { sessionsText } from '../../mobile/src/i18n/sessions';
import { addGuardian, CARE_NOTE, invite } from '../support/guardians';
import { tab, tap } from './stage';

const CAST = {
  en: {
    mother: 'Lee Jiyoung',
    father: 'Jonathan Montgomery',
    grandmother: 'Park Soonja',
    child: 'Kim Minjun',
    title: 'Tigers',
    note: {
      ...CARE_NOTE,
      allergies: 'Peanuts. EpiPen in the front pocket of his bag.',
    },
  },
  ko: {
    mother: '이지영',
    father: '김동욱',
    grandmother: '박순자',
    child: '김민준',
    title: '타이거즈',
    note: {
      ...CARE_NOTE,
      allergies: '땅콩. 가방 앞주머니에 에피펜이 있습니다.',
      conditions: '천식',
      collectors: [
        { name: '박순자', relation: '할머니', phone: '010-0007-7001' },
      ],
    },
  },
};

/** A father whose card pays, a grandmother who views, an open invitation and a care note. */
async function household({ academy, account, language }) {
  const cast = CAST[language];
  const [child] = (await account.get('/children')).body.items;
  const enrollment = await academy.addEnrollment(
    child,
    await academy.addClass(
      { id: account.currentBranchId },
      { title: cast.title },
    ),
  );
  const father = await addGuardian(academy, account, 'full', {
    name: cast.father,
  });
  await father.post(`/enrollments/${enrollment.id}/autopay`, {
    cardToken: 'test_ok',
  });
  await addGuardian(academy, account, 'view', { name: cast.grandmother });
  await invite(account, 'view');
  await account.put(`/children/${child.id}/care-note`, cast.note);
}

/** Someone else's family at the account's branch, with a child in today's class. Gives its mother. */
async function neighbours({ academy, account, language }) {
  const cast = CAST[language];
  const branch = account
    ? { id: account.currentBranchId }
    : await academy.addBranch({ name: language === 'ko' ? '마포' : 'Mapo' });
  const mother = await academy.addParent(branch, { name: cast.mother });
  const child = await academy.addChild(mother, { name: cast.child });
  await academy.addEnrollment(
    child,
    await academy.addClass(branch, { title: cast.title }),
  );
  await mother.put(`/children/${child.id}/care-note`, cast.note);
  return mother;
}

const invited = access => async stage =>
  invite(await neighbours(stage), access, stage.account?.phone);
const viewing = async stage =>
  stage.account.post('/invitations/accept', await invited('view')(stage));

const myPage = tab(commonText, 'MyPage');
const guardians = [myPage, tap(guardiansText, 'menuHint')];
const named =
  who =>
  ({ phone, language }) =>
    phone.tap(new RegExp(`^${CAST[language][who]}`));
const inviting = [
  ...guardians,
  tap(guardiansText, 'invite'),
  ({ phone, say }) =>
    phone.fill(say(guardiansText, 'theirNumber'), '010-0007-7002'),
  ({ phone }) => phone.page.getByRole('radio').last().click(),
];
const entering = [
  tap(invitationsText, 'haveCode'),
  ({ phone, say, arranged }) =>
    phone.fill(say(invitationsText, 'code'), arranged.code),
  tap(invitationsText, 'next'),
  ({ phone, say }) => phone.text(say(invitationsText, 'follow')).waitFor(),
];

export const guardiansScenes = [
  { name: 'guardians-alone', as: 'newcomer', steps: guardians, reads: true },
  { name: 'guardians', as: 'newcomer', arrange: household, steps: guardians },
  {
    name: 'guardian-removal',
    as: 'newcomer',
    arrange: household,
    steps: [...guardians, named('father'), tap(guardiansText, 'remove')],
  },
  { name: 'invite-guardian', as: 'newcomer', steps: inviting },
  {
    name: 'invitation-made',
    as: 'newcomer',
    steps: [
      ...inviting,
      tap(guardiansText, 'make'),
      ({ phone, say }) => phone.button(say(invitationsText, 'share')).waitFor(),
    ],
  },
  { name: 'invitation-code', steps: entering.slice(0, 1) },
  { name: 'invitation', arrange: invited('full'), steps: entering },
  {
    name: 'invitation-sign-up',
    arrange: invited('view'),
    steps: [...entering, tap(authText, 'createAccount')],
  },
  {
    name: 'invitation-accept',
    as: 'childless',
    arrange: invited('full'),
    steps: [...guardians, ...entering],
  },
  {
    name: 'viewer-classes',
    as: 'childless',
    arrange: viewing,
    steps: [tab(commonText, 'Classes')],
    reads: true,
  },
  {
    name: 'viewer-my-page',
    as: 'childless',
    arrange: viewing,
    steps: [myPage],
  },
  {
    name: 'care-note',
    as: 'newcomer',
    arrange: household,
    steps: [...guardians, tap(careText, 'menuHint')],
    reads: true,
  },
  {
    name: 'care-note-on-roster',
    as: 'newAdmin',
    arrange: neighbours,
    steps: [tap(sessionsText, 'takeAttendance'), named('child')],
  },
  {
    name: 'delete-account-shared',
    as: 'newcomer',
    arrange: household,
    steps: [myPage, tap(myPageText, 'deleteAccount')],
  },
];
